import {Logger, runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {DatabaseConnection} from './database';
import {acquireLock} from './expressions';
import accounts from './migrations/0001-accounts';
import leagues from './migrations/0002-leagues';
import teams from './migrations/0003-teams';
import games from './migrations/0004-games';
import notifications from './migrations/0005-notifications';
import chat from './migrations/0006-chat';

function defineMigration(statements: string): Migration {
  return {
    up: async db => {
      await sql.raw(statements).execute(db);
    },
  };
}

const MIGRATIONS = {
  '0001-accounts': defineMigration(accounts),
  '0002-leagues': defineMigration(leagues),
  '0003-teams': defineMigration(teams),
  '0004-games': defineMigration(games),
  '0005-notifications': defineMigration(notifications),
  '0006-chat': defineMigration(chat),
};

/** Brings the application's and the job queue's schemas up to date, one process at a time. */
export async function migrateDatabase({db, pool}: DatabaseConnection): Promise<void> {
  await db.transaction().execute(async trx => {
    await acquireLock(trx, 'migrations');
    await runMigrations({pgPool: pool, logger: new Logger(() => () => undefined)});
    const migrator = new Migrator({db, provider: {getMigrations: async () => MIGRATIONS}});
    const {error} = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
