/** Returns a key under which names that differ only in case, accents or spacing are equal. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Ignores blank and non-string values, which a schema reports on the item itself. */
export function hasDistinctNames(values: readonly unknown[]): boolean {
  const keys = values
    .filter(value => typeof value === 'string')
    .map(normalizeName)
    .filter(Boolean);
  return new Set(keys).size === keys.length;
}
