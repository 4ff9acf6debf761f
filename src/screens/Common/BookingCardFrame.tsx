import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING} from '../../constants/theme';
import {useOpenBooking} from '../../hooks/useOpenBooking';

type BookingCardFrameProps = {
  bookingId: string;
  accessibilityLabel: string;
  spaceColor: string | undefined;
  /** Shown before the bar in the space's colour. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A card that opens Booking detail. */
const BookingCardFrame = ({
  bookingId,
  accessibilityLabel,
  spaceColor,
  leading,
  style,
  children,
}: BookingCardFrameProps) => {
  const openBooking = useOpenBooking();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openBooking(bookingId)}
      style={style}>
      <Card style={styles.card}>
        {leading}
        <View style={[styles.spaceBar, {backgroundColor: spaceColor}]} />
        <View style={styles.details}>{children}</View>
      </Card>
    </Touchable>
  );
};

export default BookingCardFrame;

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md},
  spaceBar: {width: 4, borderRadius: RADIUS.pill},
  details: {flex: 1},
});
