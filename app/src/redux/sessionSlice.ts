import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PushPermission} from '../managers/devicePushGateway';

export interface SessionState {
  /** False until the stored token has been read. */
  isRestored: boolean;
  token: string | null;
  pushPermission: PushPermission | null;
}

const initialState: SessionState = {isRestored: false, token: null, pushPermission: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, {payload}: PayloadAction<string>) => ({
      ...state,
      isRestored: true,
      token: payload,
    }),
    sessionEnded: () => ({...initialState, isRestored: true}),
    pushPermissionRead: (state, {payload}: PayloadAction<PushPermission>) => {
      state.pushPermission = payload;
    },
  },
});

export const {sessionStarted, sessionEnded, pushPermissionRead} = sessionSlice.actions;
