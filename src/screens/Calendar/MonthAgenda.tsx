import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import type {AgendaRow} from '../../domain/calendar/monthSummary';
import {getMonthName} from '../../domain/calendar/periods';
import {formatCount} from '../../domain/text';
import {useFormatter} from '../../hooks/useFormatter';
import BookingCard from '../Common/BookingCard';
import SyncRefreshControl from '../Common/SyncRefreshControl';
import EmptyMonth from './EmptyMonth';
import type {CalendarViewProps} from './types';
import {useAgenda} from './useAgenda';

const getRowKey = (row: AgendaRow): string =>
  typeof row === 'string' ? row : row.id;

type MonthAgendaProps = CalendarViewProps & {
  /** Scrolls away above the list. */
  children?: ReactNode;
};

const MonthAgenda = ({period, schedule, children}: MonthAgendaProps) => {
  const {formatRelativeDate} = useFormatter();
  const {rows, listedCount, earlierCount, isFolded, toggleEarlier} = useAgenda(
    schedule.bookings,
    period,
  );
  const monthName = getMonthName(period.firstDate);

  const sectionHeader =
    earlierCount > 0 ? (
      <SectionHeader
        title={
          isFolded ? `${monthName} from today` : `Bookings in ${monthName}`
        }
        action={
          <TextButton
            label={`${earlierCount} earlier`}
            accessibilityLabel={`${isFolded ? 'Show' : 'Hide'} ${formatCount(earlierCount, 'earlier booking')}`}
            trailingIcon={isFolded ? ChevronDown : ChevronUp}
            onPress={toggleEarlier}
          />
        }
      />
    ) : (
      <SectionHeader
        title={`Bookings in ${monthName}`}
        detail={formatCount(listedCount, 'booking')}
      />
    );

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      windowSize={5}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {children}
          {rows.length > 0 && <View style={styles.row}>{sectionHeader}</View>}
        </>
      }
      ListEmptyComponent={
        <EmptyMonth
          monthName={monthName}
          hasHiddenBookings={schedule.hiddenBookingCount > 0}
        />
      }
      renderItem={({item}) => (
        <View style={styles.row}>
          {typeof item === 'string' ? (
            <AppText role="heading" variant="label" color="textMuted">
              {formatRelativeDate(item, 'long')}
            </AppText>
          ) : (
            <BookingCard booking={item} />
          )}
        </View>
      )}
    />
  );
};

export default MonthAgenda;

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  row: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
