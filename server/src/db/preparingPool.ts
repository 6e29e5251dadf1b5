import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

// A statement with more parameters is a bulk write, whose text rarely repeats.
const MAX_PREPARED_PARAMETERS = 32;
// Bounds the memory that each database connection spends on cached plans.
const MAX_PREPARED_STATEMENTS = 500;

const statementNames = new Map<string, string>();

/** Text without parameters is not prepared, because it may hold several statements. */
function getStatementName(text: string, parameterCount: number): string | undefined {
  const isPreparable = parameterCount > 0 && parameterCount <= MAX_PREPARED_PARAMETERS;
  if (isPreparable && !statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `pinnie_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Runs Kysely's queries as prepared statements. Most of them take longer to plan than to execute. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): unknown =>
        client.query({name: getStatementName(text, values.length), text, values});
      // The cast covers the overload for cursors, which the server does not use.
      return {
        query: runQuery as PostgresPoolClient['query'],
        release: destroy => client.release(destroy),
      };
    },
  };
}
