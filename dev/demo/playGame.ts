import type {Game} from '@pinnie/contract/games';
import {updateBoxScore} from '@pinnie/server/src/results/boxScore';
import {recordResult} from '@pinnie/server/src/results/recordResult';
import {countBy, range} from 'es-toolkit';
import {findTeam, type DemoCampus, type DemoTeam} from './demoCampus';

/** Maps a team's score to its total for each stat key. */
export type StatTotals = (score: number) => Record<string, number>;

// The roster index that is credited with each successive event. The first players get the most.
const CREDIT_ORDER = [0, 2, 0, 1, 3, 0, 2, 4, 1];
const GOALKEEPER_INDEX = 4;

function distributeStats(team: DemoTeam, totals: Record<string, number>, offset: number) {
  return Object.entries(totals).flatMap(([key, total], keyIndex) => {
    const counts = countBy(range(total), event =>
      key === 'saves'
        ? GOALKEEPER_INDEX
        : (CREDIT_ORDER[(event + offset + keyIndex * 3) % CREDIT_ORDER.length] ?? 0),
    );
    return team.members
      .slice(0, 5)
      .map(({userId}, index) => ({teamId: team.id, userId, key, value: counts[index] ?? 0}));
  });
}

/** Saves a final score and a box score that adds up to it. */
export async function playGame(
  {db, admin}: DemoCampus,
  game: Game,
  [homeScore, awayScore]: [number, number],
  teams: DemoTeam[],
  getTotals: StatTotals,
): Promise<void> {
  await recordResult(db, admin, game.id, {action: 'score', homeScore, awayScore});
  const offset = (game.round ?? 0) * 2;
  const lines = [
    ...distributeStats(findTeam(teams, game.homeName), getTotals(homeScore), offset),
    ...distributeStats(findTeam(teams, game.awayName), getTotals(awayScore), offset),
  ];
  await updateBoxScore(db, admin, game.id, {lines});
}
