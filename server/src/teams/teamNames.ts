import {isListedEntry} from '@pinnie/contract/leagueEntries';
import type {Database, Row} from '../db/database';
import {RuleError} from '../http/errors';
import {listEntries} from './leagueEntries';

/** Ignores case. The database's `lower()` depends on its locale, so names are compared here. */
export const compareTeamNames = new Intl.Collator('en', {sensitivity: 'accent'}).compare;

/** Throws if another team that is listed in one of `leagueIds` has `name`. */
export async function assertNameAvailable(
  db: Database,
  {id, name}: Pick<Row<'teams'>, 'id' | 'name'>,
  leagueIds: string[],
): Promise<void> {
  const duplicate = (await listEntries(db, {leagueIds}))
    .filter(isListedEntry)
    .find(entry => entry.teamId !== id && compareTeamNames(entry.teamName, name) === 0);
  if (duplicate) {
    throw new RuleError(
      `${duplicate.leagueName} already has a team named ${duplicate.teamName}. Choose another name.`,
    );
  }
}
