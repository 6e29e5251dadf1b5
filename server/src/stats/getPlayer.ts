import type {Player} from '@pinnie/contract/stats';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../db/database';
import {NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {IS_ON_LEAGUE_ROSTER} from '../leagues/leagueRoster';
import {isLeagueVisible} from '../schools/scope';
import {GAMES_PLAYED, selectCountedStatLines, STAT_TOTAL} from './queries';
import {computeFiguresByKey} from './statFigures';

function selectCurrentTeams(db: Database, userId: string) {
  return db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['teamId', 'name as teamName', 'role', 'jersey'])
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .orderBy('name');
}

/** Selects each league and team pair in which the player is on the roster or has stat lines. */
function selectSeasons(db: Database, viewer: Viewer, userId: string) {
  const rostered = db
    .selectFrom('teamMembers')
    .innerJoin('registrations', 'registrations.teamId', 'teamMembers.teamId')
    .innerJoin('leagues', 'leagues.id', 'leagueId')
    .select(['leagueId', 'teamMembers.teamId'])
    .where('userId', '=', userId)
    .where('registrations.status', '=', 'approved')
    .where(IS_ON_LEAGUE_ROSTER);
  const withStatLines = selectCountedStatLines(db)
    .select(['leagueId', 'teamId'])
    .where('userId', '=', userId);

  return db
    .selectFrom(rostered.union(withStatLines).as('seasons'))
    .innerJoin('leagues', 'leagues.id', 'leagueId')
    .innerJoin('sports', 'sports.id', 'sportId')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select([
      'leagueId',
      'leagues.name as leagueName',
      'season',
      'icon as sportIcon',
      'teamId',
      'teams.name as teamName',
      'statKeys',
    ])
    .where(isLeagueVisible(viewer))
    .orderBy('regCloses', 'desc')
    .orderBy('leagues.name')
    .orderBy('teams.name');
}

export async function getPlayer(db: Database, viewer: Viewer, userId: string): Promise<Player> {
  const linesBySeason = selectCountedStatLines(db)
    .select(['leagueId', 'teamId'])
    .where('userId', '=', userId)
    .groupBy(['leagueId', 'teamId']);
  const linesByKey = linesBySeason.select('key').groupBy('key');

  const {email, seasons, gameCounts, totals, ...player} = await db
    .selectFrom('users')
    .select([
      'id',
      'displayName',
      'photoUrl',
      'isAdmin',
      'email',
      jsonArrayFrom(selectCurrentTeams(db, userId)).as('teams'),
      jsonArrayFrom(selectSeasons(db, viewer, userId)).as('seasons'),
      jsonArrayFrom(linesBySeason.select(GAMES_PLAYED.as('gamesPlayed'))).as('gameCounts'),
      jsonArrayFrom(linesByKey.select(STAT_TOTAL.as('total'))).as('totals'),
    ])
    .where('id', '=', userId)
    .where('schoolId', '=', viewer.schoolId)
    .executeTakeFirstOrThrow(() => new NotFoundError('player'));

  const seasonLines = seasons.map(({statKeys, ...season}) => {
    const isInSeason = (row: {leagueId: string; teamId: string}) =>
      row.leagueId === season.leagueId && row.teamId === season.teamId;
    const gamesPlayed = gameCounts.find(isInSeason)?.gamesPlayed ?? 0;
    const stats = computeFiguresByKey(statKeys, totals.filter(isInSeason), gamesPlayed);
    return {...season, gamesPlayed, stats};
  });
  const canSeeEmail = viewer.isAdmin || viewer.userId === userId;
  return {...player, email: canSeeEmail ? email : null, seasonLines};
}
