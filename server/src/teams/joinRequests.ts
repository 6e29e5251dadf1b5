import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {AnswerJoinRequest, CreateJoinRequest, JoinRequest} from '@pinnie/contract/teams';
import type {Database, DatabaseTransaction} from '../db/database';
import {deactivateFreeAgentPosts} from '../free-agents/freeAgentPosts';
import {ForbiddenError, NotFoundError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {requireSchoolmate, runWithSchoolLock} from '../schools/scope';
import {publishJoinRequestChange} from './joinRequestEvents';
import {IS_PENDING_REQUEST, JOIN_REQUEST_COLUMNS, selectJoinRequests} from './joinRequestQueries';
import {assertWithinJoinRequestRate} from './joinRequestRate';
import {listEntries} from './leagueEntries';
import {assertCaptain, requireTeamWithMembers, type TeamWithMembers} from './members';
import {assertCanJoin, type Candidate} from './rosterRules';
import {publishTeamChange} from './teamEvents';

async function addMember(trx: DatabaseTransaction, team: TeamWithMembers, userId: string) {
  await trx.insertInto('teamMembers').values({teamId: team.id, userId, role: 'player'}).execute();
  const entries = await listEntries(trx, {teamIds: [team.id]});
  await deactivateFreeAgentPosts(trx, team.schoolId, {
    userIds: [userId],
    leagueIds: entries.filter(isActiveEntry).map(entry => entry.leagueId),
  });
  await publishTeamChange(trx, team);
}

/** Stores the `status` of `request`. For `accepted`, the caller has run `assertCanJoin`. */
async function saveAnswer(
  trx: DatabaseTransaction,
  request: JoinRequest,
  team: TeamWithMembers,
  candidate: Candidate,
): Promise<JoinRequest> {
  const {id, status} = request;
  await trx.updateTable('joinRequests').set({status}).where('id', '=', id).execute();
  if (status === 'accepted') {
    await addMember(trx, team, candidate.id);
  }
  await publishJoinRequestChange(trx, request, team, candidate);
  return request;
}

/**
 * With `userId`, a captain invites that user; without it, the viewer asks to join. If a request in
 * the opposite direction is pending, both parties agree, and that request is accepted instead.
 */
export function createJoinRequest(
  db: Database,
  viewer: Viewer,
  {teamId, userId = viewer.userId, joinCode}: CreateJoinRequest,
): Promise<JoinRequest> {
  return runWithSchoolLock(db, viewer, async trx => {
    const team = await requireTeamWithMembers(trx, viewer, teamId);
    const direction = userId === viewer.userId ? 'request' : 'invite';
    if (direction === 'invite') {
      assertCaptain(team, viewer);
    }
    const candidate = await requireSchoolmate(trx, viewer, userId);
    await assertCanJoin(trx, viewer, team, candidate);

    const pending = await selectJoinRequests(trx, viewer)
      .where('teamId', '=', teamId)
      .where('userId', '=', userId)
      .where(IS_PENDING_REQUEST)
      .executeTakeFirst();
    if (pending?.direction === direction) {
      throw new RuleError(`That ${direction} is already waiting for an answer.`);
    }
    if (pending) {
      return saveAnswer(trx, {...pending, status: 'accepted'}, team, candidate);
    }
    if (direction === 'request' && !team.openToRequests && joinCode !== team.joinCode) {
      throw new RuleError(`${team.name} isn't open to requests. Ask its captain for an invite.`);
    }
    await assertWithinJoinRequestRate(trx, viewer.userId, {teamId, userId, direction});

    const request = await trx
      .insertInto('joinRequests')
      .values({teamId, userId, direction, senderId: viewer.userId})
      .returning(JOIN_REQUEST_COLUMNS)
      .executeTakeFirstOrThrow();
    await publishJoinRequestChange(trx, request, team, candidate);
    return request;
  });
}

/** The sending party can cancel; the receiving party can accept or decline. */
function assertCanAnswer(viewer: Viewer, team: TeamWithMembers, answered: JoinRequest): void {
  const {direction, status, userId} = answered;
  const isCandidateAction = direction === (status === 'cancelled' ? 'request' : 'invite');
  if (!isCandidateAction) {
    assertCaptain(team, viewer);
  } else if (userId !== viewer.userId) {
    throw new ForbiddenError(`That ${direction} belongs to another player.`);
  }
}

/** Repeating the stored `status` changes nothing, so a retry is safe. */
export function answerJoinRequest(
  db: Database,
  viewer: Viewer,
  requestId: string,
  {status}: AnswerJoinRequest,
): Promise<JoinRequest> {
  return runWithSchoolLock(db, viewer, async trx => {
    const stored = await selectJoinRequests(trx, viewer)
      .where('joinRequests.id', '=', requestId)
      .executeTakeFirstOrThrow(() => new NotFoundError('request'));
    const team = await requireTeamWithMembers(trx, viewer, stored.teamId);
    const answered = {...stored, status};
    assertCanAnswer(viewer, team, answered);
    if (stored.status === status) {
      return stored;
    }
    if (stored.status !== 'pending') {
      throw new RuleError(`That ${stored.direction} was already ${stored.status}.`);
    }
    const candidate = await requireSchoolmate(trx, viewer, stored.userId);
    if (status === 'accepted') {
      await assertCanJoin(trx, viewer, team, candidate);
    }
    return saveAnswer(trx, answered, team, candidate);
  });
}
