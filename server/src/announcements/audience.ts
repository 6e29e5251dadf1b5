import type {Database} from '../db/database';

/** Pairs each league with the members of its pending and approved teams, and its free agents. */
export function selectAudience(db: Database) {
  const teamMembers = db
    .selectFrom('registrations')
    .innerJoin('teamMembers', 'teamMembers.teamId', 'registrations.teamId')
    .select(['leagueId', 'userId'])
    .where('status', 'in', ['pending', 'approved'])
    .where('leftAt', 'is', null);
  const freeAgents = db
    .selectFrom('freeAgentPosts')
    .select(['leagueId', 'userId'])
    .where('active', '=', true);
  return db.selectFrom(teamMembers.union(freeAgents).as('audience'));
}

export async function listAudienceIds(db: Database, leagueId: string): Promise<string[]> {
  const rows = await selectAudience(db).select('userId').where('leagueId', '=', leagueId).execute();
  return rows.map(row => row.userId);
}
