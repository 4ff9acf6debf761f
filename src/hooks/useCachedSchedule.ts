import {shallowEqual} from 'react-redux';
import type {Interval} from '../domain/time/intervals';
import type {Schedule} from '../domain/types';
import {selectSchedule} from '../store/cache/selectors';
import {useAppSelector} from '../store/hooks';

const haveSameRows = (first: Schedule, second: Schedule): boolean =>
  shallowEqual(first.bookings, second.bookings) &&
  shallowEqual(first.blocks, second.blocks);

/** The result keeps its identity when a row outside `interval` changes. */
export const useCachedSchedule = (interval: Interval): Schedule =>
  useAppSelector(state => selectSchedule(state, interval), haveSameRows);
