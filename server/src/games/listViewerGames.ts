import type {Game} from '@pinnie/contract/games';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {addSecondsToNow, matchAnyRow} from '../db/expressions';
import type {Viewer} from '../http/viewer';
import {presentGame} from './presentGame';
import {selectGames} from './queries';

const COMPLETED_LEAGUE_VISIBLE_SECONDS = 14 * 24 * 60 * 60;

/** Lists the games of the viewer's teams in unfinished and recently completed leagues, by time. */
export async function listViewerGames(db: Database, viewer: Viewer): Promise<Game[]> {
  const anyOwnTeam = matchAnyRow(sql`
    select team_id from team_members where user_id = ${viewer.userId} and left_at is null
  `);
  const rows = await selectGames(db, viewer)
    .where(eb => eb('homeTeamId', '=', anyOwnTeam).or('awayTeamId', '=', anyOwnTeam))
    .where(eb =>
      eb('completedAt', 'is', null).or(
        'completedAt',
        '>',
        addSecondsToNow(-COMPLETED_LEAGUE_VISIBLE_SECONDS),
      ),
    )
    .orderBy('startsAt')
    .orderBy('games.id')
    .execute();
  return rows.map(presentGame);
}
