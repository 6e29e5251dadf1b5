import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SessionState {
  /** False until the stored token has been read. */
  isRestored: boolean;
  token: string | null;
}

const initialState: SessionState = {isRestored: false, token: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload}: PayloadAction<string>) => ({
      isRestored: true,
      token: payload,
    }),
    sessionEnded: () => ({isRestored: true, token: null}),
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
