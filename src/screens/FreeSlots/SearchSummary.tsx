import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {formatCount} from '../../domain/text';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import type {SlotSearch} from './useSlotSearch';

type SearchSummaryProps = {search: SlotSearch; canBook: boolean};

/** The heading of the results, which also says when they are incomplete. */
const SearchSummary = ({
  search: {days, unloadedDateCount, status, reload},
  canBook,
}: SearchSummaryProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  const unloadedText = formatCount(unloadedDateCount, 'more date');
  const hint = isOffline ? 'Booking needs a connection' : 'Tap a time to book';
  return (
    <>
      <SectionHeader
        title={formatCount(days.length, 'free date')}
        detail={canBook ? hint : undefined}
      />
      {unloadedDateCount > 0 && status === 'loading' && (
        <Notice tone="neutral" text={`Checking ${unloadedText}…`} />
      )}
      {unloadedDateCount > 0 && status === 'failed' && (
        <Notice
          tone="warning"
          text={
            isOffline
              ? `${unloadedText} can’t be checked offline.`
              : `Couldn’t check ${unloadedText}.`
          }>
          {!isOffline && <TextButton label="Retry" onPress={reload} />}
        </Notice>
      )}
    </>
  );
};

export default SearchSummary;
