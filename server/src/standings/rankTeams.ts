import {LIMITS} from '@pinnie/contract/limits';
import type {GameResult, Standing, Tiebreak} from '@pinnie/contract/standings';
import {groupBy, sumBy} from 'es-toolkit';
import {compareNames} from '../utils/compareNames';

export interface PointValues {
  pointsWin: number;
  pointsTie: number;
  pointsLoss: number;
}

export type RankedTeam = Pick<
  Standing,
  'teamId' | 'teamName' | 'divisionId' | 'divisionName' | 'withdrawn'
>;

/** A final or forfeit game. */
export interface CountedGame {
  homeTeamId: string;
  awayTeamId: string;
  homeScore: number;
  awayScore: number;
  forfeitTeamIds: string[];
}

/** One game from the point of view of one of its teams. */
interface TeamGame {
  opponentId: string;
  scored: number;
  conceded: number;
  forfeited: boolean;
  result: GameResult;
}

type TableRow = Omit<Standing, 'movement'>;
type TeamRecord = Omit<TableRow, 'rank' | 'aheadBy' | 'aheadOf'>;

const FORM_LENGTH = 5;

/** In order of precedence. Each comparator is negative when `first` ranks higher. */
const TIEBREAKS: {rule: Tiebreak; compare: (first: TeamRecord, second: TeamRecord) => number}[] = [
  {rule: 'headToHead', compare: (first, second) => second.headToHeadPts - first.headToHeadPts},
  {rule: 'diff', compare: (first, second) => second.diff - first.diff},
  {rule: 'forfeits', compare: (first, second) => first.forfeits - second.forfeits},
  {
    rule: 'name',
    // Names that differ only by accents compare equal; the id keeps their order deterministic.
    compare: (first, second) =>
      compareNames(first.teamName, second.teamName) || first.teamId.localeCompare(second.teamId),
  },
];

function getResult(scored: number, conceded: number): GameResult {
  if (scored === conceded) {
    return 'T';
  }
  return scored > conceded ? 'W' : 'L';
}

/** A team that forfeits takes a 0–1 loss, also when its opponent forfeits too. */
export function getTeamGame(game: CountedGame, teamId: string): TeamGame {
  const isHome = teamId === game.homeTeamId;
  const opponentId = isHome ? game.awayTeamId : game.homeTeamId;
  if (game.forfeitTeamIds.includes(teamId)) {
    return {opponentId, scored: 0, conceded: 1, forfeited: true, result: 'L'};
  }
  const scored = isHome ? game.homeScore : game.awayScore;
  const conceded = isHome ? game.awayScore : game.homeScore;
  return {opponentId, scored, conceded, forfeited: false, result: getResult(scored, conceded)};
}

function capMargin({scored, conceded}: TeamGame): number {
  return Math.max(-LIMITS.countedMargin, Math.min(LIMITS.countedMargin, scored - conceded));
}

function buildRecords(
  teams: RankedTeam[],
  games: CountedGame[],
  points: PointValues,
): TeamRecord[] {
  const gamesByTeam = new Map<string, TeamGame[]>(teams.map(team => [team.teamId, []]));
  for (const game of games) {
    gamesByTeam.get(game.homeTeamId)?.push(getTeamGame(game, game.homeTeamId));
    gamesByTeam.get(game.awayTeamId)?.push(getTeamGame(game, game.awayTeamId));
  }

  const pointsByResult = {W: points.pointsWin, T: points.pointsTie, L: points.pointsLoss};
  const sumPoints = (teamGames: TeamGame[]) =>
    sumBy(teamGames, game => pointsByResult[game.result]);
  const pointsByTeam = new Map(
    [...gamesByTeam].map(([teamId, teamGames]) => [teamId, sumPoints(teamGames)]),
  );

  return teams.map(({teamId, teamName, divisionId, divisionName, withdrawn}) => {
    const teamGames = gamesByTeam.get(teamId) ?? [];
    const countResults = (result: GameResult) =>
      teamGames.filter(game => game.result === result).length;
    const pts = pointsByTeam.get(teamId) ?? 0;
    return {
      teamId,
      teamName,
      divisionId,
      divisionName,
      withdrawn,
      gp: teamGames.length,
      w: countResults('W'),
      l: countResults('L'),
      t: countResults('T'),
      pts,
      pf: sumBy(teamGames, game => game.scored),
      pa: sumBy(teamGames, game => game.conceded),
      diff: sumBy(teamGames, capMargin),
      forfeits: teamGames.filter(game => game.forfeited).length,
      // Taken once over the whole group that is level on points: a pairwise rule is not transitive.
      headToHeadPts: sumPoints(teamGames.filter(game => pointsByTeam.get(game.opponentId) === pts)),
      form: teamGames.slice(-FORM_LENGTH).map(game => game.result),
    };
  });
}

function findTiebreak(first: TeamRecord, second: TeamRecord) {
  return TIEBREAKS.find(({compare}) => compare(first, second) !== 0);
}

function compareRecords(first: TeamRecord, second: TeamRecord): number {
  return second.pts - first.pts || (findTiebreak(first, second)?.compare(first, second) ?? 0);
}

function rankDivision(teams: RankedTeam[], games: CountedGame[], points: PointValues): TableRow[] {
  const records = buildRecords(teams, games, points).sort(compareRecords);
  return records.map((record, index) => {
    const next = records[index + 1];
    const isLevel = next?.pts === record.pts;
    return {
      rank: index + 1,
      aheadBy: isLevel ? (findTiebreak(record, next)?.rule ?? null) : null,
      aheadOf: isLevel ? next.teamName : null,
      ...record,
    };
  });
}

/**
 * Ranks each division separately, and lists the divisions by name. The order of `games` affects
 * only `form`, which expects the oldest first.
 */
export function rankTeams(
  teams: RankedTeam[],
  games: CountedGame[],
  points: PointValues,
): TableRow[] {
  return Object.entries(groupBy(teams, team => `${team.divisionName ?? ''} ${team.divisionId}`))
    .sort(([first], [second]) => compareNames(first, second))
    .flatMap(([, divisionTeams]) => rankDivision(divisionTeams, games, points));
}
