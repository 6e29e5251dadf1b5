import type {Registration} from '@pinnie/contract/registrations';
import type {Database} from '../db/database';
import {NotFoundError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {getLeague} from '../leagues/queries';
import {runWithSchoolLock} from '../schools/scope';

export function approveRegistration(
  db: Database,
  viewer: Viewer,
  registrationId: string,
): Promise<Registration> {
  return runWithSchoolLock(db, viewer, async trx => {
    const registration = await trx
      .updateTable('registrations')
      .set({status: 'approved'})
      .where('id', '=', registrationId)
      .returningAll()
      .executeTakeFirstOrThrow(() => new NotFoundError('registration'));
    const league = await getLeague(trx, viewer, registration.leagueId);
    if (league.teamCount > league.maxTeams) {
      throw new RuleError('League full.');
    }
    return registration;
  });
}
