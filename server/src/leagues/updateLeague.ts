import type {League, UpdateLeagueRequest} from '@pinnie/contract/leagues';
import type {Database} from '../db/database';
import type {Viewer} from '../http/viewer';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {setLeagueStatus} from './leagueStatus';
import {getLeague} from './queries';

export function updateLeague(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  {status}: UpdateLeagueRequest,
): Promise<League> {
  return runWithSchoolLock(db, viewer, async trx => {
    await setLeagueStatus(trx, await lockLeague(trx, viewer, leagueId), status);
    return getLeague(trx, viewer, leagueId);
  });
}
