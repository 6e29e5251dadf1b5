import type {CreateTeamRequest, Team} from '@pinnie/contract/teams';
import type {Database} from '../db/database';
import type {Viewer} from '../http/viewer';
import {runWithSchoolLock} from '../schools/scope';
import {startForming} from './forming';
import {listMembers} from './members';
import {getTeam} from './queries';
import {publishTeamChange} from './teamEvents';

/** Creates a team with the viewer as its captain. */
export function createTeam(
  db: Database,
  viewer: Viewer,
  {leagueId, ...fields}: CreateTeamRequest,
): Promise<Team> {
  return runWithSchoolLock(db, viewer, async trx => {
    const team = await trx
      .insertInto('teams')
      .values({...fields, schoolId: viewer.schoolId, createdBy: viewer.userId})
      .returningAll()
      .executeTakeFirstOrThrow();
    const teamId = team.id;
    await trx
      .insertInto('teamMembers')
      .values({teamId, userId: viewer.userId, role: 'captain'})
      .execute();
    await trx.insertInto('channels').values({teamId}).execute();
    if (leagueId) {
      const members = await listMembers(trx, teamId);
      await startForming(trx, viewer, {...team, members}, leagueId);
    }
    await publishTeamChange(trx, team);
    return getTeam(trx, viewer, teamId);
  });
}
