import {program} from 'commander';
import {registerOidcCommands} from './src/schools/cli/oidcCommands';
import {registerSchoolCommands} from './src/schools/cli/schoolCommands';
import {exitWithError} from './src/startupError';

program.name('npm run admin --').description('Manages the schools of a Pinnie server.');
registerSchoolCommands(program);
registerOidcCommands(program);

program.parseAsync().catch(exitWithError);
