import type {Game} from '@pinnie/contract/games';
import type {GameDayFilter, RainDayRequest, UpdateGameRequest} from '@pinnie/contract/scheduling';
import moment from 'moment-timezone';
import type {Database, DatabaseTransaction} from '../db/database';
import {presentGame} from '../games/presentGame';
import {isSameVenue} from '../games/venueNames';
import type {Viewer} from '../http/viewer';
import {isLeagueVisible, runWithSchoolLock, type Scope} from '../schools/scope';
import {getSchoolTimeZone} from '../schools/timeZone';
import {selectGamesWithDuration} from './queries';
import {saveGameUpdates} from './saveGameUpdates';

async function loadGameDay(db: Database, scope: Scope, {day, venue}: GameDayFilter) {
  const timeZone = await getSchoolTimeZone(db, scope.schoolId);
  const rows = await selectGamesWithDuration(db, scope)
    .where('games.status', '=', 'scheduled')
    .where('leagues.status', '<>', 'completed')
    .where('startsAt', '>=', moment.tz(day, timeZone).toISOString())
    .where('startsAt', '<=', moment.tz(day, timeZone).endOf('day').toISOString())
    .orderBy('startsAt')
    .orderBy('venue')
    .$narrowType<{startsAt: string}>()
    .execute();
  const games = venue ? rows.filter(game => isSameVenue(game.venue, venue)) : rows;
  return {timeZone, games};
}

/** Lists the games that `rainOutDay` would change: those of the day that have not begun. */
export async function listRainDayGames(
  db: Database,
  scope: Scope,
  filter: GameDayFilter,
): Promise<Game[]> {
  const {games} = await loadGameDay(db, scope, filter);
  return games.map(({gameMinutes, ...row}) => presentGame(row));
}

/** A day spans leagues, and a result takes only its own league's lock. */
async function lockUnfinishedLeagues(trx: DatabaseTransaction, scope: Scope): Promise<void> {
  await trx
    .selectFrom('leagues')
    .select('id')
    .where(isLeagueVisible(scope))
    .where('status', '<>', 'completed')
    .forNoKeyUpdate()
    .execute();
}

function describeRainDay({day, venue, newDay, reason}: RainDayRequest): string {
  const formatDay = (date: string) => moment(date).format('ddd MMM D');
  const subject = `Games on ${formatDay(day)}${venue ? ` at ${venue}` : ''}`;
  return `${subject} ${newDay ? `moved to ${formatDay(newDay)}` : 'are cancelled'} (${reason})`;
}

/** Cancels a day's games or, given `newDay`, moves them to the same clock times on that day. */
export function rainOutDay(db: Database, viewer: Viewer, request: RainDayRequest): Promise<Game[]> {
  const {newDay, reason, allowClash} = request;
  return runWithSchoolLock(db, viewer, async trx => {
    await lockUnfinishedLeagues(trx, viewer);
    const {timeZone, games} = await loadGameDay(trx, viewer, request);

    function buildRequest(startsAt: string): UpdateGameRequest {
      if (!newDay) {
        return {status: 'cancelled', reason};
      }
      const clockTime = moment.tz(startsAt, timeZone).format('HH:mm:ss');
      return {startsAt: moment.tz(`${newDay}T${clockTime}`, timeZone).toISOString(), reason};
    }

    return saveGameUpdates(
      trx,
      viewer,
      games.map(game => ({game, request: buildRequest(game.startsAt)})),
      {allowClash, batchSummary: describeRainDay(request)},
    );
  });
}
