import {debounce} from 'es-toolkit/function/debounce';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {stackRoutes} from './stackRoutes';
import {tabRoutes} from './tabRoutes';

const IDLE_DELAY_MS = 1000;

const routes: Record<string, {path: string; preload?(): Promise<unknown>}> = {
  ...tabRoutes,
  ...stackRoutes,
};

/**
 * Loads every scene's bundle, so that they open at once, and offline. It starts when the initial
 * scene has loaded and the store has been idle for `IDLE_DELAY_MS`.
 */
export function usePrefetchScenes(initialRouteName: string | undefined): void {
  const store = useStore();

  useEffect(() => {
    if (initialRouteName === undefined) {
      return undefined;
    }
    const initialLoad = Promise.allSettled([routes[initialRouteName]?.preload?.()]);
    const schedulePrefetch = debounce(() => {
      unsubscribe();
      Promise.allSettled(Object.values(routes).map(route => route.preload?.()));
    }, IDLE_DELAY_MS);
    const restartDelay = () => initialLoad.then(schedulePrefetch);
    const unsubscribe = store.subscribe(restartDelay);
    restartDelay();
    return combineSubscriptions(unsubscribe, schedulePrefetch.cancel);
  }, [initialRouteName, store]);
}
