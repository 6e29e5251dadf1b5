import {sql} from 'kysely';
import type {DatabaseTransaction} from './database';

export const NOW = sql<string>`now()`;

/** `count(*)` as an integer; pg returns a `bigint` as a string. */
export const ROW_COUNT = sql<number>`count(*)::integer`;

/** The start of the current statement plus `seconds`, which may be negative. */
export function addSecondsToNow(seconds: number) {
  return sql<string>`statement_timestamp() + make_interval(secs => ${seconds})`;
}

/** Blocks until no other transaction holds the advisory lock named `key`. */
export async function acquireLock(trx: DatabaseTransaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);
}
