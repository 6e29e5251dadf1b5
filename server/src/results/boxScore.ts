import type {BoxScore, BoxScorePlayer, UpdateBoxScoreRequest} from '@pinnie/contract/boxScores';
import type {Game} from '@pinnie/contract/games';
import {listTeamIds} from '@pinnie/contract/outcomes';
import {groupBy, uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import {publishGameChanges} from '../games/gameEvents';
import {getGame} from '../games/queries';
import {BadRequestError, RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {IS_ON_LEAGUE_ROSTER} from '../leagues/leagueRoster';
import {lockLeagueOfGame} from '../schools/scope';

type StatLineUpdate = UpdateBoxScoreRequest['lines'][number];

const getPlayerKey = ({teamId, userId}: Pick<BoxScorePlayer, 'teamId' | 'userId'>) =>
  `${teamId}/${userId}`;

async function loadBoxScore(db: Database, game: Game): Promise<BoxScore> {
  const {statKeys} = await db
    .selectFrom('leagues')
    .innerJoin('sports', 'sports.id', 'sportId')
    .select('statKeys')
    .where('leagues.id', '=', game.leagueId)
    .executeTakeFirstOrThrow();
  const rosteredPlayers = await db
    .selectFrom(['leagues', 'teamMembers'])
    .innerJoin('users', 'users.id', 'userId')
    .select(['teamId', 'userId', 'displayName', 'photoUrl'])
    .where('leagues.id', '=', game.leagueId)
    .where('teamId', '=', matchAny(listTeamIds(game)))
    .where(IS_ON_LEAGUE_ROSTER)
    .orderBy('displayName')
    .execute();
  const lines = await db
    .selectFrom('statLines')
    .leftJoin('users', 'users.id', 'userId')
    .select([
      'teamId',
      'userId',
      'displayName',
      'photoUrl',
      'key',
      sql<number>`sum(value)::integer`.as('value'),
    ])
    .where('gameId', '=', game.id)
    .groupBy(['teamId', 'userId', 'displayName', 'photoUrl', 'key'])
    .execute();

  const linesByPlayer = groupBy(lines, getPlayerKey);
  const players = uniqBy([...rosteredPlayers, ...lines], getPlayerKey).map(
    ({teamId, userId, displayName, photoUrl}) => {
      const playerLines = linesByPlayer[getPlayerKey({teamId, userId})] ?? [];
      return {
        teamId,
        userId,
        displayName,
        photoUrl,
        stats: Object.fromEntries(playerLines.map(line => [line.key, line.value])),
      };
    },
  );
  return {statKeys, players};
}

function assertLinesAllowed(lines: StatLineUpdate[], {statKeys, players}: BoxScore): void {
  const playerKeys = new Set(players.map(getPlayerKey));
  for (const line of lines) {
    if (!statKeys.includes(line.key)) {
      throw new RuleError(`This sport doesn't track "${line.key}".`);
    }
    if (!playerKeys.has(getPlayerKey(line))) {
      throw new RuleError("Stats can be entered only for players on this game's rosters.");
    }
  }
  if (uniqBy(lines, line => `${getPlayerKey(line)}/${line.key}`).length < lines.length) {
    throw new BadRequestError('The same stat is listed twice for one player.');
  }
}

export async function getBoxScore(db: Database, viewer: Viewer, gameId: string): Promise<BoxScore> {
  return loadBoxScore(db, await getGame(db, viewer, gameId));
}

export function updateBoxScore(
  db: Database,
  viewer: Viewer,
  gameId: string,
  {lines}: UpdateBoxScoreRequest,
): Promise<BoxScore> {
  return db.transaction().execute(async trx => {
    await lockLeagueOfGame(trx, viewer, gameId);
    const game = await getGame(trx, viewer, gameId);
    if (game.status === 'cancelled' || game.status === 'forfeit' || listTeamIds(game).length < 2) {
      throw new RuleError("Stats can't be entered for a game that isn't being played.");
    }
    assertLinesAllowed(lines, await loadBoxScore(trx, game));

    await sql`
      with line as (
        select * from json_to_recordset(${JSON.stringify(lines)})
          as ("teamId" uuid, "userId" uuid, key text, value integer)
      ), deleted as (
        delete from stat_lines
        where game_id = ${gameId} and (team_id, user_id, key) in (
          select "teamId", "userId", key from line where value is null
        )
      )
      insert into stat_lines (game_id, team_id, user_id, key, value)
      select ${gameId}, "teamId", "userId", key, value from line where value is not null
      on conflict (game_id, team_id, user_id, key) do update set value = excluded.value
    `.execute(trx);
    await publishGameChanges(trx, viewer.schoolId, [game]);
    return loadBoxScore(trx, game);
  });
}
