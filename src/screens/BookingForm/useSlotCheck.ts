import {useWatch} from 'react-hook-form';
import {
  findConflict,
  getConflictSearchInterval,
  type Slot,
} from '../../domain/conflicts';
import {
  toInterval,
  validateWallRange,
  type WallRangeError,
} from '../../domain/time/wallRanges';
import type {Conflict, Space} from '../../domain/types';
import {useSchedule} from '../../hooks/useSchedule';
import {selectSpaceById, selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingForm} from './bookingFormSchema';

export type SlotCheck = {
  space: Space | undefined;
  timeError: WallRangeError | null;
  conflict: Conflict | null;
};

/** Checks the form's space and times against the cache as the user edits. */
export const useSlotCheck = (
  {control}: BookingForm,
  bookingId: string,
): SlotCheck => {
  const [spaceId, times] = useWatch({control, name: ['spaceId', 'times']});
  const timeZone = useAppSelector(selectTimeZone);
  const space = useAppSelector(state => selectSpaceById(state, spaceId));
  const timeError = validateWallRange(times, timeZone);
  const {start, end} = toInterval(times, timeZone);
  const {schedule} = useSchedule(
    getConflictSearchInterval({start, end: timeError ? start : end}),
  );
  const slot: Slot = {
    spaceId,
    start,
    end,
    setupMinutes: space?.setupMinutes ?? 0,
    cleanupMinutes: space?.cleanupMinutes ?? 0,
  };
  return {
    space,
    timeError,
    conflict: timeError ? null : findConflict(slot, schedule, bookingId),
  };
};
