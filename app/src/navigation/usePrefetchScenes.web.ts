import {useEffect} from 'react';
import {stackRoutes} from './stackRoutes';
import {tabRoutes} from './tabRoutes';

const PREFETCH_DELAY_MS = 1500;

/** Loads every scene's bundle after the first screen, so that they open at once, and offline. */
export function usePrefetchScenes(): void {
  useEffect(() => {
    const routes = Object.values({...tabRoutes, ...stackRoutes});
    const timer = setTimeout(
      () => Promise.allSettled(routes.map(route => 'load' in route && route.load())),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
