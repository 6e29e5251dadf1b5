import type {League} from '@pinnie/contract/leagues';
import type {Registration, RegistrationStatus} from '@pinnie/contract/registrations';
import type {DatabaseTransaction} from '../db/database';
import {ForbiddenError, NotFoundError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {getLeague} from '../leagues/queries';
import {lockLeague, requireTeam} from '../schools/scope';
import {listMembers, type TeamWithMembers} from '../teams/members';
import {publishTeamChange} from '../teams/teamEvents';

export interface RegistrationContext {
  registration: Registration;
  league: League;
  /** May be a deleted team, which an admin still has to withdraw. */
  team: TeamWithMembers;
}

/** Loads a registration for a change, and locks its league. `trx` must hold the school lock. */
export async function lockRegistration(
  trx: DatabaseTransaction,
  viewer: Viewer,
  registrationId: string,
): Promise<RegistrationContext> {
  const registration = await trx
    .selectFrom('registrations')
    .innerJoin('leagues', 'leagues.id', 'leagueId')
    .selectAll('registrations')
    .where('registrations.id', '=', registrationId)
    .where('schoolId', '=', viewer.schoolId)
    .executeTakeFirstOrThrow(() => new NotFoundError('registration'));
  const {leagueId, teamId} = registration;
  await lockLeague(trx, viewer, leagueId);
  const league = await getLeague(trx, viewer, leagueId);
  const team = await requireTeam(trx, viewer, teamId);
  return {registration, league, team: {...team, members: await listMembers(trx, teamId)}};
}

export function assertCanDecide({isAdmin}: Viewer): void {
  if (!isAdmin) {
    throw new ForbiddenError('Only a league admin can approve or reject a registration.');
  }
}

export function assertTeamsEditable({name, status}: League): void {
  if (status === 'completed') {
    throw new RuleError(`${name} is finished, so its teams can't change.`);
  }
}

export async function saveRegistrationStatus(
  trx: DatabaseTransaction,
  {registration, team}: RegistrationContext,
  status: RegistrationStatus,
  rejectionReason: string | null = null,
): Promise<Registration> {
  const saved = await trx
    .updateTable('registrations')
    .set({status, rejectionReason})
    .where('id', '=', registration.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishTeamChange(trx, team);
  return saved;
}
