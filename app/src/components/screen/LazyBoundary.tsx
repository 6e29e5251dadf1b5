import {reloadAppAsync} from 'expo';
import {Suspense, type PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {FailureState} from './FailureState';
import {Skeleton} from './Skeleton';

/** Retry reloads the app, because a bundle that an upgrade has replaced can never be loaded. */
export function LoadFailure({error}: {error: unknown}) {
  return <FailureState error={error} onRetry={() => reloadAppAsync()} />;
}

/** Renders the loading and failed states of lazily loaded content. */
export function LazyBoundary({children}: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={LoadFailure}>
      <Suspense fallback={<Skeleton />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
