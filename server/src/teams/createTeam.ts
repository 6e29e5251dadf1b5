import type {CreateTeamRequest, Team} from '@pinnie/contract/teams';
import type {Database} from '../db/database';
import type {Viewer} from '../http/viewer';
import {requireLeague, runWithSchoolLock} from '../schools/scope';
import {getTeam} from './queries';

export function createTeam(
  db: Database,
  viewer: Viewer,
  {leagueId, ...fields}: CreateTeamRequest,
): Promise<Team> {
  return runWithSchoolLock(db, viewer, async trx => {
    if (leagueId) {
      await requireLeague(trx, viewer, leagueId);
    }
    const {id: teamId} = await trx
      .insertInto('teams')
      .values({
        ...fields,
        schoolId: viewer.schoolId,
        createdBy: viewer.userId,
        formingLeagueId: leagueId,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('teamMembers')
      .values({teamId, userId: viewer.userId, role: 'captain'})
      .execute();
    await trx.insertInto('channels').values({teamId}).execute();
    return getTeam(trx, viewer, teamId);
  });
}
