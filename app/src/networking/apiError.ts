import type {ErrorBody} from '@pinnie/contract/errors';

/** A failed request, as a plain object that can be kept in the store. */
export interface ApiError extends ErrorBody {
  /** `unavailable`: no answer or a 5xx, so a retry may succeed. `refused`: a 4xx. */
  kind: 'unavailable' | 'refused';
  status: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error && 'status' in error;
}

export function isRefusal(error: unknown): error is ApiError & {kind: 'refused'} {
  return isApiError(error) && error.kind === 'refused';
}

/** RTK Query aborts the running requests when the session ends. */
export function isAbortError(error: unknown): boolean {
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError'
  );
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : 'Something went wrong. Try again.';
}
