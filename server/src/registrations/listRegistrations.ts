import type {RegisteredEntry} from '@pinnie/contract/teams';
import {sortBy} from 'es-toolkit';
import type {Database} from '../db/database';
import type {Viewer} from '../http/viewer';
import {requireLeague} from '../schools/scope';
import {loadEntryDetails} from '../teams/entryDetails';
import {listEntries} from '../teams/leagueEntries';

/** Lists the league's registrations of every status with their rosters, oldest first. */
export async function listRegistrations(
  db: Database,
  viewer: Viewer,
  leagueId: string,
): Promise<RegisteredEntry[]> {
  await requireLeague(db, viewer, leagueId);
  const entries = await loadEntryDetails(db, await listEntries(db, {leagueIds: [leagueId]}));
  const registeredEntries = entries.filter(
    (entry): entry is RegisteredEntry => entry.registrationId !== null,
  );
  return sortBy(registeredEntries, ['registeredAt', 'teamName']);
}
