import shieldLockOutline from '@iconify-icons/mdi/shield-lock-outline';
import {lazy, type ComponentType} from 'react';
import {EmptyState} from '../components/screen/EmptyState';
import {LazyBoundary} from '../components/screen/LazyBoundary';
import {Screen} from '../components/screen/Screen';
import {useCurrentUser} from '../repositories/currentUser';

/**
 * Declares a screen by its deep-link path. A path under `admin/` opens only for admins. On the web
 * the screen's code is a separate, prefetched bundle.
 */
export function defineRoute<Props extends object>(
  path: string,
  load: () => Promise<{default: ComponentType<Props>}>,
) {
  const Scene = lazy(load);

  function GuardedScene(props: Props) {
    const {isAdmin} = useCurrentUser();
    if (path.startsWith('admin') && !isAdmin) {
      return (
        <Screen title="Admins only">
          <EmptyState
            icon={shieldLockOutline}
            title="This is for league admins"
            message="Ask your school’s organizers if you should have access."
          />
        </Screen>
      );
    }
    return (
      <LazyBoundary>
        <Scene {...props} />
      </LazyBoundary>
    );
  }

  return {path, load, component: GuardedScene};
}

/** Derives each route's params from the `StaticScreenProps` of its scene. */
export type ParamList<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends {component: (props: infer Props) => unknown}
    ? Props extends {route: {params: infer Params}}
      ? Params
      : undefined
    : never;
};
