import type {LeagueEntry} from '@pinnie/contract/teams';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {matchAny, ROW_COUNT} from '../db/expressions';
import type {Viewer} from '../http/viewer';
import {IS_ON_LEAGUE_ROSTER} from '../leagues/leagueRoster';
import {addRegistrationWindows} from '../leagues/registrationWindow';

type EntryFilter = {teamIds: string[]} | {leagueIds: string[]};

function selectEntryKeys(db: Database) {
  return db
    .selectFrom('teams')
    .select(['id as teamId', 'formingLeagueId as leagueId'])
    .union(db.selectFrom('registrations').select(['teamId', 'leagueId']));
}

function selectEntries(db: Database) {
  return db
    .selectFrom(selectEntryKeys(db).as('entries'))
    .innerJoin('teams', 'teams.id', 'entries.teamId')
    .innerJoin('leagues', 'leagues.id', 'entries.leagueId')
    .innerJoin('schools', 'schools.id', 'leagues.schoolId')
    .leftJoin('registrations', join =>
      join
        .onRef('registrations.teamId', '=', 'entries.teamId')
        .onRef('registrations.leagueId', '=', 'entries.leagueId'),
    )
    .leftJoin('divisions', 'divisions.id', 'registrations.divisionId')
    .select(eb => [
      'teams.id as teamId',
      'teams.name as teamName',
      'teams.openToRequests',
      'teams.formingLeagueId',
      'leagues.id as leagueId',
      'leagues.name as leagueName',
      'leagues.type as leagueType',
      'leagues.status',
      'leagues.season',
      'leagues.regOpens',
      'leagues.regCloses',
      'leagues.rosterMin',
      'leagues.rosterMax',
      'registrations.id as registrationId',
      'registrations.status as registrationStatus',
      'divisions.name as divisionName',
      'schools.timeZone',
      sql<boolean>`exists (
        select from games
        where games.league_id = leagues.id and teams.id in (home_team_id, away_team_id)
      )`.as('hasGames'),
      eb
        .selectFrom('teamMembers')
        .select(ROW_COUNT.as('count'))
        .whereRef('teamMembers.teamId', '=', 'teams.id')
        .where(IS_ON_LEAGUE_ROSTER)
        .$asScalar()
        .$notNull()
        .as('memberCount'),
    ]);
}

/** Lists entries, newest league first. The caller scopes the ids in `filter` to the school. */
export async function listEntries(db: Database, filter: EntryFilter): Promise<LeagueEntry[]> {
  const rows = await selectEntries(db)
    .where(eb =>
      'teamIds' in filter
        ? eb('entries.teamId', '=', matchAny(filter.teamIds))
        : eb('entries.leagueId', '=', matchAny(filter.leagueIds)),
    )
    .orderBy('leagues.createdAt', 'desc')
    .execute();
  return addRegistrationWindows(rows)
    .map(({formingLeagueId, status, regOpens, regCloses, ...entry}) => ({
      ...entry,
      leagueStatus: status,
      isForming: formingLeagueId === entry.leagueId && entry.registrationWindow !== 'closed',
    }))
    .filter(entry => entry.isForming || entry.registrationId !== null);
}

export async function findEntry(
  db: Database,
  teamId: string,
  leagueId: string,
): Promise<LeagueEntry | undefined> {
  const entries = await listEntries(db, {teamIds: [teamId]});
  return entries.find(entry => entry.leagueId === leagueId);
}

/** Draft leagues are visible only to admins. */
export function filterVisibleEntries(entries: LeagueEntry[], {isAdmin}: Viewer): LeagueEntry[] {
  return entries.filter(entry => isAdmin || entry.leagueStatus !== 'draft');
}
