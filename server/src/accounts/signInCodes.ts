import {randomInt} from 'node:crypto';
import {LIMITS} from '@pinnie/contract/limits';
import type {Database} from '../db/database';
import {acquireLock, addSecondsToNow, ROW_COUNT} from '../db/expressions';
import {RateLimitError, UnauthorizedError} from '../http/errors';
import {hashSecret} from './secrets';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const MAX_CODES_PER_HOUR = 5;

/** Returns a new code for `email` and deactivates the previous one. */
export function issueSignInCode(db: Database, email: string): Promise<string> {
  return db.transaction().execute(async trx => {
    await acquireLock(trx, `sign-in:${email}`);
    const {recentCount} = await trx
      .selectFrom('signInCodes')
      .select(ROW_COUNT.as('recentCount'))
      .where('email', '=', email)
      .where('createdAt', '>', addSecondsToNow(-3600))
      .executeTakeFirstOrThrow();
    if (recentCount >= MAX_CODES_PER_HOUR) {
      throw new RateLimitError("You've asked for too many codes. Try again in an hour.");
    }
    const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
      LIMITS.signInCodeLength,
      '0',
    );
    await trx
      .updateTable('signInCodes')
      .set({isActive: false})
      .where('email', '=', email)
      .execute();
    await trx
      .insertInto('signInCodes')
      .values({email, codeHash: hashSecret(code)})
      .execute();
    return code;
  });
}

/** Counts the attempt and consumes a matching code in one statement, so neither can be raced. */
export async function redeemSignInCode(db: Database, email: string, code: string): Promise<void> {
  const attempt = await db
    .updateTable('signInCodes')
    .set(eb => ({
      attemptCount: eb('attemptCount', '+', 1),
      isActive: eb('codeHash', '<>', hashSecret(code)).$castTo<boolean>(),
    }))
    .where('email', '=', email)
    .where('isActive', '=', true)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('createdAt', '>', addSecondsToNow(-CODE_LIFETIME_MINUTES * 60))
    .returning('isActive')
    .executeTakeFirstOrThrow(
      () => new UnauthorizedError('That code has expired. Ask for a new one.'),
    );
  if (attempt.isActive) {
    throw new UnauthorizedError("That code isn't right. Check the latest email and try again.");
  }
}
