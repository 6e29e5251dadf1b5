import {defineRoute} from '../defineRoute';

export const teamRoutes = {
  Team: defineRoute('teams/:teamId', () => import('../../scenes/team/TeamScene')),
  CreateTeam: defineRoute('teams/new', () => import('../../scenes/team-form/CreateTeamScene')),
  EditTeam: defineRoute('teams/:teamId/edit', () => import('../../scenes/team-form/EditTeamScene')),
  EditJersey: defineRoute(
    'teams/:teamId/members/:userId/jersey',
    () => import('../../scenes/edit-jersey/EditJerseyScene'),
  ),
  InvitePlayers: defineRoute(
    'teams/:teamId/invite',
    () => import('../../scenes/invite-players/InvitePlayersScene'),
  ),
  JoinTeam: defineRoute('join/:joinCode', () => import('../../scenes/join-team/JoinTeamScene')),
  RegisterTeam: defineRoute(
    'leagues/:leagueId/register',
    () => import('../../scenes/register-team/RegisterTeamScene'),
  ),
  FindTeam: defineRoute(
    'leagues/:leagueId/find-team',
    () => import('../../scenes/find-team/FindTeamScene'),
  ),
  FreeAgents: defineRoute(
    'leagues/:leagueId/free-agents',
    () => import('../../scenes/free-agents/FreeAgentsScene'),
  ),
  FreeAgentPost: defineRoute(
    'leagues/:leagueId/free-agents/post',
    () => import('../../scenes/free-agents/FreeAgentPostScene'),
  ),
  Registrations: defineRoute(
    'admin/leagues/:leagueId/registrations',
    () => import('../../scenes/registrations/RegistrationsScene'),
  ),
  RejectRegistration: defineRoute(
    'admin/leagues/:leagueId/registrations/:registrationId/reject',
    () => import('../../scenes/registrations/RejectRegistrationScene'),
  ),
};
