import {randomInt} from 'node:crypto';
import {LIMITS} from '@pinnie/contract/limits';
import type {Database} from '../db/database';
import {acquireLock, addSecondsToNow, ROW_COUNT} from '../db/expressions';
import {BadRequestError, HttpError, RateLimitError, UnauthorizedError} from '../http/errors';
import {RecipientRejectedError} from '../mailer';
import type {AccountContext} from './accountContext';
import {hashSecret} from './secrets';

const HOUR_SECONDS = 3600;

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

/** Stores `code` as inactive, counts it toward the hourly limit, and returns its id. */
function reserveCode(db: Database, email: string, code: string): Promise<string> {
  return db.transaction().execute(async trx => {
    await acquireLock(trx, `sign-in:${email}`);
    const {recentCount} = await trx
      .selectFrom('signInCodes')
      .select(ROW_COUNT.as('recentCount'))
      .where('email', '=', email)
      .where('createdAt', '>', addSecondsToNow(-HOUR_SECONDS))
      .executeTakeFirstOrThrow();
    if (recentCount >= LIMITS.signInCodesPerHour) {
      throw new RateLimitError("You've asked for too many codes. Try again in an hour.");
    }
    const {id} = await trx
      .insertInto('signInCodes')
      .values({email, codeHash: hashSecret(code), isActive: false})
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

/** Makes `codeId` the only active code of `email`. */
function activateCode(db: Database, email: string, codeId: string): Promise<void> {
  return db.transaction().execute(async trx => {
    await acquireLock(trx, `sign-in:${email}`);
    await trx
      .updateTable('signInCodes')
      .set(eb => ({isActive: eb('id', '=', codeId).$castTo<boolean>()}))
      .where('email', '=', email)
      .execute();
  });
}

/** A failed delivery neither counts toward the hourly limit nor deactivates the previous code. */
export async function sendSignInCode(
  {db, mailer, log}: AccountContext,
  email: string,
): Promise<void> {
  const code = generateCode();
  const codeId = await reserveCode(db, email, code);
  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Pinnie sign-in code`,
      text: `Enter ${code} in Pinnie to sign in. It works once, for ${LIMITS.signInCodeMinutes} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    });
  } catch (error) {
    await db.deleteFrom('signInCodes').where('id', '=', codeId).execute();
    if (error instanceof RecipientRejectedError) {
      throw new BadRequestError("We couldn't deliver a code to that address. Check the spelling.");
    }
    log.error(error, 'Sending a sign-in code failed');
    throw new HttpError(503, "We couldn't send your code just now. Try again in a moment.");
  }
  await activateCode(db, email, codeId);
}

/** Keeps the last hour's codes, which the hourly limit counts. */
export async function deleteExpiredCodes(db: Database): Promise<void> {
  await db
    .deleteFrom('signInCodes')
    .where('createdAt', '<', addSecondsToNow(-HOUR_SECONDS))
    .execute();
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
    .where('attemptCount', '<', LIMITS.signInCodeAttempts)
    .where('createdAt', '>', addSecondsToNow(-LIMITS.signInCodeMinutes * 60))
    .returning('isActive')
    .executeTakeFirstOrThrow(
      () => new UnauthorizedError('That code has expired. Ask for a new one.'),
    );
  if (attempt.isActive) {
    throw new UnauthorizedError("That code isn't right. Check the latest email and try again.");
  }
}
