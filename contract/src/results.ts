import {object, type InferType} from 'yup';
import {defineBoolean, defineIdList, defineInteger} from './fields';
import type {Game} from './games';
import {LIMITS} from './limits';
import type {Outcome} from './outcomes';
import type {Standing} from './standings';

export interface GameHistoryEntry {
  id: string;
  /** `reset`: cleared because an earlier bracket game changed. */
  action: 'entered' | 'corrected' | 'reopened' | 'reset';
  /** Null once the admin's account is deleted. */
  actorName: string | null;
  from: Outcome;
  to: Outcome;
  createdAt: string;
}

export interface RankChange extends Pick<
  Standing,
  'teamId' | 'teamName' | 'rank' | 'pts' | 'aheadBy' | 'aheadOf'
> {
  previousRank: number;
}

/** What saving a result would do. */
export interface ResultPreview {
  /** The two teams of the game and every other team whose rank changes, in their new order. */
  rankChanges: RankChange[];
  /** The next bracket game as it would become, when its teams change. */
  nextGame: Game | null;
  /** The later bracket games that would lose their score, as they are now. */
  resetGames: Game[];
  winnerTeamId: string | null;
  decidesChampion: boolean;
  notifiedCount: number;
  notificationText: string | null;
}

export const TOURNAMENT_TIE_MESSAGE =
  "A tournament game can't end in a tie. Enter the score after overtime or the shootout.";

const MAX_VERSION = 2 ** 31 - 1;

const confirmationSchema = object({
  version: defineInteger('Version', 0, MAX_VERSION),
  resetLaterGames: defineBoolean('resetLaterGames'),
});
export type ResultConfirmation = InferType<typeof confirmationSchema>;

export const scoreSchema = confirmationSchema.shape({
  homeScore: defineInteger('Home score', 0, LIMITS.score).required('Enter the home score.'),
  awayScore: defineInteger('Away score', 0, LIMITS.score).required('Enter the away score.'),
  final: defineBoolean('final'),
});

export const forfeitSchema = confirmationSchema.shape({
  teamIds: defineIdList('Team')
    .min(1, 'Choose who forfeited.')
    .max(2, 'A game has only two teams.')
    .required('Choose who forfeited.'),
});

export const reopenSchema = confirmationSchema;

/** A request to `POST /games/:id/<action>`. */
export type ResultRequest =
  | ({action: 'score'} & InferType<typeof scoreSchema>)
  | ({action: 'forfeit'} & InferType<typeof forfeitSchema>)
  | ({action: 'reopen'} & InferType<typeof reopenSchema>);
