import {defineRoute} from '../defineRoute';

export const teamRoutes = {
  Team: defineRoute('teams/:teamId', () => import('../../scenes/team/TeamScene')),
  Registrations: defineRoute(
    'admin/leagues/:leagueId/registrations',
    () => import('../../scenes/registrations/RegistrationsScene'),
  ),
};
