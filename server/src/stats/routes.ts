import type {LeagueStats} from '@pinnie/contract/stats';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams, leagueTeamParams} from '../http/validation';
import {createCoalescer} from '../utils/coalescer';
import {getLeagueStats} from './getLeagueStats';
import {getPlayer} from './getPlayer';
import {getTeamScoring} from './getTeamScoring';

export function registerStatsRoutes(api: Api, {db}: RouteContext): void {
  const coalesce = createCoalescer<LeagueStats>();

  // Every watcher refetches after a score, so concurrent requests share one computation.
  api.get('/leagues/:id/stats', {schema: {params: idParams}}, ({viewer, params}) =>
    coalesce(`${viewer.schoolId}/${viewer.isAdmin}/${params.id}`, () =>
      getLeagueStats(db, viewer, params.id),
    ),
  );

  api.get(
    '/leagues/:id/teams/:teamId/scoring',
    {schema: {params: leagueTeamParams}},
    ({viewer, params}) => getTeamScoring(db, viewer, params.id, params.teamId),
  );

  api.get('/players/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getPlayer(db, viewer, params.id),
  );
}
