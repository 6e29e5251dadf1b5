import {SSO_RETURN_PATH} from '@pinnie/contract/ssoReturn';
import {BadRequestError} from '../../http/errors';
import type {ServerSettings} from '../../settings';

const PHONE_APP_LINK_PREFIX = 'pinnie://';

export function getDefaultReturnUrl({webAppUrl}: ServerSettings): string {
  return `${webAppUrl}/${SSO_RETURN_PATH}`;
}

export function assertReturnUrlAllowed(settings: ServerSettings, returnUrl: string): void {
  const {webAppUrl, allowedOrigins, extraLinkPrefixes = []} = settings;
  const webPrefixes = [webAppUrl, ...allowedOrigins].map(origin => `${origin}/`);
  const prefixes = [...webPrefixes, PHONE_APP_LINK_PREFIX, ...extraLinkPrefixes];
  if (!prefixes.some(prefix => returnUrl === prefix + SSO_RETURN_PATH)) {
    throw new BadRequestError(`School sign-in can't return to this address. Open ${webAppUrl}.`);
  }
}
