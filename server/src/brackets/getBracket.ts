import type {Bracket} from '@pinnie/contract/brackets';
import type {Database} from '../db/database';
import {getRoundName} from '../games/bracketNames';
import {presentGame} from '../games/presentGame';
import {selectGames} from '../games/queries';
import {requireLeague, type Scope} from '../schools/scope';

export async function getBracket(db: Database, scope: Scope, leagueId: string): Promise<Bracket> {
  const [rows, seeds] = await Promise.all([
    selectGames(db, scope)
      .where('leagueId', '=', leagueId)
      .orderBy('round')
      .orderBy('bracketSlot')
      .execute(),
    db
      .selectFrom('registrations')
      .select('teamId')
      .where('leagueId', '=', leagueId)
      .where('seed', 'is not', null)
      .orderBy('seed')
      .execute(),
    requireLeague(db, scope, leagueId),
  ]);
  const games = rows.map(presentGame);
  const final = games.findLast(game => game.bracketSlot !== null);
  const roundCount = final?.round ?? 0;
  return {
    roundNames: Array.from({length: roundCount}, (_, index) => getRoundName(index + 1, roundCount)),
    seededTeamIds: seeds.map(seed => seed.teamId),
    games: final ? games : [],
    championTeamId: final?.winnerTeamId ?? null,
  };
}
