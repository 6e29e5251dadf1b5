/** The app path to which single sign-on returns, with `?code=` or `?error=`. */
export const SSO_RETURN_PATH = 'sign-in';

export type SsoErrorCode = 'denied' | 'expired' | 'emailRejected' | 'providerFailed';
