import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {createCoalescer} from '../utils/coalescer';
import {getStandings} from './getStandings';

export function registerStandingsRoutes(api: Api, {db}: RouteContext): void {
  const coalesce = createCoalescer<string>();

  // Every watcher refetches after a score, so concurrent requests share one serialized table.
  api.get(
    '/leagues/:id/standings',
    {schema: {params: idParams}},
    async ({viewer, params}, reply) => {
      const body = await coalesce(`${viewer.schoolId}/${viewer.isAdmin}/${params.id}`, async () =>
        JSON.stringify(await getStandings(db, viewer, params.id)),
      );
      return reply.type('application/json').send(body);
    },
  );
}
