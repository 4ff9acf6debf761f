import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RainCloudIllustration from '../assets/RainCloudIllustration';
import {useAnnouncement} from '../hooks/useAnnouncement';
import Button from './Button';
import EmptyState from './EmptyState';

type ErrorStateProps = {
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

const ErrorState = ({
  title,
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
}: ErrorStateProps) => {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<RainCloudIllustration />}
      title={title}
      message={message}>
      <Button
        label="Retry"
        icon={RotateCw}
        onPress={onRetry}
        isLoading={isRetrying}
      />
    </EmptyState>
  );
};

export default ErrorState;
