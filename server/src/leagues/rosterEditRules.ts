import {formatCount, formatList} from '@pinnie/contract/wording';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {RuleError} from '../http/errors';
import {getSchoolToday} from '../schools/timeZone';
import type {LeagueChange} from './editRules';
import {IS_ON_LEAGUE_ROSTER} from './leagueRoster';
import {getRegistrationWindow} from './registrationWindow';

function selectMembers(db: Database, leagueId: string) {
  return db
    .selectFrom(['leagues', 'teamMembers'])
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .where('leagues.id', '=', leagueId)
    .where(IS_ON_LEAGUE_ROSTER);
}

function selectRosterSizes(db: Database, leagueId: string) {
  return selectMembers(db, leagueId)
    .select(['teams.name', ROW_COUNT.as('playerCount')])
    .groupBy('teams.id')
    .orderBy('playerCount');
}

function selectTeamIds(db: Database, leagueId: string, statuses: ('pending' | 'approved')[]) {
  return db
    .selectFrom('registrations')
    .select('teamId')
    .where('leagueId', '=', leagueId)
    .where('registrations.status', 'in', statuses);
}

function listRegisteredRosters(db: Database, leagueId: string) {
  return selectRosterSizes(db, leagueId)
    .where('teams.id', 'in', selectTeamIds(db, leagueId, ['pending', 'approved']))
    .execute();
}

async function assertMinimumMet(db: Database, {id, rosterMin}: LeagueChange['after']) {
  const [smallest] = await listRegisteredRosters(db, id);
  if (smallest && smallest.playerCount < rosterMin) {
    throw new RuleError(
      `${smallest.name} has ${formatCount(smallest.playerCount, 'player')}, so the roster minimum can't be ${rosterMin}.`,
    );
  }
}

async function assertMaximumMet(db: Database, league: LeagueChange['after']) {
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

async function assertNoSharedPlayer(db: Database, leagueId: string) {
  const shared = await selectMembers(db, leagueId)
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select([
      'displayName',
      sql<string[]>`array_agg(teams.name order by teams.name)`.as('teamNames'),
    ])
    .where('teams.id', 'in', selectTeamIds(db, leagueId, ['approved']))
    .groupBy('users.id')
    .having(ROW_COUNT, '>', 1)
    .limit(1)
    .executeTakeFirst();
  if (shared) {
    throw new RuleError(
      `The season can't reopen, because ${shared.displayName} now plays for ${formatList(shared.teamNames)}.`,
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
    await assertNoSharedPlayer(db, after.id);
  }
}
