import {sql} from 'kysely';
import {registerAccessControl} from './accounts/accessControl';
import {registerAccountRoutes} from './accounts/routes';
import {registerAnnouncementRoutes} from './announcements/routes';
import {registerBracketRoutes} from './brackets/routes';
import {registerChatRoutes} from './chat/routes';
import type {RouteContext} from './context';
import {registerFreeAgentRoutes} from './free-agents/routes';
import {registerGameRoutes} from './games/routes';
import type {Api} from './http/api';
import {NotFoundError} from './http/errors';
import {registerLeagueRoutes} from './leagues/routes';
import {registerNotificationRoutes} from './notifications/routes';
import {registerSocketRoutes} from './realtime/routes';
import {registerRegistrationRoutes} from './registrations/routes';
import {registerResultRoutes} from './results/routes';
import {registerSchedulingRoutes} from './scheduling/routes';
import {registerStandingsRoutes} from './standings/routes';
import {registerStatsRoutes} from './stats/routes';
import {registerTeamRoutes} from './teams/routes';

export function registerApi(api: Api, context: RouteContext): void {
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-cache');
  });
  // A handler that resolves to undefined answers 204.
  api.addHook('onSend', (_request, reply, payload, done) => {
    if (payload === undefined && reply.statusCode === 200) {
      reply.status(204);
    }
    done();
  });
  api.setNotFoundHandler(() => {
    throw new NotFoundError('page');
  });
  registerAccessControl(api, context);

  api.get('/health', {config: {access: 'public'}}, async () => {
    await sql`select 1`.execute(context.db);
    return {status: 'ok'};
  });

  registerAccountRoutes(api, context);
  registerAnnouncementRoutes(api, context);
  registerBracketRoutes(api, context);
  registerChatRoutes(api, context);
  registerFreeAgentRoutes(api, context);
  registerGameRoutes(api, context);
  registerLeagueRoutes(api, context);
  registerNotificationRoutes(api, context);
  registerRegistrationRoutes(api, context);
  registerResultRoutes(api, context);
  registerSchedulingRoutes(api, context);
  registerSocketRoutes(api, context);
  registerStandingsRoutes(api, context);
  registerStatsRoutes(api, context);
  registerTeamRoutes(api, context);
}
