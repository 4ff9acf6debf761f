import type {Interval} from '../domain/time/intervals';
import type {Schedule} from '../domain/types';
import {useCachedSchedule} from './useCachedSchedule';
import {useIntervalLoader, type IntervalLoader} from './useIntervalLoader';

type ScheduleState = IntervalLoader & {schedule: Schedule};

/** Reads an interval from the cache, and loads the months of it that are missing. */
export const useSchedule = (interval: Interval): ScheduleState => ({
  ...useIntervalLoader(interval),
  schedule: useCachedSchedule(interval),
});
