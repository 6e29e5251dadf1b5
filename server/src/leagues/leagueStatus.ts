import type {LeagueStatus} from '@pinnie/contract/leagues';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {CLOCK_TIMESTAMP} from '../db/expressions';
import {publishChange} from '../realtime/events';

export function publishLeagueChange(
  db: Database,
  {id, schoolId}: Pick<Row<'leagues'>, 'id' | 'schoolId'>,
): Promise<void> {
  return publishChange(db, {schoolId}, [{type: 'LeagueList'}, {type: 'League', id}]);
}

/** Stores `status` and its `completedAt`. `league` must be locked in `trx`. */
export async function setLeagueStatus(
  trx: DatabaseTransaction,
  league: Row<'leagues'>,
  status: LeagueStatus,
): Promise<void> {
  if (league.status === status) {
    return;
  }
  await trx
    .updateTable('leagues')
    .set({status, completedAt: status === 'completed' ? CLOCK_TIMESTAMP : null})
    .where('id', '=', league.id)
    .execute();
  await publishLeagueChange(trx, league);
}
