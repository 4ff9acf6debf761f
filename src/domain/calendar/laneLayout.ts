/** Arranges one date's segments across lanes. Day draws a lane as a column, and Week as a row. */
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type {Space} from '../types';
import type {Segment} from './segments';

/** The part of a lane that taken time keeps beside cancelled bookings. */
const TAKEN_LANE_FRACTION = 2 / 3;

/** In lanes: 1 to 1.5 is the first half of the second lane. */
type LaneRange = {laneStart: number; laneEnd: number};

export type PositionedSegment = Segment & LaneRange;

/** Groups the segments that overlap directly or through others. Each group is sorted by start. */
const groupOverlapping = (segments: Segment[]): Segment[][] => {
  const groups: Segment[][] = [];
  let groupEndMinute = 0;
  for (const segment of orderBy(
    segments,
    ['startMinute', 'endMinute'],
    ['asc', 'desc'],
  )) {
    if (segment.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups[groups.length - 1].push(segment);
    groupEndMinute = Math.max(groupEndMinute, segment.endMinute);
  }
  return groups;
};

/** Divides the range into as few tracks as keep the segments from covering each other. */
const packSegments = (
  segments: Segment[],
  {laneStart, laneEnd}: LaneRange,
): PositionedSegment[] =>
  groupOverlapping(segments).flatMap(group => {
    const trackEndMinutes: number[] = [];
    const trackIndexes = group.map(({startMinute, endMinute}) => {
      const freeIndex = trackEndMinutes.findIndex(end => end <= startMinute);
      const trackIndex = freeIndex === -1 ? trackEndMinutes.length : freeIndex;
      trackEndMinutes[trackIndex] = endMinute;
      return trackIndex;
    });
    const trackSize = (laneEnd - laneStart) / trackEndMinutes.length;
    return group.map((segment, index) => ({
      ...segment,
      laneStart: laneStart + trackIndexes[index] * trackSize,
      laneEnd: laneStart + (trackIndexes[index] + 1) * trackSize,
    }));
  });

/** Overlapping blocks are indented over each other, so the first still covers the whole range. */
const stackBlocks = (
  blocks: Segment[],
  range: LaneRange,
): PositionedSegment[] =>
  orderBy(packSegments(blocks, range), 'laneStart').map(block => ({
    ...block,
    laneEnd: range.laneEnd,
  }));

const isCancelled = (segment: Segment): boolean =>
  segment.kind === 'booking' && segment.item.status === 'cancelled';

const positionGroup = (
  group: Segment[],
  laneIndex: number,
): PositionedSegment[] => {
  const [cancelled, taken] = partition(group, isCancelled);
  // Packed apart, since set-up and clean-up time may lie over a block.
  const [blocks, bookings] = partition(taken, ({kind}) => kind === 'block');
  const lane = {laneStart: laneIndex, laneEnd: laneIndex + 1};
  const boundary = laneIndex + TAKEN_LANE_FRACTION;
  const isShared = cancelled.length > 0 && taken.length > 0;
  const takenRange = isShared ? {...lane, laneEnd: boundary} : lane;
  const cancelledRange = isShared ? {...lane, laneStart: boundary} : lane;
  return [
    ...stackBlocks(blocks, takenRange),
    ...packSegments(bookings, takenRange),
    ...packSegments(cancelled, cancelledRange),
  ];
};

/** In drawing order, bottom first. A block of all spaces spans the lanes. */
export const positionSegments = (
  segments: Segment[],
  spaces: Space[],
): PositionedSegment[] => {
  const [spanningSegments, laneSegments] = partition(
    segments,
    ({item}) => item.spaceId === null && spaces.length > 1,
  );
  return [
    ...stackBlocks(spanningSegments, {laneStart: 0, laneEnd: spaces.length}),
    ...spaces.flatMap((space, laneIndex) =>
      groupOverlapping(
        laneSegments.filter(
          ({item}) => item.spaceId === space.id || item.spaceId === null,
        ),
      ).flatMap(group => positionGroup(group, laneIndex)),
    ),
  ];
};
