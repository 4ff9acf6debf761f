import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import TextButton from '../../components/TextButton';
import type {BlockConflicts} from '../../domain/calendar/blockRules';
import {formatCount} from '../../domain/text';
import {selectSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import ConflictRow from '../Common/ConflictRow';

const INITIAL_LISTED_COUNT = 2;
const PAGE_SIZE = 10;

type BlockConflictCardProps = {
  conflicts: BlockConflicts;
  isSkipping: boolean;
  onSkippingChange: (isSkipping: boolean) => void;
};

const BlockConflictCard = ({
  conflicts: {bookings, freeDates},
  isSkipping,
  onSkippingChange,
}: BlockConflictCardProps) => {
  const spaces = useAppSelector(selectSpaces);
  const [listedCount, setListedCount] = useState(INITIAL_LISTED_COUNT);
  return (
    <Notice
      tone={isSkipping ? 'warning' : 'danger'}
      text={`${formatCount(bookings.length, 'booking is', 'bookings are')} in the way`}>
      <RowGroup>
        {freeDates.length > 0 && (
          <SwitchRow
            title="Skip the conflicting dates"
            subtitle={`Blocks the ${formatCount(freeDates.length, 'free date')} only`}
            value={isSkipping}
            onChange={onSkippingChange}
          />
        )}
        {bookings.slice(0, listedCount).map(item => (
          <ConflictRow
            key={item.id}
            conflict={{kind: 'booking', item}}
            spaceName={spaces.find(({id}) => id === item.spaceId)?.name}
          />
        ))}
        {bookings.length > listedCount && (
          <TextButton
            label={`${bookings.length - listedCount} more`}
            trailingIcon={ChevronDown}
            onPress={() => setListedCount(listedCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Notice>
  );
};

export default BlockConflictCard;
