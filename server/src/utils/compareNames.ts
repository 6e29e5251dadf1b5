/** Orders names alphabetically, ignoring case and accents, whatever the database's locale. */
export const compareNames = new Intl.Collator('en', {sensitivity: 'base'}).compare;
