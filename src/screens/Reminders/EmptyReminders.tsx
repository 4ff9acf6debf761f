import Plus from 'lucide-react-native/icons/plus';
import BellIllustration from '../../assets/BellIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonList from '../../components/SkeletonList';
import {useOperation} from '../../hooks/useOperation';
import {refreshReminders} from '../../store/reminders/operations';
import type {LoadStatus} from '../../store/sync/selectors';

type EmptyRemindersProps = {status: LoadStatus; onAdd: () => void};

const EmptyReminders = ({status, onAdd}: EmptyRemindersProps) => {
  const refresh = useOperation(refreshReminders);
  if (status === 'loading') {
    return <SkeletonList rowCount={4} />;
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load your reminders"
        onRetry={refresh.run}
        isRetrying={refresh.isRunning}
      />
    );
  }
  return (
    <EmptyState
      illustration={<BellIllustration />}
      title="No reminders yet"
      message="Get a nudge to chase a deposit or call a supplier. Only you can see them.">
      <Button label="Add a reminder" icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
};

export default EmptyReminders;
