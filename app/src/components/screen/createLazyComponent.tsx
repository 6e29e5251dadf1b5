import {useEffect, useState, type ComponentType} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {Skeleton} from './Skeleton';

/**
 * Like React's `lazy`, but without Suspense, which shows its fallback for at least 300 ms even when
 * the code is already loaded. A failed load goes to the nearest `ErrorBoundary`.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{default: ComponentType<Props>}>,
  Fallback: ComponentType = Skeleton,
) {
  let cachedModule: {default: ComponentType<Props>} | undefined;

  async function preload() {
    cachedModule ??= await loadModule();
    return cachedModule;
  }

  function LazyComponent(props: Props) {
    const {showBoundary} = useErrorBoundary();
    const [loadedModule, setLoadedModule] = useState(cachedModule);

    useEffect(() => {
      if (!loadedModule) {
        preload().then(setLoadedModule, showBoundary);
      }
    }, [loadedModule, showBoundary]);

    return loadedModule ? <loadedModule.default {...props} /> : <Fallback />;
  }

  return Object.assign(LazyComponent, {preload});
}
