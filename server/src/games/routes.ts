import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {listViewerGames} from './listViewerGames';
import {getGame, listLeagueGames} from './queries';

export function registerGameRoutes(api: Api, {db}: RouteContext): void {
  api.get('/games/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getGame(db, viewer, params.id),
  );

  api.get('/leagues/:id/games', {schema: {params: idParams}}, ({viewer, params}) =>
    listLeagueGames(db, viewer, params.id),
  );

  api.get('/me/games', ({viewer}) => listViewerGames(db, viewer));
}
