import {StyleSheet, View} from 'react-native';
import WallCalendarIllustration from '../../assets/WallCalendarIllustration';
import AppText from '../../components/AppText';
import {SPACING} from '../../constants/theme';
import {canCreateBooking} from '../../domain/permissions';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useWorkspace} from '../../hooks/useWorkspace';

type EmptyMonthProps = {monthName: string; hasHiddenBookings: boolean};

/** Lower than `EmptyState`, so that it shows under the grid without scrolling. */
const EmptyMonth = ({monthName, hasHiddenBookings}: EmptyMonthProps) => {
  const {hasLargeText} = useLayoutSize();
  const emptyMessage = canCreateBooking(useWorkspace().member)
    ? 'Tap a day to see its hours, or + to take a booking.'
    : 'Bookings for this month will show here.';
  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View aria-hidden style={styles.illustration}>
          <View style={styles.halfScale}>
            <WallCalendarIllustration />
          </View>
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="subheading">
          {hasHiddenBookings
            ? 'No bookings match'
            : `No bookings in ${monthName}`}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {hasHiddenBookings
            ? `Change the filters to see the rest of ${monthName}.`
            : emptyMessage}
        </AppText>
      </View>
    </View>
  );
};

export default EmptyMonth;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  illustration: {
    width: 110,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halfScale: {transform: [{scale: 0.5}]},
  texts: {flex: 1, gap: 2},
});
