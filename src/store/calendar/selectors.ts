import type {CalendarFilters} from '../../domain/calendar/filters';
import type {RootState} from '../rootReducer';

export const selectCalendarFilters = (state: RootState): CalendarFilters =>
  state.calendar.filters;
