import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import {LIMITS} from '@pinnie/contract/limits';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {findApprovedMembership} from '../leagues/approvedMemberships';
import {listEntries} from './leagueEntries';
import {listMemberIds, type TeamWithMembers} from './members';

/** The user whom a join request is about. */
export interface Candidate {
  id: string;
  displayName: string;
}

export function getRosterMax(entries: LeagueEntry[]): number {
  const leagueLimits = entries.filter(isActiveEntry).map(entry => entry.rosterMax);
  return Math.min(LIMITS.playersPerRoster, ...leagueLimits);
}

export function assertWithinRosterMax({name, members}: TeamWithMembers, league: League): void {
  if (members.length > league.rosterMax) {
    const limit = formatCount(league.rosterMax, 'player');
    throw new RuleError(
      `${league.name} allows ${limit} a team, and ${name} has ${members.length}.`,
    );
  }
}

/** Enforces `rosterMax` and one approved team per league. */
export async function assertCanJoin(
  db: Database,
  viewer: Viewer,
  team: TeamWithMembers,
  candidate: Candidate,
): Promise<void> {
  const isViewer = candidate.id === viewer.userId;
  const subject = isViewer ? 'You already play' : `${candidate.displayName} already plays`;
  if (listMemberIds(team).includes(candidate.id)) {
    throw new RuleError(`${subject} for ${team.name}.`);
  }

  const entries = await listEntries(db, {teamIds: [team.id]});
  const rosterMax = getRosterMax(entries);
  if (team.members.length >= rosterMax) {
    throw new RuleError(
      `${team.name} is full: its roster can have ${formatCount(rosterMax, 'player')}.`,
    );
  }

  const approvedLeagueIds = entries
    .filter(entry => isActiveEntry(entry) && entry.registrationStatus === 'approved')
    .map(entry => entry.leagueId);
  const membership = await findApprovedMembership(db, candidate.id, approvedLeagueIds);
  if (membership) {
    throw new RuleError(
      `${subject} for ${membership.teamName} in ${membership.leagueName}. ` +
        'A player can be on only one team in a league.',
    );
  }
}
