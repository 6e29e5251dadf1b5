import {hasResult, listTeamIds} from '@pinnie/contract/outcomes';
import type {RankChange, ResultPreview, ResultRequest} from '@pinnie/contract/results';
import type {GameChange} from '../brackets/advanceWinner';
import type {Database} from '../db/database';
import {getWinnerId, presentGame, type GameRow} from '../games/presentGame';
import type {Viewer} from '../http/viewer';
import {assertCanReopen} from '../leagues/rosterEditRules';
import {addressNotifications} from '../notifications/recipients';
import {requireLeagueOfGame} from '../schools/scope';
import {loadSeason} from '../standings/loadSeason';
import {rankTeams, type CountedGame} from '../standings/rankTeams';
import {loadResultContext} from './loadResultContext';
import {getNewTournamentStatus, listResetGames, planResult} from './planResult';
import {draftResultNotifications} from './resultNotifications';

/** A game with a result has both teams and both scores; the table's constraints guarantee it. */
function isCounted(game: GameRow): game is GameRow & CountedGame {
  return hasResult(game);
}

async function listRankChanges(
  db: Database,
  viewer: Viewer,
  {before, after}: GameChange,
): Promise<RankChange[]> {
  if (before.bracketSlot !== null || (!hasResult(before) && !hasResult(after))) {
    return [];
  }
  const season = await loadSeason(db, viewer, before.leagueId, before.id);
  const rankWithGame = (game: GameRow) =>
    rankTeams(season.teams, [...season.games, ...[game].filter(isCounted)], season);
  const previousRanks = new Map(rankWithGame(before).map(row => [row.teamId, row.rank]));
  return rankWithGame(after)
    .map(({teamId, teamName, rank, pts, aheadBy, aheadOf}) => ({
      teamId,
      teamName,
      rank,
      pts,
      aheadBy,
      aheadOf,
      previousRank: previousRanks.get(teamId) ?? rank,
    }))
    .filter(row => row.rank !== row.previousRank || listTeamIds(after).includes(row.teamId));
}

/** Reports what `recordResult` would do with the same request, and writes nothing. */
export async function previewResult(
  db: Database,
  viewer: Viewer,
  gameId: string,
  request: ResultRequest,
): Promise<ResultPreview> {
  const league = await requireLeagueOfGame(db, viewer, gameId);
  const context = await loadResultContext(db, viewer, league, gameId);
  const changes = planResult(context, request);
  if (getNewTournamentStatus(changes) === 'active') {
    await assertCanReopen(db, league);
  }
  const [requestedChange, nextChange] = changes;
  const game = requestedChange?.after ?? context.game;
  const notifications = await addressNotifications(db, draftResultNotifications(changes));
  return {
    rankChanges: requestedChange ? await listRankChanges(db, viewer, requestedChange) : [],
    nextGame: nextChange ? presentGame(nextChange.after) : null,
    resetGames: listResetGames(changes).map(presentGame),
    winnerTeamId: getWinnerId(game),
    decidesChampion: league.type === 'tournament' && game.nextGameId === null && hasResult(game),
    notifiedCount: new Set(notifications.flatMap(notification => notification.userIds)).size,
    notificationText: notifications[0]?.text ?? null,
  };
}
