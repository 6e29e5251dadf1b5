import type {EligibleTeam} from '@pinnie/contract/brackets';
import type {Database} from '../db/database';

/** Lists the approved teams that still exist, in the order of their registration. */
export function listEligibleTeams(db: Database, leagueId: string): Promise<EligibleTeam[]> {
  return db
    .selectFrom('registrations')
    .innerJoin('teams', 'teams.id', 'registrations.teamId')
    .leftJoin('divisions', 'divisions.id', 'registrations.divisionId')
    .select(['teamId', 'teams.name as teamName', 'divisionId', 'divisions.name as divisionName'])
    .where('registrations.leagueId', '=', leagueId)
    .where('registrations.status', '=', 'approved')
    .where('teams.deletedAt', 'is', null)
    .orderBy('registrations.createdAt')
    .orderBy('registrations.id')
    .execute();
}
