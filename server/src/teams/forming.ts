import {isCompetingEntry} from '@pinnie/contract/leagueEntries';
import type {DatabaseTransaction} from '../db/database';
import {deactivateFreeAgentPosts} from '../free-agents/freeAgentPosts';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {getLeague} from '../leagues/queries';
import {publishChange} from '../realtime/events';
import {findEntry} from './leagueEntries';
import {listMemberIds, type TeamWithMembers} from './members';
import {assertWithinRosterMax} from './rosterRules';
import {assertNameAvailable} from './teamNames';

export async function stopForming(trx: DatabaseTransaction, team: TeamWithMembers): Promise<void> {
  const {id, schoolId, formingLeagueId} = team;
  if (formingLeagueId) {
    await trx.updateTable('teams').set({formingLeagueId: null}).where('id', '=', id).execute();
    await publishChange(trx, {schoolId}, [{type: 'Registrations', id: formingLeagueId}]);
  }
}

/** Lists `team` in the league before it can register. A team forms for one league at a time. */
export async function startForming(
  trx: DatabaseTransaction,
  viewer: Viewer,
  team: TeamWithMembers,
  leagueId: string,
): Promise<void> {
  const league = await getLeague(trx, viewer, leagueId);
  if (league.status === 'draft' || league.registrationWindow === 'closed') {
    throw new RuleError(`Registration for ${league.name} is closed.`);
  }
  const entry = await findEntry(trx, team.id, leagueId);
  if (entry && isCompetingEntry(entry)) {
    throw new RuleError(`${team.name} is already in ${league.name}.`);
  }
  assertWithinRosterMax(team, league);
  await assertNameAvailable(trx, team, [leagueId]);

  await stopForming(trx, team);
  await trx
    .updateTable('teams')
    .set({formingLeagueId: leagueId})
    .where('id', '=', team.id)
    .execute();
  await deactivateFreeAgentPosts(trx, team.schoolId, {
    userIds: listMemberIds(team),
    leagueIds: [leagueId],
  });
}
