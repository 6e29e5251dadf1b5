import {isCompetingEntry, isListedEntry} from '@pinnie/contract/leagueEntries';
import type {Team, UpdateTeamRequest} from '@pinnie/contract/teams';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {publishScheduleChange} from '../games/gameEvents';
import type {Viewer} from '../http/viewer';
import {runWithSchoolLock} from '../schools/scope';
import {startForming, stopForming} from './forming';
import {listEntries} from './leagueEntries';
import {assertCaptainOrAdmin, requireTeamWithMembers} from './members';
import {getTeam} from './queries';
import {publishTeamChange} from './teamEvents';
import {assertNameAvailable} from './teamNames';

async function renameTeam(trx: DatabaseTransaction, {id, schoolId}: Row<'teams'>, name: string) {
  const entries = await listEntries(trx, {teamIds: [id]});
  const listedLeagueIds = entries.filter(isListedEntry).map(entry => entry.leagueId);
  await assertNameAvailable(trx, {id, name}, listedLeagueIds);
  await trx.updateTable('teams').set({name}).where('id', '=', id).execute();
  for (const {leagueId} of entries.filter(isCompetingEntry)) {
    await publishScheduleChange(trx, schoolId, leagueId);
  }
}

export function updateTeam(
  db: Database,
  viewer: Viewer,
  teamId: string,
  request: UpdateTeamRequest,
): Promise<Team> {
  return runWithSchoolLock(db, viewer, async trx => {
    const team = await requireTeamWithMembers(trx, viewer, teamId);
    assertCaptainOrAdmin(team, viewer);
    const {name = team.name, openToRequests = team.openToRequests, leagueId} = request;

    if (leagueId === null) {
      await stopForming(trx, team);
    } else if (leagueId) {
      await startForming(trx, viewer, {...team, name}, leagueId);
    }
    if (name !== team.name) {
      await renameTeam(trx, team, name);
    }
    await trx.updateTable('teams').set({openToRequests}).where('id', '=', teamId).execute();
    await publishTeamChange(trx, team);
    return getTeam(trx, viewer, teamId);
  });
}
