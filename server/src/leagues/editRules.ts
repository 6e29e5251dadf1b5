import type {LeagueProgress, LeagueStatus} from '@pinnie/contract/leagues';
import {formatCount} from '@pinnie/contract/wording';
import type {Row} from '../db/database';
import {RuleError} from '../http/errors';

export interface LeagueChange {
  before: Row<'leagues'>;
  after: Row<'leagues'>;
}

type StatusRule = (change: LeagueChange, progress: LeagueProgress) => void;

/** The rule for entering each status. */
const STATUS_RULES: Partial<Record<LeagueStatus, StatusRule>> = {
  draft({after}, progress) {
    const {pendingTeamCount, approvedTeamCount, formingTeamCount, freeAgentCount, gameCount} =
      progress;
    if (pendingTeamCount + approvedTeamCount + formingTeamCount + freeAgentCount + gameCount > 0) {
      throw new RuleError(
        `This ${after.type} can't go back to a draft, because students have already signed up.`,
      );
    }
  },
  registration({after}, {gameCount}) {
    if (after.type === 'tournament' && gameCount > 0) {
      throw new RuleError("Registration can't reopen, because the bracket is already drawn.");
    }
  },
  completed({before, after}, {remainingGameCount}) {
    if (after.type === 'tournament') {
      throw new RuleError('A tournament finishes when its final has a result.');
    }
    if (before.status === 'draft') {
      throw new RuleError("A draft can't be finished. Open registration, or delete it.");
    }
    if (remainingGameCount > 0) {
      throw new RuleError(
        `The season can't finish with ${formatCount(remainingGameCount, 'game')} still to score or cancel.`,
      );
    }
  },
};

/** Throws a `RuleError` if `change` contradicts the league's teams or games. */
export function assertChangeAllowed(change: LeagueChange, progress: LeagueProgress): void {
  const {before, after} = change;
  if (after.type !== before.type && progress.gameCount > 0) {
    throw new RuleError(
      `This ${before.type} already has games, so it can't become a ${after.type}.`,
    );
  }
  if (after.type !== before.type && before.status === 'completed') {
    throw new RuleError(`This ${before.type} is finished, so it can't become a ${after.type}.`);
  }
  if (after.maxTeams < progress.approvedTeamCount) {
    throw new RuleError(
      `${progress.approvedTeamCount} teams are already approved, so the team limit can't be ${after.maxTeams}.`,
    );
  }
  if (after.status === before.status) {
    return;
  }
  if (before.type === 'tournament' && before.status === 'completed') {
    throw new RuleError('This tournament has a champion. Reopen its final to continue it.');
  }
  STATUS_RULES[after.status]?.(change, progress);
}
