import {isSameName} from '@pinnie/contract/names';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../db/database';
import {RuleError} from '../http/errors';

export type SchoolSummary = Awaited<ReturnType<typeof listSchools>>[number];

export function listSchools(db: Database) {
  return db
    .selectFrom('schools')
    .select(eb => [
      'id',
      'name',
      'timeZone',
      jsonArrayFrom(
        eb
          .selectFrom('schoolDomains')
          .leftJoin('oidcProviders', 'oidcProviders.domain', 'schoolDomains.domain')
          .select(['schoolDomains.domain', 'issuer'])
          .whereRef('schoolId', '=', 'schools.id')
          .orderBy('schoolDomains.domain'),
      ).as('domains'),
      jsonArrayFrom(
        eb
          .selectFrom('users')
          .select('email')
          .whereRef('schoolId', '=', 'schools.id')
          .where(eb => eb.ref('isAdmin'))
          .orderBy('email'),
      ).as('admins'),
    ])
    .orderBy('name')
    .execute();
}

export async function findSchoolByName(db: Database, name: string) {
  const schools = await db.selectFrom('schools').select(['id', 'name']).execute();
  return schools.find(school => isSameName(school.name, name));
}

export async function requireSchoolByName(db: Database, name: string) {
  const school = await findSchoolByName(db, name);
  if (!school) {
    throw new RuleError(`No school is named ${name}. Run list-schools to see the names.`);
  }
  return school;
}
