import {deburr} from 'es-toolkit/string/deburr';

// Apostrophes, the soft hyphen, and zero-width and directional characters.
const IGNORED_CHARACTERS = /['‘’\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;

/**
 * Returns the form in which names are matched and searched: without case, accents, apostrophes or
 * repeated spaces. In SQL, the result would depend on the database's locale.
 */
export function normalizeName(name: string): string {
  return (
    deburr(name.normalize('NFKD').toLowerCase())
      // A capital sigma becomes the final form at the end of a search prefix.
      .replace(/ς/g, 'σ')
      .replace(IGNORED_CHARACTERS, '')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Ignores blank and non-string values, which a schema reports on the item itself. */
export function hasDistinctNames(values: readonly unknown[]): boolean {
  const keys = values
    .filter(value => typeof value === 'string')
    .filter(value => value.trim() !== '')
    .map(normalizeName);
  return new Set(keys).size === keys.length;
}
