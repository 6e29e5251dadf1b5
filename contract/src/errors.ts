/** Identifies a 409 that the caller can override by repeating the request with a confirmation. */
export type RefusalCode = 'staleVersion' | 'laterGamesBegun' | 'scheduleClash' | 'gamesRemaining';

export interface ErrorBody {
  message: string;
  code?: RefusalCode;
  /** With `staleVersion`: the stored version that `message` describes. */
  version?: number;
  /** With `staleVersion`: the game's teams at `version`, home first. */
  teamIds?: string[];
}
