import type {LeagueTasks} from '@pinnie/contract/leagues';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {isLeagueVisible, type Scope} from '../schools/scope';

/** Returns a row for every unfinished league, also when nothing in it waits. */
export function listLeagueTasks(db: Database, scope: Scope): Promise<LeagueTasks[]> {
  return db
    .selectFrom('leagues')
    .select(({selectFrom}) => {
      const registrations = selectFrom('registrations').whereRef(
        'registrations.leagueId',
        '=',
        'leagues.id',
      );
      const emptiedTeams = registrations
        .innerJoin('teams', 'teams.id', 'teamId')
        .select(['teams.id', 'teams.name'])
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
        .orderBy('teams.name');
      return [
        'leagues.id as leagueId',
        'leagues.name as leagueName',
        registrations
          .select(ROW_COUNT.as('count'))
          .where('registrations.status', '=', 'pending')
          .$asScalar()
          .$notNull()
          .as('pendingTeamCount'),
        jsonArrayFrom(emptiedTeams).as('emptiedTeams'),
      ];
    })
    .where(isLeagueVisible(scope))
    .where('leagues.status', '<>', 'completed')
    .orderBy('regCloses')
    .orderBy('leagues.name')
    .execute();
}
