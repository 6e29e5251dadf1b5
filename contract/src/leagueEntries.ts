import type {League} from './leagues';
import type {LeagueEntry, RosterConflict} from './teams';
import {formatCount} from './wording';

export const LEAGUE_FULL_MESSAGE = 'League full.';

export function isLeagueFull({teamCount, maxTeams}: League): boolean {
  return teamCount >= maxTeams;
}

export function isRegistrationOpen({registrationWindow}: League | LeagueEntry): boolean {
  return registrationWindow === 'open' || registrationWindow === 'lastDay';
}

/** Whether the league's roster rules apply to the team now. */
export function isActiveEntry(entry: LeagueEntry): boolean {
  return entry.leagueStatus !== 'completed' && (entry.isForming || isRegistered(entry));
}

export function isRegistered({registrationStatus}: LeagueEntry): boolean {
  return registrationStatus === 'pending' || registrationStatus === 'approved';
}

/** Whether the team is in the league's standings or bracket. */
export function isCompetingEntry({registrationStatus, hasGames}: LeagueEntry): boolean {
  return registrationStatus === 'approved' || hasGames;
}

/** Whether the league lists the team, which also reserves the team's name there. */
export function isListedEntry(entry: LeagueEntry): boolean {
  return isActiveEntry(entry) || isCompetingEntry(entry);
}

/** Whether Find a team lists the team. */
export function isJoinableEntry(entry: LeagueEntry): boolean {
  return isActiveEntry(entry) && entry.openToRequests && entry.memberCount < entry.rosterMax;
}

export function describeRosterShortage(memberCount: number, rosterMin: number): string {
  const required = formatCount(rosterMin, 'player');
  return `The roster needs ${required} and has ${memberCount}. Add ${rosterMin - memberCount} more.`;
}

export function describeConflicts(conflicts: RosterConflict[]): string {
  return conflicts
    .map(({displayName, otherTeamName}) => `${displayName} already plays for ${otherTeamName}.`)
    .join(' ');
}
