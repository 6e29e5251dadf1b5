import {existsSync} from 'node:fs';
import pg from 'pg';

const ENV_FILE = new URL('../../.env', import.meta.url);
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pinnie_dev';

/** The database of `npm run dev`. Tests and benchmarks create their own on the same server. */
export function getLocalDatabaseUrl(databaseName?: string): URL {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url;
}

/** Runs `statement` in the maintenance database, from which databases are created and dropped. */
export async function runMaintenanceQuery(statement: string, values?: unknown[]) {
  const url = getLocalDatabaseUrl('postgres');
  const client = new pg.Client({connectionString: url.href, connectionTimeoutMillis: 10_000});
  await client.connect().catch(({message, code}: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host}: ${message || code}\n` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/pinnie_dev.',
    );
  });
  return client.query(statement, values).finally(() => client.end());
}
