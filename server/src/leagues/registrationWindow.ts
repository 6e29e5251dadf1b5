import type {League, RegistrationWindow} from '@pinnie/contract/leagues';

/** `today` is a YYYY-MM-DD date in the school's time zone. Both ends of the period are included. */
export function getRegistrationWindow(
  {status, regOpens, regCloses}: Pick<League, 'status' | 'regOpens' | 'regCloses'>,
  today: string,
): RegistrationWindow {
  if (status === 'active' || status === 'completed' || today > regCloses) {
    return 'closed';
  }
  if (status === 'draft' || today < regOpens) {
    return 'upcoming';
  }
  return today === regCloses ? 'lastDay' : 'open';
}
