import type {Standing} from '@pinnie/contract/standings';
import type {Database} from '../db/database';
import type {Scope} from '../schools/scope';
import {computeStandings} from './computeStandings';
import {loadSeason} from './loadSeason';

export async function getStandings(
  db: Database,
  scope: Scope,
  leagueId: string,
): Promise<Standing[]> {
  return computeStandings(await loadSeason(db, scope, leagueId));
}
