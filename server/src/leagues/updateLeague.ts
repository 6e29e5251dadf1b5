import {leagueRulesSchema, type League, type UpdateLeagueRequest} from '@pinnie/contract/leagues';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {publishScheduleChange} from '../games/gameEvents';
import {parseInput} from '../http/validation';
import type {Viewer} from '../http/viewer';
import {publishChange} from '../realtime/events';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {replaceDivisions} from './divisions';
import {assertChangeAllowed} from './editRules';
import {assertGamesFit} from './gameEditRules';
import {getLeagueProgress} from './leagueProgress';
import {publishLeagueChange, setLeagueStatus} from './leagueStatus';
import {getLeague} from './queries';
import {resolveSeason} from './resolveSeason';
import {assertRostersFit} from './rosterEditRules';
import {requireSportByName} from './sports/queries';

/** Invalidates the league and every resource that embeds its name, status or settings. */
export async function publishLeagueEdit(
  trx: DatabaseTransaction,
  league: Row<'leagues'>,
): Promise<void> {
  const {id, schoolId} = league;
  await publishLeagueChange(trx, league);
  await publishScheduleChange(trx, schoolId, id);
  await publishChange(trx, {schoolId}, [
    {type: 'Registrations', id},
    {type: 'Announcements'},
    {type: 'TeamList'},
    {type: 'Channels'},
  ]);
}

export function updateLeague(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  {sport, season, status, divisions, ...fields}: UpdateLeagueRequest,
): Promise<League> {
  return runWithSchoolLock(db, viewer, async trx => {
    const before = await lockLeague(trx, viewer, leagueId);
    const columns = {
      ...fields,
      sportId: sport ? (await requireSportByName(trx, viewer, sport)).id : before.sportId,
      season: season ? await resolveSeason(trx, viewer, season, leagueId) : before.season,
    };
    const after = {...before, ...columns, status: status ?? before.status};
    parseInput(leagueRulesSchema, after);
    assertChangeAllowed({before, after}, await getLeagueProgress(trx, viewer, leagueId));
    await assertGamesFit(trx, {before, after});

    await trx.updateTable('leagues').set(columns).where('id', '=', leagueId).execute();
    await setLeagueStatus(trx, before, after.status);
    await assertRostersFit(trx, {before, after});
    // A league that becomes a tournament loses its divisions, provided that they are empty.
    if (divisions || after.type !== before.type) {
      await replaceDivisions(trx, after, divisions ?? []);
    }
    await publishLeagueEdit(trx, after);
    return getLeague(trx, viewer, leagueId);
  });
}
