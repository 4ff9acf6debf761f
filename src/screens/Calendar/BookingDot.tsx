import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import type {Booking} from '../../domain/types';
import {useTheme} from '../../hooks/useTheme';
import {getMarkColor} from '../../utils/colors';

type BookingDotProps = {status: Booking['status']; color: string | undefined};

/** Solid when confirmed, hollow when pending, and a dash when cancelled. */
const BookingDot = ({status, color}: BookingDotProps) => {
  const theme = useTheme();
  const markColor = color && getMarkColor(color, theme);
  return (
    <View
      style={[
        styles.dot,
        styles[status],
        status === 'pending'
          ? {borderColor: markColor}
          : {backgroundColor: markColor},
      ]}
    />
  );
};

export default BookingDot;

const styles = StyleSheet.create({
  dot: {width: 6, height: 6, borderRadius: RADIUS.pill},
  confirmed: {},
  pending: {borderWidth: 1.25},
  cancelled: {height: 2},
});
