import {useState, type ReactNode} from 'react';
import {isApiError} from '../../networking/apiError';
import {FailureState} from './FailureState';
import {useReportUpdatedAt} from './OfflineBoundary';
import {Skeleton} from './Skeleton';

/** The result of an RTK Query hook. */
interface QueryResult {
  data?: unknown;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

interface QueryViewProps<Query extends QueryResult> {
  query: Query;
  /** Withholds cached data until its refresh has settled. For a form that starts from the data. */
  waitsForRefresh?: boolean;
  children(data: NonNullable<Query['data']>): ReactNode;
}

/** Renders a query's loading, failed and offline states, and `children` once it has data. */
export function QueryView<Query extends QueryResult>({
  query,
  waitsForRefresh = false,
  children,
}: QueryViewProps<Query>) {
  const {data, error, isFetching} = query;
  const [isWaiting, setIsWaiting] = useState(waitsForRefresh);
  useReportUpdatedAt(query.fulfilledTimeStamp);
  if (isWaiting && !isFetching) {
    setIsWaiting(false);
  }

  const isAccessLost = isApiError(error) && (error.status === 403 || error.status === 404);
  if (data && !isAccessLost && !isWaiting) {
    return children(data);
  }
  return error && !isFetching ? (
    <FailureState error={error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}
