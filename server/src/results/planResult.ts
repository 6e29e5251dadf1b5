import {hasBegun, hasResult, listTeamIds, type Outcome} from '@pinnie/contract/outcomes';
import {TOURNAMENT_TIE_MESSAGE, type ResultRequest} from '@pinnie/contract/results';
import {isEqual} from 'es-toolkit';
import {advanceWinner, type BracketState, type GameChange} from '../brackets/advanceWinner';
import {createForfeitOutcome, NO_RESULT, pickOutcome} from '../games/outcomes';
import {getWinnerId, type GameRow} from '../games/presentGame';
import {RuleError} from '../http/errors';

export interface ResultContext extends BracketState {
  game: GameRow;
}

function getRequestedOutcome(game: GameRow, request: ResultRequest): Outcome {
  switch (request.action) {
    case 'score': {
      const {homeScore, awayScore, final = true} = request;
      return {status: final ? 'final' : 'live', homeScore, awayScore, forfeitTeamIds: []};
    }
    case 'forfeit':
      if (!request.teamIds.every(teamId => listTeamIds(game).includes(teamId))) {
        throw new RuleError('Only a team that plays in this game can forfeit it.');
      }
      return createForfeitOutcome(game, request.teamIds);
    case 'reopen':
      return NO_RESULT;
  }
}

function assertOutcomeAllowed({before, after}: GameChange): void {
  if (before.status === 'cancelled') {
    throw new RuleError('This game is cancelled. Schedule it again before you enter a result.');
  }
  if (hasBegun(after) && listTeamIds(after).length < 2) {
    throw new RuleError("This game's teams aren't both known yet. Score the earlier round first.");
  }
  const lacksWinner = after.bracketSlot !== null && getWinnerId(after) === null;
  if (lacksWinner && after.status === 'final') {
    throw new RuleError(TOURNAMENT_TIE_MESSAGE);
  }
  if (lacksWinner && after.status === 'forfeit') {
    throw new RuleError("Both teams can't forfeit a tournament game, because one has to go on.");
  }
}

/**
 * Lists every game that `request` would change: the requested game, then later bracket games.
 * The list is empty when the outcome is already stored. Saving and previewing both start here.
 */
export function planResult(context: ResultContext, request: ResultRequest): GameChange[] {
  const {game} = context;
  const outcome = getRequestedOutcome(game, request);
  if (isEqual(outcome, pickOutcome(game))) {
    return [];
  }
  const change = {before: game, after: {...game, ...outcome}};
  assertOutcomeAllowed(change);
  return [change, ...advanceWinner(change, context)];
}

/** Lists the later games, as they are now, whose score `changes` would clear. */
export function listResetGames(changes: GameChange[]): GameRow[] {
  return changes
    .slice(1)
    .map(change => change.before)
    .filter(hasBegun);
}

/** The final's result completes a tournament, and losing that result makes it active again. */
export function getNewTournamentStatus(changes: GameChange[]): 'active' | 'completed' | null {
  const final = changes.find(({after}) => after.bracketSlot !== null && after.nextGameId === null);
  if (!final || hasResult(final.before) === hasResult(final.after)) {
    return null;
  }
  return hasResult(final.after) ? 'completed' : 'active';
}
