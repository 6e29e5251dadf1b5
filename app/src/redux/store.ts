import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../managers/services';
import {tokenStore} from '../managers/tokenStore';
import {api, invalidateAllResources} from '../repositories/api';
import {revalidateCachedResponses} from '../repositories/revalidateCachedResponses';
import {bannersSlice} from './bannersSlice';
import {connectionRestored, connectionSlice} from './connectionSlice';
import {sessionEnded, sessionSlice} from './sessionSlice';

const reducer = combineSlices(api, sessionSlice, connectionSlice, bannersSlice);

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ReturnType<typeof createStore>['dispatch'];
export type StoreThunk<Result> = ThunkAction<Result, StoreState, Services, UnknownAction>;

export function createStore(services: Services) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: async (_action, {dispatch}) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        tokenStore.clear(),
        services.offlineCache.clear(),
        services.pushGateway.dismissAlerts(),
      ]);
    },
  });
  listeners.startListening({
    actionCreator: connectionRestored,
    effect: (_action, {dispatch}) => {
      dispatch(invalidateAllResources());
      services.socket.checkConnection();
    },
  });

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}})
        .prepend(listeners.middleware)
        .concat(revalidateCachedResponses, api.middleware),
  });
}
