import {isSameName} from '@pinnie/contract/names';
import type {Database} from '../db/database';
import type {Scope} from '../schools/scope';

/** Returns `season` as the school's other leagues spell it, so that they form one group. */
export async function resolveSeason(
  db: Database,
  {schoolId}: Scope,
  season: string,
  excludedLeagueId: string | null = null,
): Promise<string> {
  const rows = await db
    .selectFrom('leagues')
    .select('season')
    .distinct()
    .where('schoolId', '=', schoolId)
    .where('id', 'is distinct from', excludedLeagueId)
    .execute();
  return rows.find(row => isSameName(row.season, season))?.season ?? season;
}
