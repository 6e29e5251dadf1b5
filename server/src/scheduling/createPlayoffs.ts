import type {CreatePlayoffsRequest} from '@pinnie/contract/brackets';
import type {League} from '@pinnie/contract/leagues';
import {isEqual, pick} from 'es-toolkit';
import {publishBracket} from '../brackets/seedBracket';
import type {Database, DatabaseTransaction} from '../db/database';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {findSharedPlayer, selectApprovedMemberships} from '../leagues/approvedMemberships';
import {insertLeague} from '../leagues/createLeague';
import {assertTeamsApproved} from '../leagues/leagueRoster';
import {getLeague} from '../leagues/queries';
import {publishChange} from '../realtime/events';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {getSchoolToday} from '../schools/timeZone';
import {assertLeagueHasStandings, listPlayoffSeedings} from './playoffField';

async function registerTeams(trx: DatabaseTransaction, leagueId: string, teamIds: string[]) {
  await trx
    .insertInto('registrations')
    .values(teamIds.map(teamId => ({leagueId, teamId, status: 'approved'})))
    .execute();
  const sharedPlayer = await findSharedPlayer(trx, leagueId);
  if (sharedPlayer) {
    throw new RuleError(
      `${sharedPlayer.displayName} is on more than one of these teams, and can play for only one.`,
    );
  }
  const members = await selectApprovedMemberships(trx).where('leagueId', '=', leagueId).execute();
  await publishChange(trx, {userIds: members.map(member => member.userId)}, [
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
    await publishChange(trx, {schoolId: viewer.schoolId}, [{type: 'LeagueGames', id: leagueId}]);
    return getLeague(trx, viewer, tournament.id);
  });
}
