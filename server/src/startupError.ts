import pg from 'pg';
import {isDatabaseUnavailable} from './db/errors';

/** Prints why a command failed, in one line, and exits with status 1. */
export function exitWithError(error: Error & {code?: string}): never {
  const isDatabaseError = error instanceof pg.DatabaseError || isDatabaseUnavailable(error);
  const reason = error.message || error.code;
  console.error(isDatabaseError ? `Cannot use the database at DATABASE_URL: ${reason}` : reason);
  process.exit(1);
}
