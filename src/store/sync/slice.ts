import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '../../domain/time/intervals';
import type {LocalDate} from '../../domain/time/localDates';

type SyncState = {
  hasFailed: boolean;
  /** The first dates of the months whose last load failed. */
  failedMonths: LocalDate[];
};

const initialState: SyncState = {hasFailed: false, failedMonths: []};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncSucceeded(state, _action: PayloadAction<Instant>) {
      state.hasFailed = false;
    },
    syncFailed(state) {
      state.hasFailed = true;
    },
    monthsRequested(state, action: PayloadAction<LocalDate[]>) {
      state.failedMonths = state.failedMonths.filter(
        month => !action.payload.includes(month),
      );
    },
    monthFailed(state, action: PayloadAction<LocalDate>) {
      state.failedMonths.push(action.payload);
    },
  },
});

export const syncRequested = createAction('sync/syncRequested');

export const {monthFailed, monthsRequested, syncFailed, syncSucceeded} =
  syncSlice.actions;
