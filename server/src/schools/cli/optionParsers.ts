import {emailSchema} from '@pinnie/contract/accounts';
import {defineText} from '@pinnie/contract/fields';
import {InvalidArgumentError} from 'commander';
import {uniq} from 'es-toolkit';
import moment from 'moment-timezone';

const MAX_NAME_LENGTH = 80;
const DOMAIN_PATTERN = /^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const nameSchema = defineText('Name', MAX_NAME_LENGTH).required();

export function parseName(value: string): string {
  if (!nameSchema.isValidSync(value)) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return nameSchema.cast(value);
}

export function parseEmail(value: string): string {
  if (!emailSchema.isValidSync(value)) {
    throw new InvalidArgumentError('Expected an email such as director@school.edu.');
  }
  return emailSchema.cast(value);
}

export function parseDomain(value: string): string {
  const domain = value.trim().toLowerCase().replace(/^@/, '');
  if (!DOMAIN_PATTERN.test(domain)) {
    throw new InvalidArgumentError('Expected an email domain such as school.edu.');
  }
  return domain;
}

export function collectDomains(value: string, previous: string[] = []): string[] {
  return uniq([...previous, parseDomain(value)]);
}

/** Rejects abbreviations such as EST, which name a fixed offset without daylight saving time. */
export function parseTimeZone(value: string): string {
  const name = moment.tz.zone(value.trim().replaceAll(' ', '_'))?.name;
  if (!name || !(name === 'UTC' || name.includes('/'))) {
    throw new InvalidArgumentError('Expected an IANA time zone such as America/New_York.');
  }
  return name;
}

export function parseIssuer(value: string): string {
  const url = URL.canParse(value) ? new URL(value) : null;
  const isLoopbackHttp = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopbackHttp) {
    throw new InvalidArgumentError('Expected a URL that starts with https://.');
  }
  return value.trim();
}

export function parseClientId(value: string): string {
  if (value.trim() === '') {
    throw new InvalidArgumentError('Expected the client id that the provider issued.');
  }
  return value.trim();
}
