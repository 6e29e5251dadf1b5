import {defineRoute} from '../defineRoute';

export const competitionRoutes = {
  League: defineRoute('leagues/:leagueId', () => import('../../scenes/league/LeagueScene')),
  Tiebreak: defineRoute(
    'leagues/:leagueId/ties/:teamId',
    () => import('../../scenes/tiebreak/TiebreakScene'),
  ),
  Game: defineRoute('games/:gameId', () => import('../../scenes/game/GameScene')),
  ScoreEntry: defineRoute(
    'admin/games/:gameId/score',
    () => import('../../scenes/score-entry/ScoreEntryScene'),
  ),
  BoxScoreEntry: defineRoute(
    'admin/games/:gameId/stats',
    () => import('../../scenes/box-score-entry/BoxScoreEntryScene'),
  ),
  ToScore: defineRoute('admin/to-score', () => import('../../scenes/to-score/ToScoreScene')),
  MySchedule: defineRoute('schedule', () => import('../../scenes/my-schedule/MyScheduleScene')),
  Notifications: defineRoute('notifications', () => import('../../scenes/inbox/InboxScene')),
};
