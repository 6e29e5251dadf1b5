import {normalizeName} from '@pinnie/contract/names';

/** Unlike other names, venues also match without their spaces: "Field1" is "Field 1". */
export function getVenueKey(venue: string): string {
  return normalizeName(venue).replaceAll(' ', '');
}

export function isSameVenue(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && getVenueKey(first) === getVenueKey(second);
}
