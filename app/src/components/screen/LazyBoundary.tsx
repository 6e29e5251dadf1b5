import {reloadAppAsync} from 'expo';
import {Suspense, type PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {FailureState} from './FailureState';
import {Skeleton} from './Skeleton';

/** Covers lazily loaded content while its code loads. React caches a failed load, hence the reload. */
export function LazyBoundary({children}: PropsWithChildren) {
  return (
    <ErrorBoundary
      fallbackRender={({error}) => <FailureState error={error} onRetry={() => reloadAppAsync()} />}>
      <Suspense fallback={<Skeleton />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
