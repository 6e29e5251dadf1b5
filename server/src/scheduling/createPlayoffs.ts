import type {CreatePlayoffsRequest} from '@pinnie/contract/brackets';
import type {League} from '@pinnie/contract/leagues';
import {isEqual, pick} from 'es-toolkit';
import {publishBracket} from '../brackets/seedBracket';
import type {Database, DatabaseTransaction} from '../db/database';
import {matchAny, ROW_COUNT} from '../db/expressions';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {insertLeague} from '../leagues/createLeague';
import {assertTeamsApproved} from '../leagues/leagueRoster';
import {getLeague} from '../leagues/queries';
import {publishChange} from '../realtime/events';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {getSchoolToday} from '../schools/timeZone';
import {assertLeagueHasStandings, listPlayoffSeedings} from './playoffField';

function listPlayers(db: Database, teamIds: string[]) {
  return db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['users.id', 'displayName', ROW_COUNT.as('teamCount')])
    .where('teamId', '=', matchAny(teamIds))
    .where('leftAt', 'is', null)
    .groupBy('users.id')
    .execute();
}

async function registerTeams(trx: DatabaseTransaction, leagueId: string, teamIds: string[]) {
  const players = await listPlayers(trx, teamIds);
  // Once a league is completed, nothing stops a player from joining a second of its teams.
  const sharedPlayer = players.find(player => player.teamCount > 1);
  if (sharedPlayer) {
    throw new RuleError(
      `${sharedPlayer.displayName} is on more than one of these teams, and can play for only one.`,
    );
  }
  await trx
    .insertInto('registrations')
    .values(teamIds.map(teamId => ({leagueId, teamId, status: 'approved'})))
    .execute();
  await publishChange(trx, {userIds: players.map(player => player.id)}, [
    {type: 'TeamList'},
    {type: 'Channels'},
  ]);
}

/**
 * Creates a seeded tournament that is linked to the league. A team enters only one of a league's
 * playoffs, and repeating a stored seeding returns its tournament, so a retry is safe.
 */
export function createPlayoffs(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  {name, teamIds}: CreatePlayoffsRequest,
): Promise<League> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await lockLeague(trx, viewer, leagueId);
    assertLeagueHasStandings(league);
    const existing = (await listPlayoffSeedings(trx, league)).find(playoffs =>
      playoffs.teamIds.some(teamId => teamIds.includes(teamId)),
    );
    if (existing && isEqual(existing.teamIds, teamIds)) {
      return getLeague(trx, viewer, existing.id);
    }
    if (existing) {
      throw new RuleError(
        `Some of these teams are already in ${existing.name}. Seed that bracket again instead.`,
      );
    }
    await assertTeamsApproved(trx, leagueId, teamIds);

    const today = await getSchoolToday(trx, viewer.schoolId);
    const tournament = await insertLeague(trx, {
      ...pick(league, ['schoolId', 'sportId', 'season', 'rosterMin', 'rosterMax', 'gameMinutes']),
      name,
      type: 'tournament',
      parentLeagueId: leagueId,
      regOpens: today,
      regCloses: today,
      maxTeams: teamIds.length,
    });
    await registerTeams(trx, tournament.id, teamIds);
    await publishBracket(trx, viewer, tournament, teamIds);
    return getLeague(trx, viewer, tournament.id);
  });
}
