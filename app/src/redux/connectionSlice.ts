import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOffline: false},
  reducers: {
    connectionLost: () => ({isOffline: true}),
    connectionRestored: () => ({isOffline: false}),
  },
});

export const {connectionLost, connectionRestored} = connectionSlice.actions;
