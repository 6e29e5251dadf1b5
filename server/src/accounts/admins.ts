import type {Schoolmate} from '@pinnie/contract/accounts';
import type {Database} from '../db/database';
import {ForbiddenError, NotFoundError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {listAdmins, publishRoleChange} from '../schools/adminRole';
import {runWithSchoolLock} from '../schools/scope';

/** The viewer is checked again under the lock and is never the target, so one admin always remains. */
export function setAdminRole(
  db: Database,
  viewer: Viewer,
  userId: string,
  {isAdmin}: {isAdmin: boolean},
): Promise<Schoolmate> {
  return runWithSchoolLock(db, viewer, async trx => {
    const admins = await listAdmins(trx, viewer.schoolId);
    if (!admins.some(admin => admin.id === viewer.userId)) {
      throw new ForbiddenError("You're no longer an admin.");
    }
    if (userId === viewer.userId) {
      throw new RuleError("You can't change your own admin role. Another admin has to do it.");
    }
    const user = await trx
      .updateTable('users')
      .set({isAdmin})
      .where('id', '=', userId)
      .where('schoolId', '=', viewer.schoolId)
      .returning(['id', 'displayName', 'photoUrl', 'isAdmin', 'email'])
      .executeTakeFirstOrThrow(() => new NotFoundError('person'));
    await publishRoleChange(trx, viewer.schoolId, userId);
    return user;
  });
}
