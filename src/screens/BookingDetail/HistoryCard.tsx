import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import SkeletonList from '../../components/SkeletonList';
import TextButton from '../../components/TextButton';
import type {Booking} from '../../domain/types';
import {useRemoteData} from '../../hooks/useRemoteData';
import {loadHistory} from '../../store/bookings/operations';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import HistoryRow from './HistoryRow';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 25;

type HistoryCardProps = {booking: Booking};

const HistoryCard = ({booking}: HistoryCardProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  const {data: entries, error, reload} = useRemoteData(loadHistory, booking.id);
  const [shownCount, setShownCount] = useState(INITIAL_ENTRY_COUNT);

  if (!entries) {
    return error || isOffline ? (
      <Card>
        <SectionHeader
          title="History"
          action={
            !isOffline && (
              <TextButton
                label="Retry"
                accessibilityLabel="Retry loading the history"
                onPress={reload}
              />
            )
          }
        />
        <AppText variant="detail" color="textMuted">
          {isOffline
            ? 'The history needs a connection.'
            : 'Couldn’t load the history.'}
        </AppText>
      </Card>
    ) : (
      <SkeletonList rowCount={1} />
    );
  }
  const shownEntries = entries.slice(0, shownCount);
  return (
    <Card>
      <SectionHeader title="History" />
      {shownEntries.map((entry, index) => (
        <HistoryRow
          key={entry.id}
          entry={entry}
          isFirst={index === 0}
          isLast={index === shownEntries.length - 1}
        />
      ))}
      {entries.length > shownCount && (
        <TextButton
          label="Show earlier changes"
          trailingIcon={ChevronDown}
          onPress={() => setShownCount(shownCount + ENTRY_COUNT_STEP)}
        />
      )}
    </Card>
  );
};

export default HistoryCard;
