import type {Schoolmate} from '@pinnie/contract/accounts';
import {LIMITS} from '@pinnie/contract/limits';
import {normalizeName} from '@pinnie/contract/names';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import type {Viewer} from '../http/viewer';

/** Lists the schoolmates whose name contains every word of `search`, word prefixes first. */
export async function searchSchoolmates(
  db: Database,
  viewer: Viewer,
  search: string,
): Promise<Schoolmate[]> {
  const phrase = normalizeName(search).trim();
  if (phrase === '') {
    return [];
  }
  // Reads only the columns of the (school_id, search_name, id) index.
  const matches = db
    .selectFrom('users')
    .select([
      'id',
      'searchName',
      sql<boolean>`strpos(' ' || search_name, ${` ${phrase}`}) > 0`.as('isPrefixMatch'),
    ])
    .where('schoolId', '=', viewer.schoolId)
    .where(eb =>
      eb.and(phrase.split(' ').map(word => sql<boolean>`strpos(search_name, ${word}) > 0`)),
    )
    .orderBy('isPrefixMatch', 'desc')
    .orderBy('searchName')
    .limit(LIMITS.searchResults);
  return db
    .selectFrom(matches.as('matches'))
    .innerJoin('users', 'users.id', 'matches.id')
    .select(['users.id', 'displayName', 'photoUrl', 'isAdmin'])
    .$if(viewer.isAdmin, query => query.select('email'))
    .orderBy('isPrefixMatch', 'desc')
    .orderBy('matches.searchName')
    .execute();
}
