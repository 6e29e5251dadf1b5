import type {Schoolmate} from '@pinnie/contract/accounts';
import {RESOURCE_TYPES, type Resource} from '@pinnie/contract/resources';
import type {Database, DatabaseTransaction} from '../db/database';
import {RuleError} from '../http/errors';
import {publishChange} from '../realtime/events';
import {getEmailDomain, listDomains} from './domains';

export const ALL_RESOURCES: Resource[] = RESOURCE_TYPES.map(type => ({type}));

export function listAdmins(db: Database, schoolId: string): Promise<Required<Schoolmate>[]> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl', 'isAdmin', 'email'])
    .where('schoolId', '=', schoolId)
    .where(eb => eb.ref('isAdmin'))
    .orderBy('searchName')
    .orderBy('email')
    .execute();
}

/** A role affects most of what its holder may read, so `userId` refetches every resource. */
export async function publishRoleChange(
  db: Database,
  schoolId: string,
  userId: string,
): Promise<void> {
  const admins = await listAdmins(db, schoolId);
  await publishChange(db, {userIds: [userId]}, ALL_RESOURCES);
  await publishChange(db, {userIds: admins.map(admin => admin.id)}, [{type: 'Admins'}]);
}

/** Creates the account if `email` has none, and returns its id. */
export async function appointAdminByEmail(
  trx: DatabaseTransaction,
  schoolId: string,
  email: string,
): Promise<string> {
  const domains = await listDomains(trx, schoolId);
  if (!domains.includes(getEmailDomain(email))) {
    throw new RuleError(`${email} is not at one of the school's domains: ${domains.join(', ')}.`);
  }
  const {id} = await trx
    .insertInto('users')
    .values({email, schoolId, isAdmin: true})
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet({schoolId, isAdmin: true})
        .where(eb => eb('users.schoolId', 'is', null).or('users.schoolId', '=', schoolId)),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new RuleError(`${email} belongs to another school.`));
  await publishRoleChange(trx, schoolId, id);
  return id;
}
