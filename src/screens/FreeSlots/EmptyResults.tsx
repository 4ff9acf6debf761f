import ReservedTableIllustration from '../../assets/ReservedTableIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonList from '../../components/SkeletonList';
import type {SlotSearch} from './useSlotSearch';

type EmptyResultsProps = {search: SlotSearch; onReset: () => void};

const EmptyResults = ({
  search: {isValid, hasLargeEnoughSpace, unloadedDateCount, status, reload},
  onReset,
}: EmptyResultsProps) => {
  if (!isValid) {
    return null;
  }
  if (hasLargeEnoughSpace && unloadedDateCount > 0) {
    return status === 'failed' ? (
      <ErrorState
        title="Couldn’t check these dates"
        message="They aren’t saved on this phone. Check your connection and try again."
        onRetry={reload}
      />
    ) : (
      <SkeletonList />
    );
  }
  return (
    <EmptyState
      illustration={<ReservedTableIllustration />}
      title={
        hasLargeEnoughSpace ? 'Nothing is free then' : 'No space is that large'
      }
      message={
        hasLargeEnoughSpace
          ? 'Try other days, another time of day or a shorter length.'
          : 'Try fewer guests, or leave the number empty.'
      }>
      <Button label="Start again" variant="secondary" onPress={onReset} />
    </EmptyState>
  );
};

export default EmptyResults;
