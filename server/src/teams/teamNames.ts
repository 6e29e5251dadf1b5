import {isListedEntry} from '@pinnie/contract/leagueEntries';
import {isSameName} from '@pinnie/contract/names';
import type {Database, Row} from '../db/database';
import {RuleError} from '../http/errors';
import {listEntries} from './leagueEntries';

/** Throws if another team that is listed in one of `leagueIds` has `name`. */
export async function assertNameAvailable(
  db: Database,
  {id, name}: Pick<Row<'teams'>, 'id' | 'name'>,
  leagueIds: string[],
): Promise<void> {
  const duplicate = (await listEntries(db, {leagueIds}))
    .filter(isListedEntry)
    .find(entry => entry.teamId !== id && isSameName(entry.teamName, name));
  if (duplicate) {
    throw new RuleError(
      `${duplicate.leagueName} already has a team named ${duplicate.teamName}. Choose another name.`,
    );
  }
}
