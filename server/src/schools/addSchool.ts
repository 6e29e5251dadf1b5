import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import {appointAdminByEmail} from './adminRole';
import {DEFAULT_SPORTS} from './defaultSports';
import {findSchoolByName} from './listSchools';

interface NewSchool {
  name: string;
  domains: string[];
  timeZone: string;
  adminEmail: string;
}

/** Creates a school with the default sports and its first admin. */
export function addSchool(db: Database, {name, domains, timeZone, adminEmail}: NewSchool) {
  return db.transaction().execute(async trx => {
    if (await findSchoolByName(trx, name)) {
      throw new RuleError(`A school named ${name} already exists.`);
    }
    const {id: schoolId} = await trx
      .insertInto('schools')
      .values({name, timeZone})
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('schoolDomains')
      .values(domains.map(domain => ({domain, schoolId})))
      .execute();
    await trx
      .insertInto('sports')
      .values(DEFAULT_SPORTS.map(sport => ({...sport, schoolId})))
      .execute();
    return {schoolId, adminId: await appointAdminByEmail(trx, schoolId, adminEmail)};
  });
}
