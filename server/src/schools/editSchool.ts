import type {Database, DatabaseTransaction} from '../db/database';
import {RuleError} from '../http/errors';
import {publishChange} from '../realtime/events';
import {listAdmins} from './adminRole';
import {getEmailDomain, listDomains} from './domains';
import {findSchoolByName} from './listSchools';
import {runWithSchoolLock} from './scope';

interface SchoolChanges {
  name?: string;
  timeZone?: string;
  addedDomains: string[];
  removedDomains: string[];
}

async function removeDomain(trx: DatabaseTransaction, schoolId: string, domain: string) {
  await trx
    .deleteFrom('schoolDomains')
    .where('schoolId', '=', schoolId)
    .where('domain', '=', domain)
    .returning('domain')
    .executeTakeFirstOrThrow(() => new RuleError(`${domain} is not one of the school's domains.`));
  const remainingDomains = await listDomains(trx, schoolId);
  const admins = await listAdmins(trx, schoolId);
  if (!admins.some(admin => remainingDomains.includes(getEmailDomain(admin.email)))) {
    throw new RuleError(
      `Without ${domain}, no admin could sign in. Appoint an admin at another domain first.`,
    );
  }
  // Another school may share the domain, and with it the provider.
  await trx
    .deleteFrom('oidcProviders')
    .where('domain', 'not in', eb => eb.selectFrom('schoolDomains').select('schoolDomains.domain'))
    .execute();
}

export function editSchool(
  db: Database,
  schoolId: string,
  {name, timeZone, addedDomains, removedDomains}: SchoolChanges,
): Promise<void> {
  return runWithSchoolLock(db, {schoolId}, async trx => {
    const schoolWithName = name && (await findSchoolByName(trx, name));
    if (schoolWithName && schoolWithName.id !== schoolId) {
      throw new RuleError(`A school named ${name} already exists.`);
    }
    if (name || timeZone) {
      await trx.updateTable('schools').set({name, timeZone}).where('id', '=', schoolId).execute();
    }
    for (const domain of addedDomains) {
      await trx
        .insertInto('schoolDomains')
        .values({domain, schoolId})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    for (const domain of removedDomains) {
      await removeDomain(trx, schoolId, domain);
    }
    await publishChange(trx, {schoolId}, [{type: 'Me'}, {type: 'LeagueList'}, {type: 'League'}]);
  });
}
