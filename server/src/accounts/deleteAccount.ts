import type {Database, DatabaseTransaction} from '../db/database';
import {RuleError, UnauthorizedError} from '../http/errors';
import type {Session} from '../http/viewer';
import {publishChange, publishEvents} from '../realtime/events';
import {ALL_RESOURCES, listAdmins} from '../schools/adminRole';
import {runWithSchoolLock} from '../schools/scope';
import {leaveAllTeams} from '../teams/leaveTeam';

/** Foreign keys delete or anonymize every row that references the user. */
async function deleteUser(trx: DatabaseTransaction, {userId, schoolId}: Session): Promise<void> {
  const {email} = await trx
    .deleteFrom('users')
    .where('id', '=', userId)
    // A user who joined a school during this request must be deleted under that school's lock.
    .where('schoolId', 'is not distinct from', schoolId)
    .returning('email')
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await trx.deleteFrom('ssoAttempts').where('verifiedEmail', '=', email).execute();
  await publishEvents(trx, [{type: 'sessionEnded', userId}]);
}

export function deleteAccount(db: Database, session: Session): Promise<void> {
  const {userId, schoolId} = session;
  if (!schoolId) {
    return db.transaction().execute(trx => deleteUser(trx, session));
  }
  return runWithSchoolLock(db, {schoolId}, async trx => {
    const admins = await listAdmins(trx, schoolId);
    const isAdmin = admins.some(admin => admin.id === userId);
    if (isAdmin && admins.length === 1) {
      throw new RuleError(
        "You're your school's only admin. Appoint another before you delete your account.",
      );
    }
    await leaveAllTeams(trx, {userId, schoolId, isAdmin});
    await deleteUser(trx, session);
    // The user's name or content can appear in nearly any resource.
    await publishChange(trx, {schoolId}, ALL_RESOURCES);
  });
}
