import type {TeamScoring} from '@pinnie/contract/stats';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {requireLeague, requireTeam, type Scope} from '../schools/scope';
import {getTeamGame} from '../standings/rankTeams';
import {selectFinalGames} from './queries';
import {summarizeScoring} from './statFigures';

export async function getTeamScoring(
  db: Database,
  scope: Scope,
  leagueId: string,
  teamId: string,
): Promise<TeamScoring> {
  await requireLeague(db, scope, leagueId);
  await requireTeam(db, scope, teamId);

  const opponentId = sql<string>`coalesce(nullif(home_team_id, ${teamId}), away_team_id)`;
  const rows = await selectFinalGames(db, leagueId)
    .innerJoin('teams', join => join.on('teams.id', '=', opponentId))
    .select(['games.id as gameId', 'teams.name as opponentName'])
    .where(eb => eb.or({homeTeamId: teamId, awayTeamId: teamId}))
    .orderBy(sql`least(starts_at, updated_at)`)
    .orderBy('games.id')
    .execute();

  const games = rows.map(({gameId, opponentName, ...game}) => {
    const {scored, conceded} = getTeamGame(game, teamId);
    return {gameId, opponentName, scored, conceded};
  });
  return {...summarizeScoring(games), games};
}
