import type {TeamMember} from '@pinnie/contract/teams';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {ForbiddenError, NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {requireTeam} from '../schools/scope';

export type TeamWithMembers = Row<'teams'> & {members: TeamMember[]};

/** The columns of a `TeamMember`, for a query that includes `team_members` and `users`. */
export const MEMBER_COLUMNS = [
  'teamMembers.teamId',
  'userId',
  'displayName',
  'photoUrl',
  'role',
  'jersey',
  'joinedAt',
] as const;

/** Lists the current members, longest-serving first. */
export function listMembers(db: Database, teamId: string): Promise<TeamMember[]> {
  return db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(MEMBER_COLUMNS)
    .where('teamId', '=', teamId)
    .where('leftAt', 'is', null)
    .orderBy('joinedAt')
    .execute();
}

export async function requireTeamWithMembers(
  db: Database,
  viewer: Viewer,
  teamId: string,
): Promise<TeamWithMembers> {
  const team = await requireTeam(db, viewer, teamId);
  if (team.deletedAt) {
    throw new NotFoundError('team');
  }
  return {...team, members: await listMembers(db, teamId)};
}

/** Builds an update of the current membership of `userId` in `teamId`. */
export function buildMembershipUpdate(trx: DatabaseTransaction, teamId: string, userId: string) {
  return trx
    .updateTable('teamMembers')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .where('leftAt', 'is', null);
}

export function listMemberIds({members}: TeamWithMembers): string[] {
  return members.map(member => member.userId);
}

export function listCaptainIds({members}: TeamWithMembers): string[] {
  return members.filter(member => member.role === 'captain').map(member => member.userId);
}

export function assertCaptain(team: TeamWithMembers, {userId}: Viewer): void {
  if (!listCaptainIds(team).includes(userId)) {
    throw new ForbiddenError("Only the team's captain can do that.");
  }
}

export function assertCaptainOrAdmin(team: TeamWithMembers, viewer: Viewer): void {
  if (!viewer.isAdmin) {
    assertCaptain(team, viewer);
  }
}
