import Notice from './Notice';
import SkeletonList from './SkeletonList';
import TextButton from './TextButton';

type PagingFooterProps = {
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => void;
};

const PagingFooter = ({hasMore, hasFailed, onRetry}: PagingFooterProps) => {
  if (!hasMore) {
    return null;
  }
  return hasFailed ? (
    <Notice tone="warning" text="Couldn’t load the rest of the list.">
      <TextButton label="Retry" onPress={onRetry} />
    </Notice>
  ) : (
    <SkeletonList rowCount={1} />
  );
};

export default PagingFooter;
