import {createPlayoffsSchema} from '@pinnie/contract/brackets';
import {
  gameDaySchema,
  postGameSchema,
  rainDaySchema,
  roundRobinSchema,
  slotPlanSchema,
  updateGameSchema,
} from '@pinnie/contract/scheduling';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {requireLeague} from '../schools/scope';
import {previewBracketSchedule, publishBracketSchedule} from './bracketSchedule';
import {createPlayoffs} from './createPlayoffs';
import {listEligibleTeams} from './eligibleTeams';
import {listMakeups} from './listMakeups';
import {getPlayoffField} from './playoffField';
import {postGame} from './postGame';
import {listRainDayGames, rainOutDay} from './rainDay';
import {previewRoundRobin, publishRoundRobin} from './roundRobin';
import {updateGame} from './updateGame';
import {listVenues} from './venues';

export function registerSchedulingRoutes(api: Api, {db}: RouteContext): void {
  const config = {access: 'admin'} as const;

  api.post('/games', {config, schema: {body: postGameSchema}}, ({viewer, body}) =>
    postGame(db, viewer, body),
  );

  api.patch(
    '/games/:id',
    {config, schema: {params: idParams, body: updateGameSchema}},
    ({viewer, params, body}) => updateGame(db, viewer, params.id, body),
  );

  api.get('/games/makeups', {config}, ({viewer}) => listMakeups(db, viewer));

  api.get('/venues', {config}, ({viewer}) => listVenues(db, viewer));

  api.get('/rain-day', {config, schema: {querystring: gameDaySchema}}, ({viewer, query}) =>
    listRainDayGames(db, viewer, query),
  );

  api.post('/rain-day', {config, schema: {body: rainDaySchema}}, ({viewer, body}) =>
    rainOutDay(db, viewer, body),
  );

  api.get(
    '/leagues/:id/eligible-teams',
    {config, schema: {params: idParams}},
    async ({viewer, params}) => {
      await requireLeague(db, viewer, params.id);
      return listEligibleTeams(db, params.id);
    },
  );

  const roundRobinOptions = {config, schema: {params: idParams, body: roundRobinSchema}};
  api.post('/leagues/:id/schedule', roundRobinOptions, ({viewer, params, body}) =>
    publishRoundRobin(db, viewer, params.id, body),
  );
  api.post('/leagues/:id/schedule/preview', roundRobinOptions, ({viewer, params, body}) =>
    previewRoundRobin(db, viewer, params.id, body),
  );

  const bracketOptions = {config, schema: {params: idParams, body: slotPlanSchema}};
  api.post('/leagues/:id/bracket/schedule', bracketOptions, ({viewer, params, body}) =>
    publishBracketSchedule(db, viewer, params.id, body),
  );
  api.post('/leagues/:id/bracket/schedule/preview', bracketOptions, ({viewer, params, body}) =>
    previewBracketSchedule(db, viewer, params.id, body),
  );

  api.get('/leagues/:id/playoff-field', {config, schema: {params: idParams}}, ({viewer, params}) =>
    getPlayoffField(db, viewer, params.id),
  );

  api.post(
    '/leagues/:id/playoffs',
    {config, schema: {params: idParams, body: createPlayoffsSchema}},
    ({viewer, params, body}) => createPlayoffs(db, viewer, params.id, body),
  );
}
