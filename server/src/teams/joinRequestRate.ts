import {LIMITS} from '@pinnie/contract/limits';
import type {JoinRequest} from '@pinnie/contract/teams';
import type {Database} from '../db/database';
import {addSecondsToNow} from '../db/expressions';
import {RateLimitError} from '../http/errors';

const RATE_WINDOW_SECONDS = 60 * 60;

type RequestKey = Pick<JoinRequest, 'teamId' | 'userId' | 'direction'>;

function getRecipientId({direction, userId, teamId}: RequestKey): string {
  return direction === 'invite' ? userId : teamId;
}

/** Accepted requests are not counted, so filling any number of rosters is never rate-limited. */
export async function assertWithinJoinRequestRate(
  db: Database,
  senderId: string,
  request: RequestKey,
): Promise<void> {
  const recentRequests = await db
    .selectFrom('joinRequests')
    .select(['teamId', 'userId', 'direction'])
    .where('senderId', '=', senderId)
    .where('createdAt', '>', addSecondsToNow(-RATE_WINDOW_SECONDS))
    .where('status', '<>', 'accepted')
    .execute();
  const sameRecipientCount = recentRequests.filter(
    recent => getRecipientId(recent) === getRecipientId(request),
  ).length;
  if (
    recentRequests.length >= LIMITS.joinRequestsPerHour ||
    sameRecipientCount >= LIMITS.joinRequestsPerRecipientPerHour
  ) {
    throw new RateLimitError(`That's too many ${request.direction}s. Try again in an hour.`);
  }
}
