import shieldLockOutline from '@iconify-icons/mdi/shield-lock-outline';
import type {ComponentType} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {createLazyComponent} from '../components/screen/createLazyComponent';
import {EmptyState} from '../components/screen/EmptyState';
import {LoadFailure} from '../components/screen/LazyBoundary';
import {Screen} from '../components/screen/Screen';
import {Skeleton} from '../components/screen/Skeleton';
import {useIsInTab} from '../components/screen/useBottomInset';
import {useCurrentUser} from '../repositories/currentUser';

function LoadingScene() {
  return (
    <Screen title="" kind={useIsInTab() ? 'tab' : 'detail'}>
      <Skeleton />
    </Screen>
  );
}

function FailedScene({error}: FallbackProps) {
  return (
    <Screen title="Pinnie" kind={useIsInTab() ? 'tab' : 'detail'}>
      <LoadFailure error={error} />
    </Screen>
  );
}

/**
 * Declares a screen by its deep-link path. A path under `admin/` opens only for admins. On the web
 * the screen's code is a separate, prefetched bundle.
 */
export function defineRoute<Props extends object>(
  path: string,
  load: () => Promise<{default: ComponentType<Props>}>,
) {
  const Scene = createLazyComponent(load, LoadingScene);

  function GuardedScene(props: Props) {
    const {isAdmin} = useCurrentUser();
    if (path.startsWith('admin') && !isAdmin) {
      return (
        <Screen title="Admins only">
          <EmptyState
            icon={shieldLockOutline}
            title="This is for league admins"
            message="Ask your school's organizers if you should have access."
          />
        </Screen>
      );
    }
    return (
      <ErrorBoundary FallbackComponent={FailedScene}>
        <Scene {...props} />
      </ErrorBoundary>
    );
  }

  return {path, preload: Scene.preload, component: GuardedScene};
}

/** Derives each route's params from the `StaticScreenProps` of its scene. */
export type ParamList<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends {component: (props: infer Props) => unknown}
    ? Props extends {route: {params: infer Params}}
      ? Params
      : undefined
    : never;
};
