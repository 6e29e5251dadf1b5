import {formatCount} from '@pinnie/contract/wording';
import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {getLeagueProgress} from './leagueProgress';
import {publishLeagueEdit} from './updateLeague';

/** Also deletes the league's announcements, channel and free-agent posts. Forming teams remain. */
export function deleteLeague(db: Database, viewer: Viewer, leagueId: string): Promise<void> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await lockLeague(trx, viewer, leagueId);
    const progress = await getLeagueProgress(trx, viewer, leagueId);
    const teamCount = progress.pendingTeamCount + progress.approvedTeamCount;
    if (progress.gameCount > 0) {
      throw new RuleError(`${league.name} has games, so it can't be deleted.`);
    }
    if (teamCount > 0) {
      throw new RuleError(
        `${league.name} has ${formatCount(teamCount, 'team')} to reject or withdraw before it can be deleted.`,
      );
    }
    await trx.deleteFrom('leagues').where('id', '=', leagueId).execute();
    await publishLeagueEdit(trx, league);
  });
}
