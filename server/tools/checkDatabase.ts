import {exitWithError} from '../src/startupError';
import {runMaintenanceQuery} from './localDatabase';

// Runs before the tests, so that a stopped PostgreSQL is reported once and at the start.
await runMaintenanceQuery('select 1').catch(exitWithError);
