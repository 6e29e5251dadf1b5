import type {Team, TeamMember} from '@pinnie/contract/teams';
import type {Database} from '../db/database';
import {ForbiddenError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {requireTeam} from '../schools/scope';

/** Lists the current members, longest-serving first. */
export function listMembers(db: Database, teamId: string): Promise<TeamMember[]> {
  return db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['teamId', 'userId', 'displayName', 'photoUrl', 'role', 'jersey', 'joinedAt'])
    .where('teamId', '=', teamId)
    .where('leftAt', 'is', null)
    .orderBy('joinedAt')
    .execute();
}

export async function getTeam(db: Database, viewer: Viewer, teamId: string): Promise<Team> {
  const {id, name, openToRequests, createdBy} = await requireTeam(db, viewer, teamId);
  return {id, name, openToRequests, createdBy, members: await listMembers(db, teamId)};
}

export function assertCaptain({members}: Team, {userId}: Viewer): void {
  if (!members.some(member => member.userId === userId && member.role === 'captain')) {
    throw new ForbiddenError("Only the team's captain can do that.");
  }
}
