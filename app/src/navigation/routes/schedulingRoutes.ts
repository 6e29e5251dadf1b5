import {defineRoute} from '../defineRoute';

export const schedulingRoutes = {
  PostGame: defineRoute(
    'admin/leagues/:leagueId/post-game',
    () => import('../../scenes/post-game/PostGameScene'),
  ),
  MoveGame: defineRoute(
    'admin/games/:gameId/move',
    () => import('../../scenes/move-game/MoveGameScene'),
  ),
  CancelGame: defineRoute(
    'admin/games/:gameId/cancel',
    () => import('../../scenes/cancel-game/CancelGameScene'),
  ),
  GenerateSchedule: defineRoute(
    'admin/leagues/:leagueId/schedule',
    () => import('../../scenes/generate-schedule/GenerateScheduleScene'),
  ),
  SeedBracket: defineRoute(
    'admin/leagues/:leagueId/bracket',
    () => import('../../scenes/seed-bracket/SeedBracketScene'),
  ),
  CreatePlayoffs: defineRoute(
    'admin/leagues/:leagueId/playoffs',
    () => import('../../scenes/create-playoffs/CreatePlayoffsScene'),
  ),
  RainDay: defineRoute('admin/rain-day', () => import('../../scenes/rain-day/RainDayScene')),
  Makeups: defineRoute('admin/make-ups', () => import('../../scenes/makeups/MakeupsScene')),
};
