import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import type {Row} from '../db/database';
import {getBracketLabel, getRoundName} from './bracketNames';

export interface GameRow extends Row<'games'> {
  leagueName: string;
  homeTeamName: string | null;
  awayTeamName: string | null;
}

/** Null while there is no result, and for a tie or a double forfeit. */
export function getWinnerId(game: Row<'games'>): string | null {
  const margin = (game.homeScore ?? 0) - (game.awayScore ?? 0);
  if (!hasResult(game) || margin === 0) {
    return null;
  }
  return margin > 0 ? game.homeTeamId : game.awayTeamId;
}

function getDisplayNames({
  round,
  bracketSlot,
  bracketRoundCount,
  homeTeamName,
  awayTeamName,
}: GameRow) {
  if (round === null || bracketSlot === null || bracketRoundCount === null) {
    return {
      homeName: homeTeamName ?? '',
      awayName: awayTeamName ?? '',
      roundName: round === null ? null : `Round ${round}`,
      bracketLabel: null,
    };
  }
  const describeSource = (slot: number) =>
    `Winner of ${getBracketLabel(round - 1, slot, bracketRoundCount)}`;
  return {
    homeName: homeTeamName ?? describeSource(bracketSlot * 2),
    awayName: awayTeamName ?? describeSource(bracketSlot * 2 + 1),
    roundName: getRoundName(round, bracketRoundCount),
    bracketLabel: getBracketLabel(round, bracketSlot, bracketRoundCount),
  };
}

/** Converts a row of `selectGames` to the API's model. */
export function presentGame(row: GameRow): Game {
  const {homeName, awayName, roundName, bracketLabel} = getDisplayNames(row);
  const [firstForfeitId = null, secondForfeitId] = row.forfeitTeamIds;
  return {
    id: row.id,
    leagueId: row.leagueId,
    leagueName: row.leagueName,
    homeTeamId: row.homeTeamId,
    awayTeamId: row.awayTeamId,
    homeName,
    awayName,
    startsAt: row.startsAt,
    venue: row.venue,
    status: row.status,
    homeScore: row.homeScore,
    awayScore: row.awayScore,
    forfeitTeamIds: row.forfeitTeamIds,
    forfeitTeamId: secondForfeitId ? null : firstForfeitId,
    winnerTeamId: getWinnerId(row),
    round: row.round,
    roundName,
    bracketSlot: row.bracketSlot,
    bracketLabel,
    nextGameId: row.nextGameId,
    movedAt: row.movedAt,
    changeReason: row.changeReason,
    version: row.version,
    updatedAt: row.updatedAt,
  };
}
