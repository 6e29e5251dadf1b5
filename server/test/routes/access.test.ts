import {randomUUID} from 'node:crypto';
import {subscribe} from 'node:diagnostics_channel';
import {uniq} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {createSession} from '../../src/accounts/sessions';
import {createApiClient} from '../support/apiClient';
import {startTestServer} from '../support/testServer';
import {createRouteFixture} from './routeFixture';
import {createRouteSender} from './routeSender';
import {listRouteCases, SUCCESS} from './routeTable';

const registeredRoutes = [];
// Fastify publishes each new instance on this channel, before it has any route.
subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onRoute', ({method, routePath}) => {
    if (method !== 'HEAD' && method !== 'OPTIONS') {
      registeredRoutes.push(`${method} ${routePath}`);
    }
  }),
);
const server = await startTestServer();
const fixture = await createRouteFixture(server);
const otherSchool = await createRouteFixture(server);
const {ids, admin, captain, player, otherCaptain} = fixture;

async function createUserWithoutSchool() {
  const {id} = await server.db
    .insertInto('users')
    .values({email: `undecided@${fixture.domain}`})
    .returning('id')
    .executeTakeFirstOrThrow();
  return createApiClient(server.origin, await createSession(server.db, id));
}

const callers = {
  noToken: createApiClient(server.origin),
  noSchool: await createUserWithoutSchool(),
  otherSchoolAdmin: otherSchool.admin,
  player,
  otherCaptain,
  captain,
  admin,
};
const routeCases = listRouteCases(fixture);
const sendRouteRequest = await createRouteSender(server.db);

/** Lists the cases that use `ids[idName]`, with `replacementId` in its place. */
function listCasesWithId(idName, replacementId) {
  return listRouteCases({...fixture, ids: {...ids, [idName]: replacementId}})
    .filter(routeCase => JSON.stringify(routeCase).includes(replacementId))
    .map(routeCase => ({...routeCase, idName, replacementId}));
}

test('the table lists every route', () => {
  expect(uniq(routeCases.map(({route}) => route)).sort()).toEqual(registeredRoutes.toSorted());
});

test.each(routeCases)('$route answers each kind of caller as listed', async routeCase => {
  const statuses = {};
  for (const [callerName, client] of Object.entries(callers)) {
    const {status} = await sendRouteRequest(client, routeCase);
    statuses[callerName] = status < 400 ? SUCCESS : status;
  }
  expect(statuses).toEqual(routeCase.expectedStatuses);
});

describe('another school', () => {
  // A photo's id is its credential.
  const foreignCases = Object.entries(otherSchool.ids)
    .filter(([idName]) => idName !== 'photo')
    .flatMap(([idName, foreignId]) => listCasesWithId(idName, foreignId));

  test.each(foreignCases)('$route refuses its $idName like an unknown id', async routeCase => {
    const client = routeCase.expectedStatuses.admin === SUCCESS ? admin : captain;
    const unknownCase = JSON.parse(
      JSON.stringify(routeCase).replaceAll(routeCase.replacementId, randomUUID()),
    );

    const response = await sendRouteRequest(client, routeCase);

    expect(response.status).toBeOneOf([404, 409]);
    expect(response).toEqual(await sendRouteRequest(client, unknownCase));
  });

  test.each(routeCases)("$route gives its admin none of this school's ids", async routeCase => {
    const body = JSON.stringify(await sendRouteRequest(otherSchool.admin, routeCase));
    expect(Object.keys(ids).filter(idName => body.includes(ids[idName]))).toEqual([]);
  });
});

describe('a draft league', () => {
  const draftCases = [
    ...['league', 'emptyLeague', 'tournament'].flatMap(idName =>
      listCasesWithId(idName, ids.draft),
    ),
    ...listCasesWithId('announcement', ids.draftAnnouncement),
    ...listCasesWithId('channel', ids.draftChannel),
  ].filter(routeCase => routeCase.expectedStatuses.captain === SUCCESS);

  test.each(draftCases)('is not found by a captain through $route', async routeCase => {
    expect((await sendRouteRequest(captain, routeCase)).status).toBe(404);
  });

  test.each(routeCases)("is absent from a captain's answer to $route", async routeCase => {
    expect(JSON.stringify(await sendRouteRequest(captain, routeCase))).not.toContain(ids.draft);
  });
});
