import type {School} from '@pinnie/contract/accounts';
import type {Database} from '../db/database';
import {ForbiddenError} from '../http/errors';
import {getEmailDomain} from '../schools/domains';

/** Lists the schools whose email domains include the domain of `email`. */
export function listEligibleSchools(db: Database, email: string): Promise<School[]> {
  return db
    .selectFrom('schools')
    .innerJoin('schoolDomains', 'schoolDomains.schoolId', 'schools.id')
    .select(['id', 'name'])
    .where('domain', '=', getEmailDomain(email))
    .orderBy('name')
    .execute();
}

export async function assertSchoolExists(db: Database, email: string): Promise<void> {
  const schools = await listEligibleSchools(db, email);
  if (schools.length === 0) {
    throw new ForbiddenError("Your school isn't set up yet.");
  }
}
