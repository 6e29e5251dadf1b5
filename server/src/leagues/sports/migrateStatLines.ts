import {isSameName} from '@pinnie/contract/names';
import type {Sport} from '@pinnie/contract/sports';
import {difference} from 'es-toolkit';
import type {DatabaseTransaction} from '../../db/database';
import {RuleError} from '../../http/errors';

/**
 * Prepares the stat lines of `sport` for its new `statKeys`. A key whose case or accents changed
 * keeps its lines; removing a key that has lines throws a `RuleError`.
 */
export async function migrateStatLines(
  trx: DatabaseTransaction,
  sport: Sport,
  statKeys: string[],
): Promise<void> {
  const leagueIds = trx.selectFrom('leagues').select('id').where('sportId', '=', sport.id);
  const gameIds = trx.selectFrom('games').select('id').where('leagueId', 'in', leagueIds);
  // Box scores are written under their league's lock, so none can add a line after the check.
  await leagueIds.orderBy('id').forNoKeyUpdate().execute();

  for (const oldKey of difference(sport.statKeys, statKeys)) {
    const newKey = statKeys.find(key => isSameName(key, oldKey));
    if (newKey) {
      await trx
        .updateTable('statLines')
        .set({key: newKey})
        .where('gameId', 'in', gameIds)
        .where('key', '=', oldKey)
        .execute();
      continue;
    }
    const statLine = await trx
      .selectFrom('statLines')
      .select('key')
      .where('gameId', 'in', gameIds)
      .where('key', '=', oldKey)
      .limit(1)
      .executeTakeFirst();
    if (statLine) {
      throw new RuleError(
        `"${oldKey}" is already recorded in games, so it can't be removed or renamed.`,
      );
    }
  }
}
