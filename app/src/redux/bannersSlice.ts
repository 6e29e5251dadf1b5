import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationAlert} from '../managers/devicePushGateway';
import {sessionEnded} from './sessionSlice';

const initialState: NotificationAlert[] = [];

/** The queue of in-app banners. The first one is on screen. */
export const bannersSlice = createSlice({
  name: 'banners',
  initialState,
  reducers: {
    /** A newer banner about a game replaces any older one about it. */
    bannerQueued(banners, {payload}: PayloadAction<NotificationAlert>) {
      const gameId = payload.target?.gameId;
      return [...banners.filter(banner => !gameId || banner.target?.gameId !== gameId), payload];
    },
    bannerDismissed: banners => banners.slice(1),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {bannerQueued, bannerDismissed} = bannersSlice.actions;
