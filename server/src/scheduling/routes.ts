import {postGameSchema} from '@pinnie/contract/scheduling';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {postGame} from './postGame';

export function registerSchedulingRoutes(api: Api, {db}: RouteContext): void {
  api.post(
    '/games',
    {config: {access: 'admin'}, schema: {body: postGameSchema}},
    ({viewer, body}) => postGame(db, viewer, body),
  );
}
