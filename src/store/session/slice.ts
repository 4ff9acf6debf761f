import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../domain/types';

export type StoredSession = {
  token: string | null;
  user: User | null;
  workspaceId: string | null;
};

type SessionState = StoredSession & {
  isRestored: boolean;
  hasExpired: boolean;
  /** The workspace that the user was removed from, until they have been told. */
  lostWorkspaceName: string | null;
  /** The workspace that the user is leaving or deleting. Its loss needs no notice. */
  departingWorkspaceId: string | null;
};

const SIGNED_OUT_STATE: SessionState = {
  isRestored: true,
  hasExpired: false,
  token: null,
  user: null,
  workspaceId: null,
  lostWorkspaceName: null,
  departingWorkspaceId: null,
};

const findMembership = (user: User | null, workspaceId: string | null) =>
  user?.memberships.find(membership => membership.workspaceId === workspaceId);

const applyProfile = (state: SessionState, user: User): void => {
  if (!findMembership(user, state.workspaceId)) {
    const lostMembership = findMembership(state.user, state.workspaceId);
    if (lostMembership && state.workspaceId !== state.departingWorkspaceId) {
      state.lostWorkspaceName = lostMembership.workspaceName;
    }
    state.workspaceId = user.memberships.at(0)?.workspaceId ?? null;
  }
  state.user = user;
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {...SIGNED_OUT_STATE, isRestored: false},
  reducers: {
    sessionRestored: (_state, action: PayloadAction<StoredSession | null>) => ({
      ...SIGNED_OUT_STATE,
      ...action.payload,
    }),
    signedIn(state, action: PayloadAction<{token: string; user: User}>) {
      state.token = action.payload.token;
      state.hasExpired = false;
      applyProfile(state, action.payload.user);
    },
    signedOut: () => SIGNED_OUT_STATE,
    sessionExpired: () => ({...SIGNED_OUT_STATE, hasExpired: true}),
    profileReceived(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) {
        applyProfile(state, action.payload);
      }
    },
    workspaceSelected(state, action: PayloadAction<string>) {
      state.workspaceId = action.payload;
    },
    workspaceAccessLost(state, action: PayloadAction<string>) {
      if (state.user) {
        const memberships = state.user.memberships.filter(
          ({workspaceId}) => workspaceId !== action.payload,
        );
        applyProfile(state, {...state.user, memberships});
      }
    },
    departureStarted(state, action: PayloadAction<string>) {
      state.departingWorkspaceId = action.payload;
    },
    departureEnded(state) {
      state.departingWorkspaceId = null;
    },
    accessLossAcknowledged(state) {
      state.lostWorkspaceName = null;
    },
  },
});

export const {
  accessLossAcknowledged,
  departureEnded,
  departureStarted,
  profileReceived,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
  workspaceAccessLost,
  workspaceSelected,
} = sessionSlice.actions;
