import type {AnswerJoinRequest, CreateJoinRequest, JoinRequest} from '@pinnie/contract/teams';
import type {Database} from '../db/database';
import {ForbiddenError, NotFoundError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {requireSchoolmate, runWithSchoolLock} from '../schools/scope';
import {assertCaptain, getTeam} from './queries';

/** With `userId`, a captain invites that user; without it, the viewer asks to join. */
export function createJoinRequest(
  db: Database,
  viewer: Viewer,
  {teamId, userId = viewer.userId}: CreateJoinRequest,
): Promise<JoinRequest> {
  return runWithSchoolLock(db, viewer, async trx => {
    const team = await getTeam(trx, viewer, teamId);
    const direction = userId === viewer.userId ? 'request' : 'invite';
    if (direction === 'invite') {
      assertCaptain(team, viewer);
      await requireSchoolmate(trx, viewer, userId);
    } else if (!team.openToRequests) {
      throw new RuleError(`${team.name} isn't open to requests.`);
    }
    if (team.members.some(member => member.userId === userId)) {
      throw new RuleError(`That player is already on ${team.name}.`);
    }
    return trx
      .insertInto('joinRequests')
      .values({teamId, userId, direction})
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new RuleError('A request is already waiting for an answer.'));
  });
}

export function answerJoinRequest(
  db: Database,
  viewer: Viewer,
  requestId: string,
  {status}: AnswerJoinRequest,
): Promise<JoinRequest> {
  return runWithSchoolLock(db, viewer, async trx => {
    const request = await trx
      .selectFrom('joinRequests')
      .selectAll()
      .where('id', '=', requestId)
      .where('status', '=', 'pending')
      .executeTakeFirstOrThrow(() => new NotFoundError('request'));
    const {teamId, userId} = request;
    const team = await getTeam(trx, viewer, teamId);
    if (request.direction === 'request') {
      assertCaptain(team, viewer);
    } else if (userId !== viewer.userId) {
      throw new ForbiddenError('Only the invited player can answer an invite.');
    }
    await trx.updateTable('joinRequests').set({status}).where('id', '=', requestId).execute();
    if (status === 'accepted') {
      await trx.insertInto('teamMembers').values({teamId, userId, role: 'player'}).execute();
    }
    return {...request, status};
  });
}
