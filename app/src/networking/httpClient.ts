import type {ErrorBody} from '@pinnie/contract/errors';
import {create, isAxiosError, type AxiosInstance} from 'axios';
import {isPlainObject} from 'es-toolkit/predicate/isPlainObject';
import type {ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({baseURL: `${apiUrl}/api`, timeout: REQUEST_TIMEOUT_MS});
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    throw error;
  }
  const status = error.response?.status ?? null;
  // A proxy's error page is a string.
  const body = isPlainObject(error.response?.data) ? error.response.data : {};
  const {message = "Can't reach Pinnie. Check your connection.", ...details} = body;
  return {
    ...details,
    kind: status === null || status >= 500 ? 'unavailable' : 'refused',
    status,
    message,
  };
}
