const LAST_ROUND_NAMES = ['Final', 'Semifinals', 'Quarterfinals'];

export function getRoundName(round: number, roundCount: number): string {
  return LAST_ROUND_NAMES[roundCount - round] ?? `Round of ${2 ** (roundCount - round + 1)}`;
}

/** Returns a game's short name: "Final", "SF2", "QF1" or, in earlier rounds, "R16-3". */
export function getBracketLabel(round: number, slot: number, roundCount: number): string {
  const gameNumber = slot + 1;
  const lastRoundLabels = ['Final', `SF${gameNumber}`, `QF${gameNumber}`];
  return lastRoundLabels[roundCount - round] ?? `R${2 ** (roundCount - round + 1)}-${gameNumber}`;
}
