import {postGameSchema} from '@pinnie/contract/scheduling';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {listMakeups} from './listMakeups';
import {postGame} from './postGame';

export function registerSchedulingRoutes(api: Api, {db}: RouteContext): void {
  api.get('/games/makeups', {config: {access: 'admin'}}, ({viewer}) => listMakeups(db, viewer));

  api.post(
    '/games',
    {config: {access: 'admin'}, schema: {body: postGameSchema}},
    ({viewer, body}) => postGame(db, viewer, body),
  );
}
