import type {Matchup, Outcome} from './outcomes';

export interface Game extends Matchup, Outcome {
  id: string;
  leagueId: string;
  leagueName: string;
  startsAt: string | null;
  venue: string | null;
  /** The team that forfeited, when exactly one did. */
  forfeitTeamId: string | null;
  winnerTeamId: string | null;
  round: number | null;
  /** "Round 6" in a league, "Semifinals" in a tournament. */
  roundName: string | null;
  bracketSlot: number | null;
  /** A bracket game's short name, such as "SF1"; null in a league. */
  bracketLabel: string | null;
  nextGameId: string | null;
  /** When the time or venue was last changed after it had been set. */
  movedAt: string | null;
  /** The reason that an admin gave for the last move or cancellation. */
  changeReason: string | null;
  /** Increases whenever the outcome or the teams change. */
  version: number;
  updatedAt: string;
}
