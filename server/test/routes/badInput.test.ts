import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';
import {createRouteFixture} from './routeFixture';
import {createRouteSender} from './routeSender';
import {listRouteCases} from './routeTable';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const EDGE_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 1e308],
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000bc',
    'half \ud83d',
    '%_\\\'"',
    'constructor',
    '9'.repeat(30),
    'x'.repeat(3000),
  ],
  ...['2030-02-30', '2000-01-01', '2999-12-31', '2999-12-31T23:59:59-12:00'],
  ...[[], [null], [[]], {}, {toString: 1}, {length: 1}],
  UNKNOWN_ID,
];
const GENERATED_VALUES = fc.sample(fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'})), 6);
const BAD_VALUES = [...EDGE_VALUES, ...GENERATED_VALUES];
const BAD_PARAMS = ['x', '\u0000', "' or 1=1", '9'.repeat(200), UNKNOWN_ID];
const BAD_BODIES = [undefined, null, 1, 'x', [], {}];

const server = await startTestServer();
const fixture = await createRouteFixture(server);
// A captain who is an admin passes every access check and has no rate limit.
const {captain} = fixture;
await fixture.admin.put(`/admins/${captain.id}`);
const sendRouteRequest = await createRouteSender(server.db);

/** Lists the copies of `value` in which one field or item, at any depth, is one of `badValues`. */
function listMutations(value, badValues = BAD_VALUES) {
  const listReplacements = child => [...badValues, ...listMutations(child, badValues)];
  if (Array.isArray(value)) {
    return value.flatMap((item, index) =>
      listReplacements(item).map(replacement => value.with(index, replacement)),
    );
  }
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([key, field]) =>
      listReplacements(field).map(replacement => ({...value, [key]: replacement})),
    );
  }
  return [];
}

/** Returns the requests that fail on the server, or that are refused without a message. */
async function listFailedRequests(requests) {
  const failedRequests = [];
  for (const request of requests) {
    const {status, body} = await sendRouteRequest(captain, request);
    if (status >= 500 || (status >= 400 && !body.message)) {
      failedRequests.push({status, ...request});
    }
  }
  return failedRequests;
}

test.each(listRouteCases(fixture))('$route survives bad input', async ({route, params, input}) => {
  const badBodies = route.startsWith('GET') ? [] : BAD_BODIES;
  const requests = [
    ...listMutations(params, BAD_PARAMS).map(badParams => ({route, params: badParams, input})),
    ...[...badBodies, ...listMutations(input)].map(badInput => ({route, params, input: badInput})),
  ];
  expect(await listFailedRequests(requests)).toEqual([]);
});

test.each([
  ['application/json', '{"name":', 400],
  ['application/json', '', 400],
  ['application/json', '{"__proto__": {"name": "Eels"}}', 400],
  ['text/plain', 'Eels', 400],
  ['application/xml', '<name/>', 415],
])('a body of type %s that reads %j is refused', async (contentType, body, expectedStatus) => {
  const response = await fetch(`${server.origin}/api/teams`, {
    method: 'POST',
    headers: {authorization: `Bearer ${captain.token}`, 'content-type': contentType},
    body,
  });
  expect(response.status).toBe(expectedStatus);
});

describe('the socket', () => {
  const channelId = fixture.ids.channel;

  test.each([
    {type: 'ping'},
    {type: 'ack', id: '1'},
    {type: 'join', channelId},
    {type: 'message', channelId, body: 'Hello', requestId: undefined},
  ])('survives bad $type frames', async frame => {
    const {send, waitForFrame, listFrames} = await captain.openSocket();

    [...BAD_VALUES, ...listMutations(frame)].forEach(send);
    // Frames are answered in order, so this answer is the last.
    send({type: 'unknown', requestId: 'last'});
    await waitForFrame({requestId: 'last'});

    const messages = listFrames({type: 'error'}).map(error => error.message);
    expect(messages).not.toContain('Something went wrong on our side. Try again.');
  });
});
