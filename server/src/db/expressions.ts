import {sql, type Expression} from 'kysely';
import type {DatabaseTransaction} from './database';

export const NOW = sql<string>`now()`;

/** The time of evaluation. `NOW` is the start of the transaction, before any wait for a lock. */
export const CLOCK_TIMESTAMP = sql<string>`clock_timestamp()`;

/** `count(*)` as an integer; pg returns a `bigint` as a string. */
export const ROW_COUNT = sql<number>`count(*)::integer`;

/** The start of the current statement plus `seconds`, which may be negative. */
export function addSecondsToNow(seconds: number) {
  return sql<string>`statement_timestamp() + make_interval(secs => ${seconds})`;
}

/**
 * The right side of `column = any(...)`. Unlike `in`, it accepts an empty list, and lists of every
 * length share one prepared statement.
 */
export function matchAny(values: readonly string[]) {
  return sql<string>`any(${values})`;
}

/** Like `matchAny` for a `subquery`, which runs first so that its rows become index lookups. */
export function matchAnyRow(subquery: Expression<unknown>) {
  return sql<string>`any(array(${subquery}))`;
}

/** Blocks until no other transaction holds the advisory lock named `key`. */
export async function acquireLock(trx: DatabaseTransaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);
}
