export interface BracketPosition {
  /** Counts from 1. */
  round: number;
  /** Counts from 0 at the top of a full round. */
  bracketSlot: number;
}

export interface BracketGame<Team> extends BracketPosition {
  home: Team | null;
  away: Team | null;
}

export function countRounds(teamCount: number): number {
  return Math.ceil(Math.log2(teamCount));
}

/** Lists the seeds from the top line down: for three rounds, 1, 8, 4, 5, 2, 7, 3, 6. */
function listSeedLines(roundCount: number): number[] {
  if (roundCount === 0) {
    return [1];
  }
  return listSeedLines(roundCount - 1).flatMap(seed => [seed, 2 ** roundCount + 1 - seed]);
}

export function getNextPosition({round, bracketSlot}: BracketPosition): BracketPosition {
  return {round: round + 1, bracketSlot: Math.floor(bracketSlot / 2)};
}

/** Lays out the n − 1 games of `teams`, best seed first. A team with a bye starts in round 2. */
export function layOutBracket<Team>(teams: Team[]): BracketGame<Team>[] {
  const roundCount = countRounds(teams.length);
  const games: BracketGame<Team>[] = [];
  let lines: (Team | null)[] = listSeedLines(roundCount).map(seed => teams[seed - 1] ?? null);

  for (let round = 1; round <= roundCount; round++) {
    const nextLines: (Team | null)[] = [];
    for (let bracketSlot = 0; bracketSlot < lines.length / 2; bracketSlot++) {
      const [home = null, away = null] = lines.slice(bracketSlot * 2, bracketSlot * 2 + 2);
      const isBye = round === 1 && away === null;
      if (!isBye) {
        games.push({round, bracketSlot, home, away});
      }
      nextLines.push(isBye ? home : null);
    }
    lines = nextLines;
  }
  return games;
}
