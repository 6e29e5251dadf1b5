import type {Game} from '@pinnie/contract/games';
import {forfeitSchema, scoreSchema, type ResultRequest} from '@pinnie/contract/results';
import {xor} from 'es-toolkit/array/xor';

/** The status that saving gives the game. */
export type EntryMode = 'live' | 'final' | 'forfeit';

export interface ScoreFormValues {
  homeScore: number | null;
  awayScore: number | null;
  teamIds: string[];
}

export function getEntryMode({status}: Game): EntryMode {
  return status === 'live' || status === 'forfeit' ? status : 'final';
}

/** A forfeit's stored 0–1 was never played, so it leaves the scores blank. */
export function getStoredValues({
  status,
  homeScore,
  awayScore,
  forfeitTeamIds,
}: Game): ScoreFormValues {
  return status === 'forfeit'
    ? {homeScore: null, awayScore: null, teamIds: forfeitTeamIds}
    : {homeScore, awayScore, teamIds: []};
}

export function matchesStoredValues(values: ScoreFormValues, game: Game): boolean {
  const {homeScore, awayScore, teamIds} = getStoredValues(game);
  return (
    values.homeScore === homeScore &&
    values.awayScore === awayScore &&
    xor(values.teamIds, teamIds).length === 0
  );
}

/** Returns null while the values that `mode` needs are incomplete. */
export function buildResultRequest(
  mode: EntryMode,
  {homeScore, awayScore, teamIds}: ScoreFormValues,
): ResultRequest | null {
  if (mode === 'forfeit') {
    const forfeit = {teamIds};
    return forfeitSchema.isValidSync(forfeit) ? {action: 'forfeit', ...forfeit} : null;
  }
  const score = {homeScore, awayScore, final: mode === 'final'};
  return scoreSchema.isValidSync(score) ? {action: 'score', ...score} : null;
}
