import {useWatch} from 'react-hook-form';
import {
  findConflict,
  getConflictSearchInterval,
  type Slot,
} from '../../domain/conflicts';
import {turnaroundMinutesSchema} from '../../domain/fieldSchemas';
import {parseInterval} from '../../domain/time/intervals';
import {
  toInterval,
  validateWallRange,
  type WallRangeError,
} from '../../domain/time/wallRanges';
import type {Booking, Conflict, Schedule, Space} from '../../domain/types';
import {useSchedule} from '../../hooks/useSchedule';
import {selectSpaces, selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingForm} from './bookingFormSchema';

export type SlotCheckOptions = {
  /** The stored booking that the form edits. */
  original?: Booking;
  /** Matches the bookings that the save replaces, which therefore are no conflict. */
  isReplaced: (booking: Booking) => boolean;
};

export type SlotCheck = ReturnType<typeof useSchedule> & {
  /** The selectable spaces, each with the set-up and clean-up time that the booking would have there. */
  spaces: Space[];
  /** Undefined when the selected space was archived while the form was open. */
  space: Space | undefined;
  slot: Slot;
  timeError: WallRangeError | null;
  conflict: Conflict | null;
  omitReplaced: (schedule: Schedule) => Schedule;
};

const parseMinutes = (text: string | null): number | undefined =>
  text === null ? undefined : turnaroundMinutesSchema.safeParse(text).data;

const useSelectableSpaces = (
  {control}: BookingForm,
  original: Booking | undefined,
): Space[] => {
  const [setupMinutes, cleanupMinutes] = useWatch({
    control,
    name: ['setupMinutes', 'cleanupMinutes'],
  }).map(parseMinutes);
  return useAppSelector(selectSpaces)
    .filter(space => !space.archived || space.id === original?.spaceId)
    .map(space => {
      const defaults = space.id === original?.spaceId ? original : space;
      return {
        ...space,
        setupMinutes: setupMinutes ?? defaults.setupMinutes,
        cleanupMinutes: cleanupMinutes ?? defaults.cleanupMinutes,
      };
    });
};

/** Checks the form's space and times against the cache as the user edits. */
export const useSlotCheck = (
  form: BookingForm,
  {original, isReplaced}: SlotCheckOptions,
): SlotCheck => {
  const [spaceId, times] = useWatch({
    control: form.control,
    name: ['spaceId', 'times'],
  });
  const timeZone = useAppSelector(selectTimeZone);
  const spaces = useSelectableSpaces(form, original);
  const space = spaces.find(({id}) => id === spaceId);
  const originalInterval = original && parseInterval(original);
  const timeError = validateWallRange(times, timeZone, originalInterval);
  const {start, end} = toInterval(times, timeZone, originalInterval);
  const scheduleState = useSchedule(
    getConflictSearchInterval({start, end: timeError ? start : end}),
  );

  const omitReplaced = ({bookings, blocks}: Schedule): Schedule => ({
    bookings: bookings.filter(booking => !isReplaced(booking)),
    blocks,
  });

  const schedule = omitReplaced(scheduleState.schedule);
  const slot: Slot = {
    spaceId,
    start,
    end,
    setupMinutes: space?.setupMinutes ?? 0,
    cleanupMinutes: space?.cleanupMinutes ?? 0,
  };
  const canConflict = !timeError && original?.status !== 'cancelled';
  return {
    ...scheduleState,
    schedule,
    spaces,
    space,
    slot,
    timeError,
    conflict: canConflict ? findConflict(slot, schedule) : null,
    omitReplaced,
  };
};
