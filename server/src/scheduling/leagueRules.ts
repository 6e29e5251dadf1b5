import {LIMITS} from '@pinnie/contract/limits';
import {formatCount} from '@pinnie/contract/wording';
import type {Row} from '../db/database';
import {RuleError} from '../http/errors';

export function assertLeagueUnfinished(league: Row<'leagues'>): void {
  if (league.status === 'completed') {
    throw new RuleError(`${league.name} is finished, so its schedule can't be changed.`);
  }
}

export function assertLeagueAcceptsGames(league: Row<'leagues'>): void {
  if (league.type === 'tournament') {
    throw new RuleError("A tournament's games come from seeding its bracket.");
  }
  assertLeagueUnfinished(league);
}

/** `gameCount` includes the games that are being added. */
export function assertGameCountAllowed(gameCount: number): void {
  if (gameCount > LIMITS.gamesPerLeague) {
    throw new RuleError(
      `A league holds at most ${formatCount(LIMITS.gamesPerLeague, 'game')}, and this would make ${formatCount(gameCount, 'game')}.`,
    );
  }
}
