import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import AppText from '../../components/AppText';
import type {Booking} from '../../domain/types';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import {getMarkColor} from '../../utils/colors';
import {SEGMENT_RADIUS} from './gridMetrics';

const TEXT_COLORS = {
  confirmed: 'onSpaceColor',
  pending: 'text',
  cancelled: 'textMuted',
} as const;

type BookingTextProps = ComponentProps<typeof AppText> & {
  status: Booking['status'];
};

/** Text that is legible on a `BookingShape` of the same status. */
export const BookingText = ({status, ...textProps}: BookingTextProps) => {
  const styles = useStyles();
  return (
    <AppText
      variant="captionStrong"
      color={TEXT_COLORS[status]}
      numberOfLines={1}
      style={[styles.text, status === 'cancelled' && styles.cancelledText]}
      {...textProps}
    />
  );
};

type BookingShapeProps = {
  status: Booking['status'];
  /** The space's colour. */
  color: string | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Solid when confirmed, tinted with a dashed edge when pending, and an outline when cancelled. */
const BookingShape = ({status, color, style, children}: BookingShapeProps) => {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View
      style={[
        styles.shape,
        status === 'confirmed' && {backgroundColor: color},
        style,
      ]}>
      {status === 'pending' && (
        <>
          <View
            style={[
              StyleSheet.absoluteFill,
              {backgroundColor: color, opacity: theme.pendingTintOpacity},
            ]}
          />
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.pendingEdge,
              {borderColor: color && getMarkColor(color, theme)},
            ]}
          />
        </>
      )}
      {status === 'cancelled' && (
        <View style={[StyleSheet.absoluteFill, styles.cancelledEdge]} />
      )}
      {children}
    </View>
  );
};

export default BookingShape;

const useStyles = createThemedStyles(colors => ({
  shape: {
    borderRadius: SEGMENT_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  pendingEdge: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: SEGMENT_RADIUS,
  },
  cancelledEdge: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SEGMENT_RADIUS,
  },
  text: {flexShrink: 0},
  cancelledText: {textDecorationLine: 'line-through'},
}));
