import type {ReactNode} from 'react';
import {StyleSheet, type Insets} from 'react-native';
import Touchable from '../../components/Touchable';
import {describeSegment} from '../../domain/calendar/segmentLabels';
import type {Segment} from '../../domain/calendar/segments';
import type {LocalDate} from '../../domain/time/localDates';
import type {Space} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {SEGMENT_RADIUS} from './gridMetrics';
import Hatching from './Hatching';
import type {CalendarActions, Frame} from './types';

export type SegmentProps = {
  segment: Segment;
  /** Undefined for a block of all spaces. */
  space: Space | undefined;
  date: LocalDate;
  frame: Frame;
  actions: CalendarActions;
};

type SegmentButtonProps = SegmentProps & {
  hitSlop?: Insets;
  children: ReactNode;
};

const SegmentButton = ({
  segment,
  space,
  date,
  frame,
  actions,
  hitSlop,
  children,
}: SegmentButtonProps) => (
  <Touchable
    aria-label={describeSegment(segment, space, useFormatter())}
    hitSlop={hitSlop}
    onPress={() =>
      segment.kind === 'block'
        ? actions.openBlock(segment.item, date)
        : actions.openBooking(segment.item.id)
    }
    style={[styles.button, segment.kind === 'block' && styles.block, frame]}>
    {segment.kind === 'block' && (
      <Hatching width={frame.width} height={frame.height} />
    )}
    {children}
  </Touchable>
);

export default SegmentButton;

const styles = StyleSheet.create({
  button: {position: 'absolute'},
  block: {borderRadius: SEGMENT_RADIUS, overflow: 'hidden'},
});
