import SearchField from '../../components/fields/SearchField';
import {selectWorkers} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

const MIN_SEARCHED_WORKER_COUNT = 12;

type WorkerSearchFieldProps = {
  query: string;
  onChange: (query: string) => void;
};

/** Renders nothing while the list of workers is short enough to read through. */
const WorkerSearchField = ({query, onChange}: WorkerSearchFieldProps) => {
  const workerCount = useAppSelector(selectWorkers).length;
  return workerCount >= MIN_SEARCHED_WORKER_COUNT || query !== '' ? (
    <SearchField
      placeholder="Search by name or role"
      value={query}
      onChange={onChange}
    />
  ) : null;
};

export default WorkerSearchField;
