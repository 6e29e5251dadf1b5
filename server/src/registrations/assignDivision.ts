import type {AssignDivisionRequest, Registration} from '@pinnie/contract/registrations';
import type {Database} from '../db/database';
import {NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {runWithSchoolLock} from '../schools/scope';
import {publishApprovedTeamsChange, publishTeamChange} from '../teams/teamEvents';
import {assertTeamsEditable, lockRegistration} from './registrationStatus';

/** A null `divisionId` takes the team out of its division. */
export function assignDivision(
  db: Database,
  viewer: Viewer,
  id: string,
  {divisionId}: AssignDivisionRequest,
): Promise<Registration> {
  return runWithSchoolLock(db, viewer, async trx => {
    const {registration, league, team} = await lockRegistration(trx, viewer, id);
    assertTeamsEditable(league);
    if (divisionId && !league.divisions.some(division => division.id === divisionId)) {
      throw new NotFoundError('division');
    }
    await trx.updateTable('registrations').set({divisionId}).where('id', '=', id).execute();
    await publishTeamChange(trx, team);
    await publishApprovedTeamsChange(trx, viewer.schoolId, league.id);
    return {...registration, divisionId};
  });
}
