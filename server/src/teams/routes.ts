import {defineId} from '@pinnie/contract/fields';
import {
  answerJoinRequestSchema,
  createJoinRequestSchema,
  createTeamSchema,
  updateMemberSchema,
  updateTeamSchema,
} from '@pinnie/contract/teams';
import {object} from 'yup';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {RATE_LIMITS} from '../http/rateLimits';
import {idParams, leagueTeamParams} from '../http/validation';
import {createTeam} from './createTeam';
import {listPendingJoinRequests} from './joinRequestQueries';
import {answerJoinRequest, createJoinRequest} from './joinRequests';
import {removeMember, updateMember} from './manageRoster';
import {getTeam, getTeamByJoinCode, listLeagueTeams, listOwnTeams, listTeamGames} from './queries';
import {updateTeam} from './updateTeam';

const teamQuery = object({leagueId: defineId('League')});
const memberParams = object({
  teamId: defineId('Team').required(),
  userId: defineId('Player').required(),
});

export function registerTeamRoutes(api: Api, {db}: RouteContext): void {
  api.get('/me/teams', ({viewer}) => listOwnTeams(db, viewer));

  api.get('/leagues/:id/teams', {schema: {params: idParams}}, ({viewer, params}) =>
    listLeagueTeams(db, viewer, params.id),
  );

  api.get(
    '/leagues/:id/teams/:teamId/games',
    {schema: {params: leagueTeamParams}},
    ({viewer, params}) => listTeamGames(db, viewer, params.id, params.teamId),
  );

  api.post(
    '/teams',
    {config: {rateLimit: RATE_LIMITS.newTeam}, schema: {body: createTeamSchema}},
    ({viewer, body}) => createTeam(db, viewer, body),
  );

  api.get(
    '/teams/:id',
    {schema: {params: idParams, querystring: teamQuery}},
    ({viewer, params, query}) => getTeam(db, viewer, params.id, query.leagueId),
  );

  api.patch(
    '/teams/:id',
    {
      config: {rateLimit: RATE_LIMITS.teamWrite},
      schema: {params: idParams, body: updateTeamSchema},
    },
    ({viewer, params, body}) => updateTeam(db, viewer, params.id, body),
  );

  api.patch(
    '/teams/:teamId/members/:userId',
    {
      config: {rateLimit: RATE_LIMITS.teamWrite},
      schema: {params: memberParams, body: updateMemberSchema},
    },
    ({viewer, params, body}) => updateMember(db, viewer, params, body),
  );

  api.delete(
    '/teams/:teamId/members/:userId',
    {schema: {params: memberParams}},
    ({viewer, params}) => removeMember(db, viewer, params),
  );

  api.get('/team-links/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getTeamByJoinCode(db, viewer, params.id),
  );

  api.get('/me/join-requests', ({viewer}) => listPendingJoinRequests(db, viewer));

  api.post('/join-requests', {schema: {body: createJoinRequestSchema}}, ({viewer, body}) =>
    createJoinRequest(db, viewer, body),
  );

  api.patch(
    '/join-requests/:id',
    {schema: {params: idParams, body: answerJoinRequestSchema}},
    ({viewer, params, body}) => answerJoinRequest(db, viewer, params.id, body),
  );
}
