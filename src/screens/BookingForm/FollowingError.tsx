import type {ApiError} from '../../api/errors';
import Notice from '../../components/Notice';
import ConflictCard from './ConflictCard';

const TEXT_BY_FIELD: Record<string, string | undefined> = {
  start: 'A clock change skips this time on a later date. Nothing was changed.',
  end: 'These times would overlap the next date. Nothing was changed.',
};

type FollowingErrorProps = {error: ApiError};

/** Why the server refused an edit for one of the later dates of a series. */
const FollowingError = ({
  error: {conflict, fieldErrors},
}: FollowingErrorProps) => {
  if (conflict) {
    return (
      <ConflictCard
        conflict={conflict}
        title="A later date isn’t free. Nothing was changed."
      />
    );
  }
  const text = TEXT_BY_FIELD[fieldErrors.at(0)?.field ?? ''];
  return text !== undefined && <Notice tone="danger" text={text} />;
};

export default FollowingError;
