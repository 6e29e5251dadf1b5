import {randomUUID} from 'node:crypto';
import type {Bracket} from '@pinnie/contract/brackets';
import {hasBegun} from '@pinnie/contract/outcomes';
import {difference, isEqual} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {publishScheduleChange} from '../games/gameEvents';
import {draftPostedNotification} from '../games/gameNotifications';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {assertTeamsApproved} from '../leagues/leagueRoster';
import {setLeagueStatus} from '../leagues/leagueStatus';
import {queueNotifications} from '../notifications/queueNotifications';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {getBracket} from './getBracket';
import {countRounds, getNextPosition, layOutBracket, type BracketPosition} from './layOutBracket';

/** Builds the rows of a bracket's games, each linked to the game that its winner plays next. */
export function buildBracketGames(leagueId: string, teamIds: string[]) {
  const games = layOutBracket(teamIds).map(game => ({...game, id: randomUUID()}));
  const findGameId = ({round, bracketSlot}: BracketPosition) =>
    games.find(game => game.round === round && game.bracketSlot === bracketSlot)?.id ?? null;
  return games.map(({home, away, ...game}) => ({
    ...game,
    leagueId,
    homeTeamId: home,
    awayTeamId: away,
    bracketRoundCount: countRounds(teamIds.length),
    nextGameId: findGameId(getNextPosition(game)),
  }));
}

/** Replaces the games of `tournament`, which must be locked in `trx`, and makes it active. */
export async function publishBracket(
  trx: DatabaseTransaction,
  viewer: Viewer,
  tournament: Row<'leagues'>,
  teamIds: string[],
): Promise<Bracket> {
  await trx.deleteFrom('games').where('leagueId', '=', tournament.id).execute();
  await trx.insertInto('games').values(buildBracketGames(tournament.id, teamIds)).execute();
  await trx
    .updateTable('registrations')
    .set({seed: sql`array_position(${teamIds}::uuid[], team_id)`})
    .where('leagueId', '=', tournament.id)
    .execute();
  await setLeagueStatus(trx, tournament, 'active');

  const bracket = await getBracket(trx, viewer, tournament.id);
  await queueNotifications(
    trx,
    bracket.games.map(game => draftPostedNotification(game)),
  );
  await publishScheduleChange(trx, viewer.schoolId, tournament.id);
  return bracket;
}

/** `teamIds` lists the best seed first. Repeating the stored seeding changes nothing. */
export function seedBracket(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  teamIds: string[],
): Promise<Bracket> {
  return runWithSchoolLock(db, viewer, async trx => {
    const tournament = await lockLeague(trx, viewer, leagueId);
    if (tournament.type !== 'tournament') {
      throw new RuleError(
        'Only a tournament has a bracket. Create playoffs for this league instead.',
      );
    }
    const stored = await getBracket(trx, viewer, leagueId);
    if (stored.games.some(hasBegun)) {
      throw new RuleError("The bracket can't be seeded again, because a game has begun.");
    }
    await assertTeamsApproved(trx, leagueId, teamIds);
    if (isEqual(stored.seededTeamIds, teamIds)) {
      return stored;
    }
    await queueNotifications(trx, [
      {
        kind: 'moved',
        text: 'Your game is cancelled: the bracket was drawn again without your team',
        topic: tournament.name,
        leagueId,
        audience: {teamIds: difference(stored.seededTeamIds, teamIds)},
      },
    ]);
    return publishBracket(trx, viewer, tournament, teamIds);
  });
}
