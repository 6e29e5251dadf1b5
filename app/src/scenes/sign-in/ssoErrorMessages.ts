import type {SsoErrorCode} from '@pinnie/contract/ssoReturn';

const MESSAGES: Record<SsoErrorCode, string> = {
  denied: "Your school didn't sign you in. Try again when you're ready.",
  emailRejected: "Your school didn't confirm that email. Sign in with the account you typed here.",
  expired: 'That sign-in has expired. Start again.',
  providerFailed: "Your school's sign-in isn't working right now. Try again in a moment.",
};

/** `errorCode` comes from a URL, so it can be any string. */
export function getSsoErrorMessage(errorCode: string | null): string {
  return errorCode && Object.hasOwn(MESSAGES, errorCode)
    ? MESSAGES[errorCode as SsoErrorCode]
    : MESSAGES.expired;
}
