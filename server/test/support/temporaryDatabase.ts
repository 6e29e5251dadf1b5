import {randomUUID} from 'node:crypto';
import {getLocalDatabaseUrl, runMaintenanceQuery} from '../../tools/localDatabase';

export async function createTemporaryDatabase() {
  const name = `pinnie_test_${randomUUID().slice(0, 8)}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    name,
    url: getLocalDatabaseUrl(name).href,
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
