import type {LeagueProgress} from '@pinnie/contract/leagues';
import type {Database} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {NotFoundError} from '../http/errors';
import {isLeagueVisible, type Scope} from '../schools/scope';

export function getLeagueProgress(
  db: Database,
  scope: Scope,
  leagueId: string,
): Promise<LeagueProgress> {
  const count = ROW_COUNT.as('count');
  const registrations = db.selectFrom('registrations').where('leagueId', '=', leagueId);
  const pendingRegistrations = registrations.where('status', '=', 'pending');
  const games = db.selectFrom('games').select(count).where('leagueId', '=', leagueId);
  return db
    .selectFrom('leagues')
    .select([
      pendingRegistrations.select(count).as('pendingTeamCount'),
      registrations.where('status', '=', 'approved').select(count).as('approvedTeamCount'),
      db
        .selectFrom('teams')
        .select(count)
        .where('formingLeagueId', '=', leagueId)
        .where('deletedAt', 'is', null)
        .where('id', 'not in', pendingRegistrations.select('teamId'))
        .as('formingTeamCount'),
      db
        .selectFrom('freeAgentPosts')
        .select(count)
        .where('leagueId', '=', leagueId)
        .where('active', '=', true)
        .as('freeAgentCount'),
      games.as('gameCount'),
      games.where('status', 'in', ['scheduled', 'live']).as('remainingGameCount'),
      games.where('status', '=', 'scheduled').where('startsAt', 'is', null).as('untimedGameCount'),
      games.where('status', '=', 'cancelled').as('cancelledGameCount'),
      db
        .selectFrom('leagues')
        .select(count)
        .where('parentLeagueId', '=', leagueId)
        .as('playoffCount'),
    ])
    .where('leagues.id', '=', leagueId)
    .where(isLeagueVisible(scope))
    .$narrowType<LeagueProgress>()
    .executeTakeFirstOrThrow(() => new NotFoundError('league'));
}
