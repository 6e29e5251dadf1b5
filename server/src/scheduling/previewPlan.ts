import {getTeamName, listTeamIds} from '@pinnie/contract/outcomes';
import type {PlayerConflict, SchedulePreview} from '@pinnie/contract/scheduling';
import {groupBy, sortBy} from 'es-toolkit';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import {createInterval, isOverlapping} from './intervals';
import type {SchedulePlan} from './schedulePlan';

const LISTED_CONFLICT_COUNT = 50;

/** Lists each current member of `teamIds` once for every other team that the member is on. */
function listOtherMemberships(db: Database, teamIds: string[]) {
  return db
    .selectFrom('teamMembers as own')
    .innerJoin('teamMembers as other', 'other.userId', 'own.userId')
    .innerJoin('users', 'users.id', 'own.userId')
    .select(['displayName', 'own.teamId', 'other.teamId as otherTeamId'])
    .where('own.teamId', '=', matchAny(teamIds))
    .whereRef('other.teamId', '<>', 'own.teamId')
    .where('own.leftAt', 'is', null)
    .where('other.leftAt', 'is', null)
    .execute();
}

async function listPlayerConflicts(
  db: Database,
  {games, bookings, gameMinutes}: SchedulePlan,
): Promise<PlayerConflict[]> {
  const plannedByTeam = groupBy(
    games.flatMap(game => {
      const interval = createInterval(game.startsAt, gameMinutes);
      return listTeamIds(game).map(teamId => ({teamId, game, interval}));
    }),
    entry => entry.teamId,
  );
  const bookedByTeam = groupBy(
    bookings.flatMap(booking => booking.teamIds.map(teamId => ({teamId, booking}))),
    entry => entry.teamId,
  );
  const memberships = await listOtherMemberships(db, Object.keys(plannedByTeam));
  return memberships.flatMap(({displayName, teamId, otherTeamId}) =>
    (bookedByTeam[otherTeamId] ?? []).flatMap(({booking}) =>
      (plannedByTeam[teamId] ?? [])
        .filter(({interval}) => isOverlapping(interval, booking))
        .map(({game}) => ({
          displayName,
          teamName: getTeamName(game, teamId),
          startsAt: game.startsAt,
          otherLeagueName: booking.leagueName,
        })),
    ),
  );
}

export async function previewPlan(db: Database, plan: SchedulePlan): Promise<SchedulePreview> {
  const conflicts = sortBy(await listPlayerConflicts(db, plan), ['startsAt', 'displayName']);
  return {
    games: plan.games,
    leftoverGames: plan.leftoverGames,
    advice: plan.advice,
    playerConflicts: conflicts.slice(0, LISTED_CONFLICT_COUNT),
    playerConflictCount: conflicts.length,
  };
}
