import {LIMITS} from '@pinnie/contract/limits';
import {listTeamIds, type Matchup} from '@pinnie/contract/outcomes';
import {formatCount} from '@pinnie/contract/wording';
import {countBy, sumBy} from 'es-toolkit';
import type {Database, Row} from '../db/database';
import {matchAny} from '../db/expressions';
import {RuleError} from '../http/errors';

export function assertScheduleEditable(league: Row<'leagues'>): void {
  if (league.status === 'completed') {
    throw new RuleError(`${league.name} is finished, so its schedule can't be changed.`);
  }
}

export function assertLeagueAcceptsGames(league: Row<'leagues'>): void {
  if (league.type === 'tournament') {
    throw new RuleError("A tournament's games come from seeding its bracket.");
  }
  assertScheduleEditable(league);
}

/** `gameCount` includes the games that are being added. */
export function assertGameCountAllowed(gameCount: number): void {
  if (gameCount > LIMITS.gamesPerLeague) {
    throw new RuleError(
      `A league holds at most ${formatCount(LIMITS.gamesPerLeague, 'game')}, and this would make ${formatCount(gameCount, 'game')}.`,
    );
  }
}

export async function assertNotificationCountAllowed(
  db: Database,
  games: Matchup[],
): Promise<void> {
  const gameCountsByTeam = countBy(games.flatMap(listTeamIds), teamId => teamId);
  const members = await db
    .selectFrom('teamMembers')
    .select('teamId')
    .where('teamId', '=', matchAny(Object.keys(gameCountsByTeam)))
    .where('leftAt', 'is', null)
    .execute();
  const notificationCount = sumBy(members, member => gameCountsByTeam[member.teamId] ?? 0);
  if (notificationCount > LIMITS.notificationsPerPublish) {
    throw new RuleError(
      `This schedule would send more than ${formatCount(LIMITS.notificationsPerPublish, 'notification')} at once. Publish fewer rounds first, then add the rest.`,
    );
  }
}
