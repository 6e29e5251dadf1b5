import {listTeamIds} from '@pinnie/contract/outcomes';
import type {Registration} from '@pinnie/contract/registrations';
import {formatCount} from '@pinnie/contract/wording';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {publishGameChanges} from '../games/gameEvents';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {recordResultInTransaction} from '../results/recordResult';
import {runWithSchoolLock} from '../schools/scope';
import {stopForming} from '../teams/forming';
import {findEntry} from '../teams/leagueEntries';
import {assertCaptainOrAdmin, listMemberIds} from '../teams/members';
import {publishApprovedTeamsChange, queueTeamNotifications} from '../teams/teamEvents';
import {assertTeamsEditable, lockRegistration, saveRegistrationStatus} from './registrationStatus';

/** A cancelled bracket game counts as unplayed, because the next round needs its winner. */
function listUnplayedGames(db: Database, {leagueId, teamId}: Registration) {
  return db
    .selectFrom('games')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .where(eb => eb('homeTeamId', '=', teamId).or('awayTeamId', '=', teamId))
    .where(eb =>
      eb.or([
        eb('status', 'in', ['scheduled', 'live']),
        eb('status', '=', 'cancelled').and('bracketSlot', 'is not', null),
      ]),
    )
    .orderBy('startsAt')
    .execute();
}

/** A bracket game without an opponent is forfeited later, when the opponent advances into it. */
async function forfeitGame(
  trx: DatabaseTransaction,
  viewer: Viewer,
  game: Row<'games'>,
  teamId: string,
): Promise<void> {
  const {id, status, version} = game;
  if (status === 'cancelled') {
    await trx
      .updateTable('games')
      .set({status: 'scheduled', changeReason: null})
      .where('id', '=', id)
      .execute();
    await publishGameChanges(trx, viewer.schoolId, [game]);
  }
  if (listTeamIds(game).length === 2) {
    await recordResultInTransaction(trx, viewer, id, {
      action: 'forfeit',
      teamIds: [teamId],
      version,
    });
  }
}

/** A captain can withdraw until the team has games; after that, only an admin can. */
export function withdrawRegistration(
  db: Database,
  viewer: Viewer,
  registrationId: string,
  isForfeitConfirmed = false,
): Promise<Registration> {
  return runWithSchoolLock(db, viewer, async trx => {
    const context = await lockRegistration(trx, viewer, registrationId);
    const {league, team} = context;
    assertCaptainOrAdmin(team, viewer);
    if (context.registration.status === 'withdrawn') {
      return context.registration;
    }
    assertTeamsEditable(league);
    const entry = await findEntry(trx, team.id, league.id);
    if (entry?.hasGames && !viewer.isAdmin) {
      throw new RuleError(`${team.name} has games, so only a league admin can withdraw it.`);
    }
    const games = await listUnplayedGames(trx, context.registration);
    if (games.length > 0 && !isForfeitConfirmed) {
      throw new RuleError(
        `${team.name} has ${formatCount(games.length, 'game')} left, which it will forfeit. ` +
          'The games it has played still count.',
        {code: 'gamesRemaining'},
      );
    }

    if (team.formingLeagueId === league.id) {
      await stopForming(trx, team);
    }
    const registration = await saveRegistrationStatus(trx, context, 'withdrawn');
    for (const game of games) {
      await forfeitGame(trx, viewer, game, team.id);
    }
    await queueTeamNotifications(trx, team, [
      {
        text: `${team.name} was withdrawn from ${league.name}.`,
        audience: {userIds: listMemberIds(team).filter(userId => userId !== viewer.userId)},
        leagueId: league.id,
      },
    ]);
    await publishApprovedTeamsChange(trx, viewer.schoolId, league.id);
    return registration;
  });
}
