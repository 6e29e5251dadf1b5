import type {Game} from '@pinnie/contract/games';
import {listTeamIds} from '@pinnie/contract/outcomes';
import type {Database} from '../db/database';
import {publishChange, publishFrames} from '../realtime/events';

/** Tells the school's open apps that each of a few games changed. */
export function publishGameChanges(
  db: Database,
  schoolId: string,
  games: Pick<Game, 'id' | 'leagueId' | 'homeTeamId' | 'awayTeamId'>[],
): Promise<void> {
  return publishFrames(
    db,
    {schoolId},
    games.map(game => ({
      type: 'game',
      gameId: game.id,
      leagueId: game.leagueId,
      teamIds: listTeamIds(game),
    })),
  );
}

/** Reports a change to many games of a league in a single frame. */
export function publishScheduleChange(
  db: Database,
  schoolId: string,
  leagueId: string,
): Promise<void> {
  return publishChange(db, {schoolId}, [
    {type: 'LeagueGames', id: leagueId},
    {type: 'GameList'},
    {type: 'Game'},
    {type: 'Team'},
  ]);
}
