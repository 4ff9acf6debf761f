import {View} from 'react-native';
import AppText from '../../components/AppText';
import {MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY} from '../../constants/theme';
import {STATUS_LABELS} from '../../domain/bookingLabels';
import {
  TURNAROUND_LABELS,
  formatSegmentTimes,
  getBlockCaption,
} from '../../domain/calendar/segmentLabels';
import {formatCount} from '../../domain/text';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';
import BookingShape, {BookingText} from './BookingShape';
import SegmentButton, {type SegmentProps} from './SegmentButton';

/** From this many lines, the name and the times may wrap. */
const MIN_WRAPPING_LINE_COUNT = 7;
const MIN_WRAPPING_WIDTH = 76;
const MIN_DETAIL_WIDTH = 56;

type DaySegmentProps = SegmentProps & {
  /** Moves the text down, into the part of the segment that is on screen. */
  textOffset: number;
};

const DaySegment = ({textOffset, ...props}: DaySegmentProps) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const {fontScale} = useLayoutSize();
  const {segment, space, frame} = props;
  const lineCount = Math.floor(
    ((frame.height - textOffset) / fontScale - SPACING.sm) /
      TYPOGRAPHY.caption.lineHeight,
  );
  const isShort = lineCount < 2;
  const bodyStyle = [
    styles.body,
    isShort ? styles.shortBody : {paddingTop: SPACING.xs + textOffset},
  ];

  if (segment.kind === 'block') {
    return (
      <SegmentButton {...props}>
        <View style={bodyStyle}>
          <AppText
            variant="captionStrong"
            numberOfLines={Math.max(lineCount, 1)}
            style={styles.blockTitle}>
            {getBlockCaption(segment.item)}
          </AppText>
        </View>
      </SegmentButton>
    );
  }
  if (segment.kind !== 'booking') {
    return (
      <SegmentButton {...props}>
        <View
          style={[bodyStyle, styles.turnaround, {borderColor: space?.color}]}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.turnaroundText}>
            {TURNAROUND_LABELS[segment.kind]}
          </AppText>
        </View>
      </SegmentButton>
    );
  }

  const {status, clientName, guestCount} = segment.item;
  const hasDetails = !isShort && frame.width >= MIN_DETAIL_WIDTH;
  const wrappedLineCount =
    frame.width >= MIN_WRAPPING_WIDTH * fontScale &&
    lineCount >= MIN_WRAPPING_LINE_COUNT
      ? 2
      : 1;
  const details = [
    formatSegmentTimes(segment, formatter),
    formatCount(guestCount, 'guest'),
    ...(status === 'confirmed' ? [] : [STATUS_LABELS[status]]),
  ].slice(0, hasDetails ? lineCount - 1 : 0);
  const slop = Math.max(MIN_TOUCH_SIZE - frame.height, 0) / 2;
  return (
    <SegmentButton {...props} hitSlop={{top: slop, bottom: slop}}>
      <BookingShape status={status} color={space?.color} style={bodyStyle}>
        <BookingText
          status={status}
          variant={hasDetails ? 'label' : 'captionStrong'}
          numberOfLines={wrappedLineCount}>
          {clientName}
        </BookingText>
        {details.map(detail => (
          <BookingText
            key={detail}
            status={status}
            variant="caption"
            numberOfLines={wrappedLineCount}>
            {detail}
          </BookingText>
        ))}
      </BookingShape>
    </SegmentButton>
  );
};

export default DaySegment;

const useStyles = createThemedStyles(colors => ({
  body: {flex: 1, paddingLeft: 6, paddingRight: 2},
  shortBody: {justifyContent: 'center'},
  blockTitle: {
    flexShrink: 0,
    alignSelf: 'flex-start',
    backgroundColor: colors.surfaceMuted,
  },
  turnaround: {
    marginHorizontal: 6,
    borderLeftWidth: 3,
    backgroundColor: colors.surfaceMuted,
  },
  turnaroundText: {flexShrink: 0},
}));
