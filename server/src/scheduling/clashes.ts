import {describeMatchup, getTeamName, listTeamIds} from '@pinnie/contract/outcomes';
import {formatCount} from '@pinnie/contract/wording';
import moment from 'moment-timezone';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import {presentGame} from '../games/presentGame';
import {getGame} from '../games/queries';
import {isSameVenue} from '../games/venueNames';
import {RuleError} from '../http/errors';
import type {Scope} from '../schools/scope';
import {getSchoolTimeZone} from '../schools/timeZone';
import {listBookings, type Booking} from './bookings';
import {createInterval, isOverlapping, type Interval} from './intervals';
import {selectGamesWithDuration, type GameWithDuration} from './queries';

type TimedGame = GameWithDuration & Interval;

function listTimedGames(games: GameWithDuration[]): TimedGame[] {
  return games.flatMap(game =>
    game.startsAt === null || game.status === 'cancelled' || game.status === 'forfeit'
      ? []
      : {...game, ...createInterval(game.startsAt, game.gameMinutes)},
  );
}

function findSharedTeamId(game: TimedGame, booking: Booking): string | undefined {
  return listTeamIds(game).find(teamId => booking.teamIds.includes(teamId));
}

/** Describes the first double booking of a venue or a team, and counts the others. */
async function describeOverlap(db: Database, scope: Scope, games: TimedGame[]) {
  const gameIds = new Set(games.map(game => game.id));
  const bookings = await listBookings(db, scope, {
    startMs: Math.min(...games.map(game => game.startMs)),
    endMs: Math.max(...games.map(game => game.endMs)),
  });
  const [firstClash, ...otherClashes] = games.flatMap(game =>
    bookings
      .filter(booking => isOverlapping(game, booking) && !gameIds.has(booking.gameId))
      .filter(booking => findSharedTeamId(game, booking) || isSameVenue(game.venue, booking.venue))
      .map(booking => ({booking, teamId: findSharedTeamId(game, booking)})),
  );
  if (!firstClash) {
    return null;
  }
  const {booking, teamId} = firstClash;
  const bookedGame = await getGame(db, scope, booking.gameId);
  const timeZone = await getSchoolTimeZone(db, scope.schoolId);
  const time = moment.tz(booking.startMs, timeZone).format('ddd MMM D [at] h:mm A z');
  const subject = teamId ? getTeamName(bookedGame, teamId) : booking.venue;
  const remainder =
    otherClashes.length > 0
      ? `, plus ${formatCount(otherClashes.length, 'more clash', 'more clashes')}`
      : '';
  return `${subject} is already booked for ${describeMatchup(bookedGame)} (${booking.leagueName}) on ${time}${remainder}.`;
}

/** Describes a bracket game that would start before the game that feeds it has ended. */
async function describeRoundOrderClash(db: Database, scope: Scope, games: TimedGame[]) {
  const bracketGames = games.filter(game => game.bracketSlot !== null);
  if (bracketGames.length === 0) {
    return null;
  }
  const changedIds = new Set(bracketGames.map(game => game.id));
  const rows = await selectGamesWithDuration(db, scope)
    .where('leagueId', '=', matchAny(bracketGames.map(game => game.leagueId)))
    .execute();
  const gamesById = new Map(listTimedGames(rows).map(game => [game.id, game]));
  for (const game of gamesById.values()) {
    const next = gamesById.get(game.nextGameId ?? '');
    if (next && next.startMs < game.endMs && (changedIds.has(game.id) || changedIds.has(next.id))) {
      return `In ${game.leagueName}, ${presentGame(next).bracketLabel} would start before ${presentGame(game).bracketLabel} has a winner.`;
    }
  }
  return null;
}

/** Throws a `scheduleClash` refusal if `games`, already saved in the transaction, clash with others. */
export async function assertNoClash(
  db: Database,
  scope: Scope,
  games: GameWithDuration[],
): Promise<void> {
  const timedGames = listTimedGames(games);
  if (timedGames.length === 0) {
    return;
  }
  const descriptions = [
    await describeOverlap(db, scope, timedGames),
    await describeRoundOrderClash(db, scope, timedGames),
  ].filter(description => description !== null);
  if (descriptions.length > 0) {
    throw new RuleError(descriptions.join(' '), {code: 'scheduleClash'});
  }
}
