import type {SportIcon} from './sports';
import type {TeamRole} from './teams';

export interface StatFigure {
  total: number;
  /** `total` divided by the games played; 0 when there are none. */
  perGame: number;
}

export interface StatLeader extends StatFigure {
  /** Players with equal values share a rank. */
  rank: number;
  userId: string;
  displayName: string;
  photoUrl: string | null;
  /** The team of the player's latest stat line. */
  teamName: string;
  /** The final games in which the player has a stat line under any key. */
  gamesPlayed: number;
}

/** The top players for one stat key, ranked by each measure. */
export interface Leaderboard extends Record<keyof StatFigure, StatLeader[]> {
  key: string;
}

export interface ScoringSummary {
  gamesPlayed: number;
  scored: StatFigure;
  conceded: StatFigure;
}

export interface TeamStats extends ScoringSummary {
  teamId: string;
  teamName: string;
  /** One per stat key of the sport. Includes the lines of deleted accounts. */
  stats: (StatFigure & {key: string})[];
}

export interface LeagueStats {
  leaderboards: Leaderboard[];
  /** The teams that have played a final game, by name. */
  teams: TeamStats[];
}

export interface TeamScoring extends ScoringSummary {
  /** The team's final games, oldest first. */
  games: {gameId: string; opponentName: string; scored: number; conceded: number}[];
}

/** A player's figures for one team in one league. */
export interface SeasonLine {
  leagueId: string;
  leagueName: string;
  season: string;
  sportIcon: SportIcon;
  teamId: string;
  teamName: string;
  gamesPlayed: number;
  stats: (StatFigure & {key: string})[];
}

export interface Player {
  id: string;
  displayName: string;
  photoUrl: string | null;
  isAdmin: boolean;
  /** Null unless the viewer is this player or an admin. */
  email: string | null;
  teams: {teamId: string; teamName: string; role: TeamRole; jersey: number | null}[];
  /** Latest league first. */
  seasonLines: SeasonLine[];
}
