import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import {SPACING, TYPOGRAPHY} from '../../constants/theme';
import {
  formatSegmentTimes,
  getBlockCaption,
} from '../../domain/calendar/segmentLabels';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';
import BookingShape, {BookingText} from './BookingShape';
import SegmentButton, {type SegmentProps} from './SegmentButton';
import type {OuterName} from './weekBars';

const MIN_NAME_WIDTH = 24;
const MIN_REASON_WIDTH = 56;
const MIN_TIMES_WIDTH = 76;

type WeekSegmentProps = SegmentProps & {outerName: OuterName | null};

const WeekSegment = ({outerName, ...props}: WeekSegmentProps) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const {fontScale} = useLayoutSize();
  const {segment, space, frame} = props;
  const hasRoom = (width: number, height: number): boolean =>
    frame.width >= width * fontScale && frame.height >= height * fontScale;
  const hasName =
    !outerName &&
    hasRoom(
      segment.kind === 'block' ? MIN_REASON_WIDTH : MIN_NAME_WIDTH,
      TYPOGRAPHY.caption.fontSize + 2,
    );

  if (segment.kind === 'block') {
    return (
      <SegmentButton {...props}>
        {hasName && (
          <View style={styles.body}>
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              style={styles.blockTitle}>
              {getBlockCaption(segment.item)}
            </AppText>
          </View>
        )}
      </SegmentButton>
    );
  }
  if (segment.kind !== 'booking') {
    return (
      <View style={[styles.decoration, frame]}>
        <View
          style={[styles.turnaroundLine, {backgroundColor: space?.color}]}
        />
      </View>
    );
  }

  const {status, clientName} = segment.item;
  return (
    <>
      {outerName && (
        <View
          aria-hidden
          style={[
            styles.decoration,
            outerName.frame,
            {alignItems: outerName.alignItems},
          ]}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.outerName}>
            {clientName}
          </AppText>
        </View>
      )}
      <SegmentButton {...props}>
        <BookingShape
          status={status}
          color={space?.color}
          style={hasName ? styles.body : styles.emptyBody}>
          {hasName && (
            <BookingText status={status} ellipsizeMode="clip">
              {clientName}
            </BookingText>
          )}
          {hasRoom(MIN_TIMES_WIDTH, 2 * TYPOGRAPHY.caption.lineHeight) && (
            <BookingText status={status} variant="caption">
              {formatSegmentTimes(segment, formatter)}
            </BookingText>
          )}
        </BookingShape>
      </SegmentButton>
    </>
  );
};

// Week renders again once its height is known, which moves no bar of a week that scrolls.
export default memo(WeekSegment, isEqual);

const useStyles = createThemedStyles(colors => ({
  body: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: 1,
  },
  emptyBody: {flex: 1},
  blockTitle: {
    flexShrink: 0,
    alignSelf: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  outerName: {maxWidth: '100%'},
  decoration: {
    position: 'absolute',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  turnaroundLine: {height: 4, marginHorizontal: -1, opacity: 0.6},
}));
