import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import {DEFAULT_SPORTS} from './defaultSports';

export interface NewSchool {
  name: string;
  domains: string[];
  timeZone: string;
  adminEmail: string;
}

/** Creates a school with the default sports and its first admin. */
export function addSchool(db: Database, {name, domains, timeZone, adminEmail}: NewSchool) {
  return db.transaction().execute(async trx => {
    const {id: schoolId} = await trx
      .insertInto('schools')
      .values({name, timeZone})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new RuleError(`A school named ${name} already exists.`));
    await trx
      .insertInto('schoolDomains')
      .values(domains.map(domain => ({domain, schoolId})))
      .execute();
    await trx
      .insertInto('sports')
      .values(DEFAULT_SPORTS.map(sport => ({...sport, schoolId})))
      .execute();
    const admin = await trx
      .insertInto('users')
      .values({email: adminEmail, schoolId, isAdmin: true})
      .onConflict(conflict =>
        conflict
          .column('email')
          .doUpdateSet({schoolId, isAdmin: true})
          .where('users.schoolId', 'is', null),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => new RuleError(`${adminEmail} belongs to another school.`));
    return {schoolId, adminId: admin.id};
  });
}
