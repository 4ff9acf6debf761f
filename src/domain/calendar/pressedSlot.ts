import range from 'lodash/range';
import {TIME_STEP_MINUTES} from '../../constants/limits';
import {findConflict, type Slot} from '../conflicts';
import {DEFAULT_DURATION_MINUTES} from '../defaultSlot';
import {MINUTE_MS} from '../time/intervals';
import {fromMinuteOfDay, type LocalDate} from '../time/localDates';
import {toInstant} from '../time/zonedTime';
import type {Schedule, Space} from '../types';

export type SlotPress = {
  space: Space;
  date: LocalDate;
  /** The wall-clock minute under the finger. */
  minute: number;
  /** How precisely a finger can point in the view. `minute` rounds down to a multiple of it. */
  precisionMinutes: number;
};

/** The slot that a long press asks for, delayed or shortened so that it fits between its neighbours. */
export const findPressedSlot = (
  {space, date, minute, precisionMinutes}: SlotPress,
  schedule: Schedule,
  timeZone: string,
): Slot => {
  const time = fromMinuteOfDay(
    Math.floor(minute / precisionMinutes) * precisionMinutes,
  );
  const pressedStart = toInstant({date, time}, timeZone);
  const buildSlot = (delayMinutes: number, durationMinutes: number): Slot => ({
    spaceId: space.id,
    start: pressedStart + delayMinutes * MINUTE_MS,
    end: pressedStart + (delayMinutes + durationMinutes) * MINUTE_MS,
    setupMinutes: space.setupMinutes,
    cleanupMinutes: space.cleanupMinutes,
  });

  const delays = range(
    0,
    precisionMinutes + space.setupMinutes,
    TIME_STEP_MINUTES,
  );
  const durations = range(DEFAULT_DURATION_MINUTES, 0, -TIME_STEP_MINUTES);
  const candidates = delays.flatMap(delay =>
    durations.map(duration => buildSlot(delay, duration)),
  );
  return (
    candidates.find(slot => findConflict(slot, schedule) === null) ??
    candidates[0]
  );
};
