import type {LeagueEntry} from './teams';

/** Whether the league's roster rules apply to the team now. */
export function isActiveEntry({leagueStatus, isForming, registrationStatus}: LeagueEntry): boolean {
  const isRegistered = registrationStatus === 'pending' || registrationStatus === 'approved';
  return leagueStatus !== 'completed' && (isForming || isRegistered);
}
