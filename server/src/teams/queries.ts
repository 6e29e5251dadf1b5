import type {Game} from '@pinnie/contract/games';
import {isCompetingEntry, isJoinableEntry, isListedEntry} from '@pinnie/contract/leagueEntries';
import type {LeagueEntry, OwnTeam, Team} from '@pinnie/contract/teams';
import {groupBy, mapValues} from 'es-toolkit';
import type {Database, Row} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {presentGame} from '../games/presentGame';
import {selectGames} from '../games/queries';
import {NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {requireLeague, requireTeam, selectSchoolTeams} from '../schools/scope';
import {compareNames} from '../utils/compareNames';
import {loadEntryDetails} from './entryDetails';
import {filterVisibleEntries, listEntries} from './leagueEntries';
import {listMembers} from './members';
import {getRosterMax} from './rosterRules';

async function loadTeam(db: Database, viewer: Viewer, team: Row<'teams'>): Promise<Team> {
  const {id, name, openToRequests, createdBy, joinCode} = team;
  const [members, allEntries, channel] = await Promise.all([
    listMembers(db, id),
    listEntries(db, {teamIds: [id]}),
    db.selectFrom('channels').select('id').where('teamId', '=', id).executeTakeFirst(),
  ]);
  const isMember = members.some(member => member.userId === viewer.userId);
  const entries = await loadEntryDetails(db, filterVisibleEntries(allEntries, viewer));
  const publicEntries = entries
    .filter(isListedEntry)
    .map(entry => ({...entry, conflicts: [], rejectionReason: null}));
  return {
    id,
    name,
    openToRequests,
    createdBy,
    members,
    rosterMax: getRosterMax(allEntries),
    entries: isMember || viewer.isAdmin ? entries : publicEntries,
    channelId: isMember && channel ? channel.id : null,
    joinCode: isMember ? joinCode : null,
  };
}

/** A deleted team is found only with the `leagueId` of a league that it competed in. */
export async function getTeam(
  db: Database,
  viewer: Viewer,
  teamId: string,
  leagueId?: string,
): Promise<Team> {
  const row = await requireTeam(db, viewer, teamId);
  const team = await loadTeam(db, viewer, row);
  const entry = team.entries.find(candidate => candidate.leagueId === leagueId);
  if (row.deletedAt && !(entry && isCompetingEntry(entry))) {
    throw new NotFoundError('team');
  }
  return team;
}

export async function getTeamByJoinCode(
  db: Database,
  viewer: Viewer,
  joinCode: string,
): Promise<Team> {
  const row = await selectSchoolTeams(db, viewer)
    .where('joinCode', '=', joinCode)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('team'));
  return loadTeam(db, viewer, row);
}

/** Lists the viewer's current teams, most recently joined first. */
export async function listOwnTeams(db: Database, viewer: Viewer): Promise<OwnTeam[]> {
  const teams = await db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select(eb => [
      'teams.id',
      'name',
      'role',
      eb
        .selectFrom('teamMembers as teammates')
        .select(ROW_COUNT.as('count'))
        .whereRef('teammates.teamId', '=', 'teams.id')
        .where('teammates.leftAt', 'is', null)
        .$asScalar()
        .$notNull()
        .as('memberCount'),
    ])
    .where('userId', '=', viewer.userId)
    .where('leftAt', 'is', null)
    .orderBy('joinedAt', 'desc')
    .execute();
  const teamIds = teams.map(team => team.id);
  const entries = filterVisibleEntries(await listEntries(db, {teamIds}), viewer);
  return teams.map(team => ({...team, entries: entries.filter(({teamId}) => teamId === team.id)}));
}

/** Lists the league's competing, pending and forming teams by name. */
export async function listLeagueTeams(
  db: Database,
  viewer: Viewer,
  leagueId: string,
): Promise<LeagueEntry[]> {
  await requireLeague(db, viewer, leagueId);
  const entries = await listEntries(db, {leagueIds: [leagueId]});
  const teamIds = entries.filter(isJoinableEntry).map(entry => entry.teamId);
  const entriesByTeam = groupBy(await listEntries(db, {teamIds}), entry => entry.teamId);
  const rosterMaxByTeam = mapValues(entriesByTeam, getRosterMax);
  return entries
    .filter(isListedEntry)
    .map(entry => ({...entry, rosterMax: rosterMaxByTeam[entry.teamId] ?? entry.rosterMax}))
    .sort((first, second) => compareNames(first.teamName, second.teamName));
}

/** Lists the team's games in one league by start time; games without one come last. */
export async function listTeamGames(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  teamId: string,
): Promise<Game[]> {
  await requireLeague(db, viewer, leagueId);
  await requireTeam(db, viewer, teamId);
  const rows = await selectGames(db, viewer)
    .where(eb => eb('homeTeamId', '=', teamId).or('awayTeamId', '=', teamId))
    .where('games.leagueId', '=', leagueId)
    .orderBy('startsAt')
    .orderBy('round')
    .execute();
  return rows.map(presentGame);
}
