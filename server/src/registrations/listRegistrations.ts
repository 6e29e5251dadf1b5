import type {LeagueEntryDetails} from '@pinnie/contract/teams';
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
): Promise<LeagueEntryDetails[]> {
  await requireLeague(db, viewer, leagueId);
  const entries = await listEntries(db, {leagueIds: [leagueId]});
  const registeredEntries = entries.filter(entry => entry.registrationId !== null);
  return sortBy(await loadEntryDetails(db, registeredEntries), ['registeredAt', 'teamName']);
}
