import type {LeagueTasks} from '@pinnie/contract/leagues';
import type {Database} from '../db/database';
import {isLeagueVisible, type Scope} from '../schools/scope';
import {selectRegistrationCount} from './selectRegistrationCount';

function selectUnfinishedLeagues(db: Database, scope: Scope) {
  return db
    .selectFrom('leagues')
    .where(isLeagueVisible(scope))
    .where('leagues.status', '<>', 'completed');
}

function listEmptiedTeams(db: Database, scope: Scope) {
  return selectUnfinishedLeagues(db, scope)
    .innerJoin('registrations', 'registrations.leagueId', 'leagues.id')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['leagueId', 'teams.id', 'teams.name'])
    .where('registrations.status', '=', 'approved')
    .where('teams.deletedAt', 'is not', null)
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('games')
          .whereRef('games.leagueId', '=', 'leagues.id')
          .where('games.status', 'not in', ['final', 'forfeit'])
          .where(({eb, ref}) => eb('teamId', 'in', [ref('homeTeamId'), ref('awayTeamId')])),
      ),
    )
    .orderBy('teams.name')
    .execute();
}

/** Returns a row for every unfinished league, also when nothing in it waits. */
export async function listLeagueTasks(db: Database, scope: Scope): Promise<LeagueTasks[]> {
  const emptiedTeams = await listEmptiedTeams(db, scope);
  const leagues = await selectUnfinishedLeagues(db, scope)
    .select([
      'leagues.id as leagueId',
      'leagues.name as leagueName',
      selectRegistrationCount('pending').as('pendingTeamCount'),
    ])
    .orderBy('regCloses')
    .orderBy('leagues.name')
    .execute();
  return leagues.map(league => ({
    ...league,
    emptiedTeams: emptiedTeams
      .filter(team => team.leagueId === league.leagueId)
      .map(({id, name}) => ({id, name})),
  }));
}
