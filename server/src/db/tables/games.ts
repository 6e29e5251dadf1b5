import type {GameStatus, Outcome} from '@pinnie/contract/outcomes';
import type {GameHistoryEntry} from '@pinnie/contract/results';
import type {Generated} from 'kysely';

export interface GameTables {
  games: {
    id: Generated<string>;
    leagueId: string;
    homeTeamId: string | null;
    awayTeamId: string | null;
    startsAt: string | null;
    venue: string | null;
    status: Generated<GameStatus>;
    homeScore: number | null;
    awayScore: number | null;
    forfeitTeamIds: Generated<string[]>;
    round: number | null;
    bracketSlot: number | null;
    bracketRoundCount: number | null;
    nextGameId: string | null;
    movedAt: string | null;
    changeReason: string | null;
    version: Generated<number>;
    updatedAt: Generated<string>;
  };
  gameHistory: {
    id: Generated<string>;
    gameId: string;
    gameVersion: number;
    actorId: string | null;
    action: GameHistoryEntry['action'];
    fromOutcome: Outcome;
    toOutcome: Outcome;
    createdAt: Generated<string>;
  };
  statLines: {gameId: string; teamId: string; userId: string | null; key: string; value: number};
}
