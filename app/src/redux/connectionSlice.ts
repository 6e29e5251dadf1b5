import {createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from './sessionSlice';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOffline: false},
  reducers: {
    connectionLost: () => ({isOffline: true}),
    connectionRestored: () => ({isOffline: false}),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => ({isOffline: false})),
});

export const {connectionLost, connectionRestored} = connectionSlice.actions;
