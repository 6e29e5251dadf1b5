import type {SsoRequest} from '@pinnie/contract/accounts';

export interface SsoAttempt extends SsoRequest {
  email: string;
  returnUrl: string;
}

/** The query parameters with which the server returned to the app, and the attempt they answer. */
export interface SsoResponse {
  /** Missing when this device did not start the sign-in. */
  attempt?: SsoAttempt;
  code: string | null;
  error: string | null;
}

export function parseSsoResponse(returnUrl: string, attempt?: SsoAttempt): SsoResponse {
  const {searchParams} = new URL(returnUrl);
  return {attempt, code: searchParams.get('code'), error: searchParams.get('error')};
}
