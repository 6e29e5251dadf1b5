import {hasBegun, listTeamIds} from '@pinnie/contract/outcomes';
import {formatCount} from '@pinnie/contract/wording';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {listLeagueGames} from '../games/queries';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {queueNotifications} from '../notifications/queueNotifications';
import {publishChange} from '../realtime/events';
import {lockLeague, requireLeague, runWithSchoolLock} from '../schools/scope';
import {getLeagueProgress} from './leagueProgress';
import {publishLeagueEdit} from './updateLeague';

async function assertLeagueEmpty(db: Database, viewer: Viewer, league: Row<'leagues'>) {
  const progress = await getLeagueProgress(db, viewer, league.id);
  const teamCount = progress.pendingTeamCount + progress.approvedTeamCount;
  if (progress.gameCount > 0) {
    throw new RuleError(`${league.name} has games, so it can't be deleted.`);
  }
  if (teamCount > 0) {
    throw new RuleError(
      `${league.name} has ${formatCount(teamCount, 'team')} to reject or withdraw before it can be deleted.`,
    );
  }
}

/** Refuses once a game of `playoffs` has begun, and otherwise tells its players. */
async function cancelPlayoffs(
  trx: DatabaseTransaction,
  viewer: Viewer,
  playoffs: Row<'leagues'>,
  parent: Row<'leagues'>,
) {
  const games = await listLeagueGames(trx, viewer, playoffs.id);
  if (games.some(hasBegun)) {
    throw new RuleError(`${playoffs.name} can't be deleted, because a game has begun.`);
  }
  await queueNotifications(trx, [
    {
      kind: 'moved',
      text: `${playoffs.name} is cancelled`,
      topic: parent.name,
      leagueId: parent.id,
      audience: {teamIds: games.flatMap(listTeamIds)},
    },
  ]);
  await publishChange(trx, {schoolId: viewer.schoolId}, [{type: 'LeagueGames', id: parent.id}]);
}

/** Also deletes the league's announcements, channel and free-agent posts. Forming teams remain. */
export function deleteLeague(db: Database, viewer: Viewer, leagueId: string): Promise<void> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await lockLeague(trx, viewer, leagueId);
    if (league.parentLeagueId) {
      const parent = await requireLeague(trx, viewer, league.parentLeagueId);
      await cancelPlayoffs(trx, viewer, league, parent);
    } else {
      await assertLeagueEmpty(trx, viewer, league);
    }
    await trx.deleteFrom('leagues').where('id', '=', leagueId).execute();
    await publishLeagueEdit(trx, league);
  });
}
