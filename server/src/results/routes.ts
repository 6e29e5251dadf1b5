import {updateBoxScoreSchema} from '@pinnie/contract/boxScores';
import {
  forfeitSchema,
  reopenSchema,
  scoreSchema,
  type ResultRequest,
} from '@pinnie/contract/results';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams, parseInput} from '../http/validation';
import {requireLeagueOfGame} from '../schools/scope';
import {getBoxScore, updateBoxScore} from './boxScore';
import {listHistory} from './history';
import {listGamesToScore} from './listGamesToScore';
import {previewResult} from './previewResult';
import {recordResult} from './recordResult';

const REQUEST_PARSERS: Record<ResultRequest['action'], (body: unknown) => ResultRequest> = {
  score: body => ({action: 'score', ...parseInput(scoreSchema, body)}),
  forfeit: body => ({action: 'forfeit', ...parseInput(forfeitSchema, body)}),
  reopen: body => ({action: 'reopen', ...parseInput(reopenSchema, body)}),
};

export function registerResultRoutes(api: Api, {db}: RouteContext): void {
  for (const [action, parseRequest] of Object.entries(REQUEST_PARSERS)) {
    api.post(
      `/games/:id/${action}`,
      {config: {access: 'admin'}, schema: {params: idParams}},
      ({viewer, params, body}) => recordResult(db, viewer, params.id, parseRequest(body)),
    );

    api.post(
      `/games/:id/${action}/preview`,
      {config: {access: 'admin'}, schema: {params: idParams}},
      ({viewer, params, body}) => previewResult(db, viewer, params.id, parseRequest(body)),
    );
  }

  api.get('/games/to-score', {config: {access: 'admin'}}, ({viewer}) =>
    listGamesToScore(db, viewer),
  );

  api.get('/games/:id/history', {schema: {params: idParams}}, async ({viewer, params}) => {
    await requireLeagueOfGame(db, viewer, params.id);
    return listHistory(db, params.id);
  });

  api.get('/games/:id/box-score', {schema: {params: idParams}}, ({viewer, params}) =>
    getBoxScore(db, viewer, params.id),
  );

  api.patch(
    '/games/:id/box-score',
    {config: {access: 'admin'}, schema: {params: idParams, body: updateBoxScoreSchema}},
    ({viewer, params, body}) => updateBoxScore(db, viewer, params.id, body),
  );
}
