import {sql} from 'kysely';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import {RuleError} from '../http/errors';

/**
 * The condition, for a query that includes `team_members` and `leagues`, that a membership counts
 * in the league: it is current or, in a completed league, it was current at completion.
 */
export const IS_ON_LEAGUE_ROSTER = sql<boolean>`case
  when leagues.completed_at is null then team_members.left_at is null
  else team_members.joined_at <= leagues.completed_at
    and (team_members.left_at is null or team_members.left_at > leagues.completed_at)
end`;

export async function assertTeamsApproved(
  db: Database,
  leagueId: string,
  teamIds: string[],
): Promise<void> {
  const approved = await db
    .selectFrom('registrations')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select('teamId')
    .where('deletedAt', 'is', null)
    .where('leagueId', '=', leagueId)
    .where('teamId', '=', matchAny(teamIds))
    .where('status', '=', 'approved')
    .execute();
  if (approved.length < new Set(teamIds).size) {
    throw new RuleError('Only teams that are approved for this league can play in it.');
  }
}
