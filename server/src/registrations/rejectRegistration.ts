import type {Registration} from '@pinnie/contract/registrations';
import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {runWithSchoolLock} from '../schools/scope';
import {listCaptainIds} from '../teams/members';
import {queueTeamNotifications} from '../teams/teamEvents';
import {assertCanDecide, lockRegistration, saveRegistrationStatus} from './registrationStatus';

export function rejectRegistration(
  db: Database,
  viewer: Viewer,
  registrationId: string,
  reason = '',
): Promise<Registration> {
  return runWithSchoolLock(db, viewer, async trx => {
    const context = await lockRegistration(trx, viewer, registrationId);
    const {registration, league, team} = context;
    assertCanDecide(viewer);
    if (registration.status === 'rejected') {
      return registration;
    }
    if (registration.status !== 'pending') {
      throw new RuleError(`${team.name} was already ${registration.status}.`);
    }
    await queueTeamNotifications(trx, team, [
      {
        text: `${team.name} wasn't approved for ${league.name}. ${reason}`.trim(),
        audience: {userIds: listCaptainIds(team)},
        leagueId: league.id,
      },
    ]);
    return saveRegistrationStatus(trx, context, 'rejected', reason || null);
  });
}
