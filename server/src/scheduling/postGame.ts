import type {Game} from '@pinnie/contract/games';
import type {PostGameRequest} from '@pinnie/contract/scheduling';
import type {Database} from '../db/database';
import {publishGameChanges} from '../games/gameEvents';
import {draftPostedNotification} from '../games/gameNotifications';
import {getGame} from '../games/queries';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {assertTeamsApproved} from '../leagues/leagueRoster';
import {queueNotifications} from '../notifications/queueNotifications';
import {lockLeague, runWithSchoolLock} from '../schools/scope';

export function postGame(db: Database, viewer: Viewer, request: PostGameRequest): Promise<Game> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await lockLeague(trx, viewer, request.leagueId);
    if (league.type === 'tournament') {
      throw new RuleError("A tournament's games come from seeding its bracket.");
    }
    if (request.homeTeamId === request.awayTeamId) {
      throw new RuleError("A team can't play itself.");
    }
    await assertTeamsApproved(trx, league.id, [request.homeTeamId, request.awayTeamId]);

    const {id} = await trx
      .insertInto('games')
      .values(request)
      .returning('id')
      .executeTakeFirstOrThrow();
    const game = await getGame(trx, viewer, id);
    await queueNotifications(trx, [draftPostedNotification(game)]);
    await publishGameChanges(trx, viewer.schoolId, [game]);
    return game;
  });
}
