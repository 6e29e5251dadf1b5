import {
  describeRosterShortage,
  isLeagueFull,
  LEAGUE_FULL_MESSAGE,
} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import type {TeamWithMembers} from '../teams/members';
import {assertWithinRosterMax} from '../teams/rosterRules';
import {assertNameAvailable} from '../teams/teamNames';

/** The rules that both registration and approval check: capacity, roster size and team name. */
export async function assertEligible(
  db: Database,
  team: TeamWithMembers,
  league: League,
): Promise<void> {
  if (isLeagueFull(league)) {
    throw new RuleError(LEAGUE_FULL_MESSAGE);
  }
  if (team.members.length < league.rosterMin) {
    throw new RuleError(describeRosterShortage(team.members.length, league.rosterMin));
  }
  assertWithinRosterMax(team, league);
  await assertNameAvailable(db, team, [league.id]);
}
