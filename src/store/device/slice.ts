import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import type {Instant} from '../../domain/time/intervals';

type DeviceState = {
  /** Advances once a minute, so that screens roll over without a restart. */
  now: Instant;
  isInForeground: boolean;
  isNetworkConnected: boolean;
  isServerReachable: boolean;
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    now: Date.now(),
    // Android starts the app without a screen to deliver a notification event.
    isInForeground: AppState.currentState !== 'background',
    isNetworkConnected: true,
    isServerReachable: true,
  }),
  reducers: {
    clockTicked(state, action: PayloadAction<Instant>) {
      state.now = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
      // A response proves a connection, whatever the operating system last reported.
      state.isNetworkConnected ||= action.payload;
    },
  },
});

export const {
  clockTicked,
  foregroundChanged,
  networkChanged,
  serverReachabilityChanged,
} = deviceSlice.actions;
