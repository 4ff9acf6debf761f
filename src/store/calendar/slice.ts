import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_FILTERS,
  type CalendarFilters,
} from '../../domain/calendar/filters';

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: {filters: DEFAULT_FILTERS},
  reducers: {
    filtersChanged(state, action: PayloadAction<CalendarFilters>) {
      state.filters = action.payload;
    },
  },
});

export const {filtersChanged} = calendarSlice.actions;
