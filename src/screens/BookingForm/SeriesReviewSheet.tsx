import xor from 'lodash/xor';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {SeriesCreate} from '../../api/schema';
import AppText from '../../components/AppText';
import ErrorState from '../../components/ErrorState';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import SkeletonList from '../../components/SkeletonList';
import {SPACING} from '../../constants/theme';
import {describeRecurrence, listOccurrences} from '../../domain/recurrence';
import {formatCount, joinDetails} from '../../domain/text';
import type {LocalDate} from '../../domain/time/localDates';
import type {Booking} from '../../domain/types';
import type {Creation} from '../../hooks/useCreation';
import {useFormatter} from '../../hooks/useFormatter';
import {useOverlay} from '../../hooks/useOverlay';
import {useRemoteData} from '../../hooks/useRemoteData';
import {selectSpaceById, selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {
  previewSeries,
  type CreationRequest,
} from '../../store/series/operations';
import {getErrorText} from '../../utils/errorText';
import OnlineButton from '../Common/OnlineButton';
import OccurrenceRow from './OccurrenceRow';

const ALREADY_SAVED_TEXT =
  'Your earlier try was saved, and someone has changed it since. Find it in the calendar to edit it.';

type SeriesReviewSheetProps = {
  series: SeriesCreate;
  creation: Creation<CreationRequest, Booking[]>;
  /** Runs after this sheet has closed. */
  onSaved: (bookings: Booking[]) => void;
  onClose: () => void;
};

/** Saves exactly the checked dates. A conflict that arises meanwhile saves nothing. */
const SeriesReviewSheet = ({
  series,
  creation,
  onSaved,
  onClose,
}: SeriesReviewSheetProps) => {
  const overlay = useOverlay(onClose);
  const {formatMoney} = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const space = useAppSelector(state => selectSpaceById(state, series.spaceId));
  const [uncheckedDates, setUncheckedDates] = useState<LocalDate[]>([]);
  // What an earlier attempt has saved is no conflict.
  const {data, error, reload} = useRemoteData(previewSeries, {
    ...series,
    id: creation.id,
    replaceExisting: true,
  });
  const occurrences = data ? listOccurrences(data, timeZone) : [];
  const conflictCount = data?.conflicts.length ?? 0;
  const skippedDates = occurrences
    .filter(({date, conflict}) => conflict || uncheckedDates.includes(date))
    .map(({date}) => date);
  const bookingCount = occurrences.length - skippedDates.length;

  const saveSeries = async (): Promise<void> => {
    const result = await creation.save({...series, skippedDates});
    if (result.ok) {
      overlay.close(() => onSaved(result.value));
    }
  };

  return (
    <Sheet
      overlay={overlay}
      title="Review dates"
      hasOwnScrolling
      footer={
        <OnlineButton
          label={`Save ${bookingCount > 0 ? formatCount(bookingCount, 'booking') : 'bookings'}`}
          offlineReason="Booking needs a connection."
          onPress={saveSeries}
          isDisabled={bookingCount === 0}
          isLoading={creation.isRunning}
        />
      }>
      <FlatList
        data={occurrences}
        keyExtractor={({date}) => date}
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <OccurrenceRow
            occurrence={item}
            isChecked={!skippedDates.includes(item.date)}
            onToggle={() => setUncheckedDates(dates => xor(dates, [item.date]))}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="detail" color="textMuted">
              {joinDetails(
                series.clientName,
                space?.name,
                describeRecurrence(series.recurrence),
                !!series.totalPrice &&
                  `${formatMoney(String(series.totalPrice))} each`,
              )}
            </AppText>
            {conflictCount > 0 && (
              <Notice
                tone="warning"
                text={`${conflictCount} of ${occurrences.length} dates can’t be booked and will be skipped`}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          error ? (
            <ErrorState
              title="Couldn’t check the dates"
              message={
                error.code === 'version_mismatch'
                  ? ALREADY_SAVED_TEXT
                  : getErrorText(error)
              }
              onRetry={reload}
            />
          ) : (
            <SkeletonList />
          )
        }
      />
    </Sheet>
  );
};

export default SeriesReviewSheet;

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: SPACING.lg},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
