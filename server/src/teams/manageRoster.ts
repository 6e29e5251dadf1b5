import {randomUUID} from 'node:crypto';
import type {TeamMember, UpdateMemberRequest} from '@pinnie/contract/teams';
import type {Database} from '../db/database';
import {NotFoundError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {runWithSchoolLock} from '../schools/scope';
import {endMembership, promoteToCaptain} from './leaveTeam';
import {
  assertCaptainOrAdmin,
  buildMembershipUpdate,
  listCaptainIds,
  requireTeamWithMembers,
  type TeamWithMembers,
} from './members';
import {publishTeamChange, queueTeamNotifications} from './teamEvents';

interface MemberKey {
  teamId: string;
  userId: string;
}

function requireMember({members}: TeamWithMembers, userId: string): TeamMember {
  const member = members.find(candidate => candidate.userId === userId);
  if (!member) {
    throw new NotFoundError('player');
  }
  return member;
}

function assertMemberValid(team: TeamWithMembers, {userId, role, jersey}: TeamMember): void {
  if (role === 'player' && listCaptainIds(team).every(captainId => captainId === userId)) {
    throw new RuleError('A team needs a captain. Make someone else a captain first.');
  }
  const jerseyOwner = team.members.find(
    other => other.userId !== userId && other.jersey === jersey,
  );
  if (jersey !== null && jerseyOwner) {
    throw new RuleError(`${jerseyOwner.displayName} already wears #${jersey}.`);
  }
}

/** Members set their own `jersey`; any other change needs a captain or an admin. */
export function updateMember(
  db: Database,
  viewer: Viewer,
  {teamId, userId}: MemberKey,
  request: UpdateMemberRequest,
): Promise<TeamMember> {
  return runWithSchoolLock(db, viewer, async trx => {
    const team = await requireTeamWithMembers(trx, viewer, teamId);
    const member = requireMember(team, userId);
    const {role = member.role, jersey = member.jersey} = request;
    if (userId !== viewer.userId || role !== member.role) {
      assertCaptainOrAdmin(team, viewer);
    }
    const updatedMember = {...member, role, jersey};
    assertMemberValid(team, updatedMember);

    if (role === 'captain' && member.role === 'player') {
      await promoteToCaptain(trx, team, userId);
    }
    await buildMembershipUpdate(trx, teamId, userId).set({role, jersey}).execute();
    await publishTeamChange(trx, team);
    return updatedMember;
  });
}

/** Members remove themselves; removing anyone else needs a captain or an admin. */
export function removeMember(
  db: Database,
  viewer: Viewer,
  {teamId, userId}: MemberKey,
): Promise<void> {
  return runWithSchoolLock(db, viewer, async trx => {
    const team = await requireTeamWithMembers(trx, viewer, teamId);
    requireMember(team, userId);
    if (userId !== viewer.userId) {
      assertCaptainOrAdmin(team, viewer);
      // The removed member knows the team's link.
      await trx
        .updateTable('teams')
        .set({joinCode: randomUUID()})
        .where('id', '=', teamId)
        .execute();
      await queueTeamNotifications(trx, team, [
        {text: `You were removed from ${team.name}.`, audience: {userIds: [userId]}},
      ]);
    }
    await endMembership(trx, team, userId);
  });
}
