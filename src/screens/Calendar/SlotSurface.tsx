import noop from 'lodash/noop';
import {Pressable, StyleSheet} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import type {LocalDate} from '../../domain/time/localDates';

const LONG_PRESS_DURATION_MS = 400;
const MAX_TAP_DURATION_MS = 300;

export type Point = {x: number; y: number};

type SlotSurfaceProps = {
  date: LocalDate;
  onLongPress: ((point: Point) => void) | undefined;
  onPress?: () => void;
};

/**
 * The empty time of one date, under its bookings and blocks. Screen readers skip it: the floating
 * button and the date's own button do the same.
 */
const SlotSurface = ({date, onLongPress, onPress}: SlotSurfaceProps) => {
  const testID = `slots-${date}`;
  const gesture = useLongPressGesture({
    testID,
    enabled: onLongPress !== undefined,
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: point => onLongPress?.(point),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID={testID}
        onPress={onPress}
        // Keeps the release of a long press from counting as a tap.
        onLongPress={noop}
        delayLongPress={MAX_TAP_DURATION_MS}
        style={styles.surface}
      />
    </GestureDetector>
  );
};

export default SlotSurface;

const styles = StyleSheet.create({
  surface: {flex: 1},
});
