import {LIMITS} from '@pinnie/contract/limits';
import type {Database} from '../db/database';
import {addSecondsToNow, NOW} from '../db/expressions';
import type {Session} from '../http/viewer';
import {publishEvents} from '../realtime/events';
import {generateToken, hashSecret} from './secrets';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_IDLE_TIMEOUT_MS = LIMITS.sessionIdleDays * DAY_MS;

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({userId, tokenHash: hashSecret(token)})
    .execute();
  return token;
}

export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'schoolId', 'isAdmin', 'lastUsedAt'])
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const {lastUsedAt, ...session} = row;
  const idleMs = Date.now() - Date.parse(lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) {
    return undefined;
  }
  // Renewing at most daily keeps reads free of writes.
  if (idleMs > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: NOW})
      .where('id', '=', session.sessionId)
      .execute();
  }
  return session;
}

export function endSession(db: Database, {sessionId, userId}: Session): Promise<void> {
  return db.transaction().execute(async trx => {
    await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await publishEvents(trx, [{type: 'sessionEnded', userId, sessionId}]);
  });
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', addSecondsToNow(-SESSION_IDLE_TIMEOUT_MS / 1000))
    .execute();
}
