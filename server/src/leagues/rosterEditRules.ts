import {formatCount, formatList} from '@pinnie/contract/wording';
import type {Database, Row} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {RuleError} from '../http/errors';
import {getSchoolToday} from '../schools/timeZone';
import {findSharedPlayer} from './approvedMemberships';
import type {LeagueChange} from './editRules';
import {IS_ON_LEAGUE_ROSTER} from './leagueRoster';
import {getRegistrationWindow} from './registrationWindow';

function selectRosterSizes(db: Database, leagueId: string) {
  return db
    .selectFrom(['leagues', 'teamMembers'])
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select(['teams.name', ROW_COUNT.as('playerCount')])
    .where('leagues.id', '=', leagueId)
    .where(IS_ON_LEAGUE_ROSTER)
    .groupBy('teams.id')
    .orderBy('playerCount');
}

function listRegisteredRosters(db: Database, leagueId: string) {
  const teamIds = db
    .selectFrom('registrations')
    .select('teamId')
    .where('leagueId', '=', leagueId)
    .where('registrations.status', 'in', ['pending', 'approved']);
  return selectRosterSizes(db, leagueId).where('teams.id', 'in', teamIds).execute();
}

async function assertMinimumMet(db: Database, {id, rosterMin}: Row<'leagues'>) {
  const [smallest] = await listRegisteredRosters(db, id);
  if (smallest && smallest.playerCount < rosterMin) {
    throw new RuleError(
      `${smallest.name} has ${formatCount(smallest.playerCount, 'player')}, so the roster minimum can't be ${rosterMin}.`,
    );
  }
}

async function assertMaximumMet(db: Database, league: Row<'leagues'>) {
  const {id, schoolId, rosterMax} = league;
  const rosters = await listRegisteredRosters(db, id);
  if (getRegistrationWindow(league, await getSchoolToday(db, schoolId)) !== 'closed') {
    rosters.push(...(await selectRosterSizes(db, id).where('formingLeagueId', '=', id).execute()));
  }
  const oversized = rosters.findLast(roster => roster.playerCount > rosterMax);
  if (oversized) {
    throw new RuleError(
      `${oversized.name} has ${oversized.playerCount} players, so the roster maximum can't be ${rosterMax}.`,
    );
  }
}

/** Throws a `RuleError` if reopening `league` would put a player on two of its teams. */
export async function assertCanReopen(db: Database, league: Row<'leagues'>): Promise<void> {
  const player = await findSharedPlayer(db, league.id);
  if (player) {
    throw new RuleError(
      `${league.name} can't reopen while ${player.displayName} plays for ${formatList(player.teamNames)}. Keep them on one roster, then try again.`,
    );
  }
}

/**
 * Throws a `RuleError` if a roster breaks a tightened limit. Rosters are unrestricted while a league
 * is completed, so reopening checks them again. Call it after storing `after` in the transaction.
 */
export async function assertRostersFit(db: Database, {before, after}: LeagueChange): Promise<void> {
  const isReopened = before.status === 'completed' && after.status !== 'completed';
  if (after.rosterMin > before.rosterMin) {
    await assertMinimumMet(db, after);
  }
  if (after.rosterMax < before.rosterMax || isReopened) {
    await assertMaximumMet(db, after);
  }
  if (isReopened) {
    await assertCanReopen(db, before);
  }
}
