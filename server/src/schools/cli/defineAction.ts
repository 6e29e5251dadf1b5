import {connectDatabase, type Database} from '../../db/database';
import {migrateDatabase} from '../../db/migrate';
import {readDatabaseUrl} from '../../settings';

/** Returns a command action that runs `operation` on the migrated database and prints its result. */
export function defineAction<Options>(
  operation: (db: Database, options: Options) => Promise<string>,
) {
  return async (options: Options): Promise<void> => {
    const database = connectDatabase(readDatabaseUrl());
    await migrateDatabase(database);
    console.log(await operation(database.db, options));
    await database.db.destroy();
  };
}
