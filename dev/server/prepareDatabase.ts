import {
  connectDatabase,
  type Database,
  type DatabaseConnection,
} from '@pinnie/server/src/db/database';
import {migrateDatabase} from '@pinnie/server/src/db/migrate';
import {getLocalDatabaseUrl, runMaintenanceQuery} from '@pinnie/server/tools/localDatabase';
import {escapeIdentifier} from 'pg';
import {seedDemo} from '../demo/seedDemo';
import {DEMO_SCHOOL} from '../demo/testLogins';

/** `foreign` is any database with data that this command did not create. */
async function classifyContents(db: Database): Promise<'empty' | 'demo' | 'foreign'> {
  const tables = await db.introspection.getTables();
  if (!tables.some(table => table.name === 'school_domains')) {
    return tables.every(table => table.schema === 'graphile_worker') ? 'empty' : 'foreign';
  }
  const domains = await db.selectFrom('schoolDomains').select('domain').execute();
  if (domains.length === 0) {
    return 'empty';
  }
  return domains.some(({domain}) => domain === DEMO_SCHOOL.domain) ? 'demo' : 'foreign';
}

/** Creates, migrates and seeds the development database, skipping the steps that are done. */
export async function prepareDatabase({reset}: {reset: boolean}): Promise<DatabaseConnection> {
  const url = getLocalDatabaseUrl();
  const name = decodeURIComponent(url.pathname.slice(1));
  if (!name) {
    throw new Error('DATABASE_URL names no database. End it with /pinnie_dev.');
  }
  const {rowCount} = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(`create database ${escapeIdentifier(name)}`);
  }

  const database = connectDatabase(url.href);
  const contents = await classifyContents(database.db);
  if (contents === 'foreign') {
    throw new Error(
      `The database ${name} holds data other than the demo campus.\nSet DATABASE_URL to a database that does not exist yet.`,
    );
  }
  if (reset) {
    await database.db.destroy();
    await runMaintenanceQuery(`drop database ${escapeIdentifier(name)} with (force)`);
    return prepareDatabase({reset: false});
  }

  await migrateDatabase(database);
  if (contents === 'empty') {
    console.log('Creating the demo campus…');
    await seedDemo(database.db);
  }
  return database;
}
