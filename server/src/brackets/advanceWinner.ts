import {hasBegun, listTeamIds} from '@pinnie/contract/outcomes';
import {createForfeitOutcome, NO_RESULT} from '../games/outcomes';
import {getWinnerId, type GameRow} from '../games/presentGame';

export interface GameChange {
  before: GameRow;
  after: GameRow;
}

export interface BracketState {
  gamesById: ReadonlyMap<string, GameRow>;
  withdrawnTeamIds: ReadonlySet<string>;
}

/** Puts the winner of `source`, or nobody, into `next`. A score never outlives a change of team. */
function placeWinner(source: GameRow, next: GameRow): GameRow {
  const winnerId = getWinnerId(source);
  const winnerName =
    winnerId && (winnerId === source.homeTeamId ? source.homeTeamName : source.awayTeamName);
  const feedsHomeSide = (source.bracketSlot ?? 0) % 2 === 0;
  return {
    ...next,
    ...(hasBegun(next) && NO_RESULT),
    ...(feedsHomeSide
      ? {homeTeamId: winnerId, homeTeamName: winnerName}
      : {awayTeamId: winnerId, awayTeamName: winnerName}),
  };
}

/** If both teams have withdrawn, the home team advances and forfeits its next game in turn. */
function forfeitIfWithdrawn(game: GameRow, withdrawnTeamIds: ReadonlySet<string>): GameRow {
  const teamIds = listTeamIds(game);
  const withdrawnId = teamIds.findLast(teamId => withdrawnTeamIds.has(teamId));
  return withdrawnId && teamIds.length === 2 && game.status === 'scheduled'
    ? {...game, ...createForfeitOutcome(game, [withdrawnId])}
    : game;
}

/** Returns the changes that `change` causes in later rounds, earliest round first. */
export function advanceWinner({before, after}: GameChange, bracket: BracketState): GameChange[] {
  const next = after.nextGameId && bracket.gamesById.get(after.nextGameId);
  if (!next || getWinnerId(before) === getWinnerId(after)) {
    return [];
  }
  const nextChange = {
    before: next,
    after: forfeitIfWithdrawn(placeWinner(after, next), bracket.withdrawnTeamIds),
  };
  return [nextChange, ...advanceWinner(nextChange, bracket)];
}
