import type {Game} from '@pinnie/contract/games';
import moment from 'moment-timezone';
import type {Database} from '../db/database';
import {presentGame} from '../games/presentGame';
import {selectGames} from '../games/queries';
import type {Scope} from '../schools/scope';
import {getSchoolTimeZone} from '../schools/timeZone';

/** Lists the games of unfinished leagues that are live, or are today's or overdue with no result. */
export async function listGamesToScore(db: Database, scope: Scope): Promise<Game[]> {
  const endOfToday = moment
    .tz(await getSchoolTimeZone(db, scope.schoolId))
    .endOf('day')
    .toISOString();
  const rows = await selectGames(db, scope)
    .where(eb =>
      eb.or([
        eb('games.status', '=', 'live'),
        eb('games.status', '=', 'scheduled').and('startsAt', '<=', endOfToday),
      ]),
    )
    .where('leagues.status', '<>', 'completed')
    .where('homeTeamId', 'is not', null)
    .where('awayTeamId', 'is not', null)
    .orderBy('venue')
    .orderBy('startsAt')
    .execute();
  return rows.map(presentGame);
}
