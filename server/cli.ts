import {emailSchema} from '@pinnie/contract/accounts';
import {program} from 'commander';
import {connectDatabase} from './src/db/database';
import {migrateDatabase} from './src/db/migrate';
import {addSchool} from './src/schools/addSchool';
import {readDatabaseUrl} from './src/settings';
import {exitWithError} from './src/startupError';

program.name('npm run admin --').description('Manages the schools of a Pinnie server.');

program
  .command('add-school')
  .description('create a school and its first admin')
  .requiredOption('--name <name>', "the school's name")
  .requiredOption('--domain <domain...>', 'an email domain; repeat for more')
  .requiredOption('--time-zone <zone>', 'an IANA time zone, such as America/New_York')
  .requiredOption('--admin <email>', "the first admin's email")
  .action(async (options: {name: string; domain: string[]; timeZone: string; admin: string}) => {
    const database = connectDatabase(readDatabaseUrl());
    await migrateDatabase(database);
    await addSchool(database.db, {
      name: options.name,
      domains: options.domain,
      timeZone: options.timeZone,
      adminEmail: emailSchema.validateSync(options.admin),
    });
    await database.db.destroy();
    console.log(`Added ${options.name}.`);
  });

program.parseAsync().catch(exitWithError);
