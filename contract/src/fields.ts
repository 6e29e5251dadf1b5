import {array, boolean, number, string} from 'yup';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DAY_PATTERN = /^2\d{3}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^.{10}T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-]\d{2}:\d{2})$/;
// PostgreSQL rejects NUL bytes and, in jsonb, unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/gu;
// NFC composes at most this many code units into one.
const MAX_DECOMPOSITION_LENGTH = 4;

function isCalendarDay(value: string): boolean {
  return DAY_PATTERN.test(value) && new Date(value).toJSON()?.startsWith(value) === true;
}

function isInstant(value: string): boolean {
  return (
    INSTANT_PATTERN.test(value) &&
    isCalendarDay(value.slice(0, 10)) &&
    !Number.isNaN(Date.parse(value))
  );
}

function defineString(label: string, normalize: (value: string) => string) {
  return string()
    .typeError(`${label} must be text.`)
    .nonNullable(`${label} is required.`)
    .transform((value: unknown) => (typeof value === 'string' ? normalize(value) : value));
}

/** Text that may span lines: trimmed, NFC-normalized and free of control characters. */
export function defineMultilineText(label: string, maxLength: number) {
  return defineString(label, value => {
    const text = value.replace(UNSTORABLE_CHARACTERS, '').trim();
    // Normalizing is quadratic in a run of combining marks, so text that cannot fit skips it.
    return text.length > maxLength * MAX_DECOMPOSITION_LENGTH ? text : text.normalize('NFC');
  }).max(maxLength, `${label} can have at most ${maxLength.toLocaleString('en-US')} characters.`);
}

/** Single-line text: each run of whitespace becomes one space. */
export function defineText(label: string, maxLength: number) {
  return defineMultilineText(label, maxLength).transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
  );
}

/** Strict, because Yup would otherwise cast "1 2" to 12 and [7] to 7. */
export function defineInteger(label: string, min: number, max: number) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return number()
    .strict()
    .typeError(message)
    .nonNullable(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export function defineBoolean(label: string) {
  return boolean().strict().typeError(`${label} must be true or false.`);
}

export function defineEnum<Value extends string>(label: string, values: readonly Value[]) {
  const message = `${label} must be one of: ${values.join(', ')}.`;
  return string().typeError(message).oneOf(values, message);
}

export function defineId(label: string) {
  return defineString(label, value => value.toLowerCase()).matches(
    UUID_PATTERN,
    `${label} is not a valid id.`,
  );
}

export function defineIdList(label: string) {
  return array(defineId(label).required(`${label} is required.`))
    .typeError(`${label} ids must be a list.`)
    .test(
      'distinct',
      `The same ${label.toLowerCase()} is listed twice.`,
      ids => !ids || new Set(ids).size === ids.length,
    );
}

/** A calendar day in the form YYYY-MM-DD. */
export function defineDay(label: string) {
  return defineString(label, value => value.trim()).test(
    'day',
    `${label} must be a date such as 2027-03-09.`,
    value => typeof value !== 'string' || isCalendarDay(value),
  );
}

/** An ISO 8601 time with an offset, normalized to UTC. */
export function defineInstant(label: string) {
  return defineString(label, value =>
    isInstant(value) ? new Date(value).toISOString() : value,
  ).test(
    'instant',
    `${label} must be a time such as 2027-03-09T19:00:00Z.`,
    value => typeof value !== 'string' || isInstant(value),
  );
}
