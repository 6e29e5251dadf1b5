import type {JoinRequest} from '@pinnie/contract/teams';
import type {DatabaseTransaction} from '../db/database';
import {publishChange} from '../realtime/events';
import {listCaptainIds, type TeamWithMembers} from './members';
import type {Candidate} from './rosterRules';
import {queueTeamNotifications, type TeamNotification} from './teamEvents';

function draftNotifications(
  {direction, status}: JoinRequest,
  team: TeamWithMembers,
  {id, displayName}: Candidate,
): TeamNotification[] {
  const addressCandidate = (text: string) => [{text, audience: {userIds: [id]}}];
  const addressCaptains = (text: string) => [
    {text, audience: {userIds: listCaptainIds(team)}, namedUserId: id},
  ];
  const isInvite = direction === 'invite';
  switch (status) {
    case 'pending':
      return isInvite
        ? addressCandidate(`${team.name} invited you to join.`)
        : addressCaptains(`${displayName} asked to join ${team.name}.`);
    case 'accepted':
    case 'declined':
      return isInvite
        ? addressCaptains(`${displayName} ${status} the invite to ${team.name}.`)
        : addressCandidate(`${team.name} ${status} your request to join.`);
    case 'cancelled':
      return [];
  }
}

/** Notifies the party that did not act of the request's `status`, and invalidates both lists. */
export async function publishJoinRequestChange(
  trx: DatabaseTransaction,
  request: JoinRequest,
  team: TeamWithMembers,
  candidate: Candidate,
): Promise<void> {
  await queueTeamNotifications(trx, team, draftNotifications(request, team, candidate));
  const userIds = [candidate.id, ...listCaptainIds(team)];
  await publishChange(trx, {userIds}, [{type: 'JoinRequests'}]);
}
