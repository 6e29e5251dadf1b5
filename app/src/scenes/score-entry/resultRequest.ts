import {forfeitSchema, scoreSchema, type ResultRequest} from '@pinnie/contract/results';

export type EntryMode = 'live' | 'final' | 'forfeit';

export interface ScoreFormValues {
  homeScore: number | null;
  awayScore: number | null;
  teamIds: string[];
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
