import {once} from 'node:events';
import {WebSocket} from 'ws';
import {waitUntil} from './waitUntil';

async function openSocket(origin, token) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/ws?token=${token}`);
  const frames = [];
  socket.on('message', payload => frames.push(JSON.parse(payload)));
  await once(socket, 'open');

  const listFrames = expected =>
    frames.filter(frame => Object.entries(expected).every(([key, value]) => frame[key] === value));
  return {
    socket,
    listFrames,
    send: frame => socket.send(JSON.stringify(frame)),
    waitForFrame: expected =>
      waitUntil(`frame ${JSON.stringify(expected)}`, () => listFrames(expected)[0]),
  };
}

let requestCount = 0;

/** Alternates between the servers, as a load balancer does, when `origin` is a list. */
function pickOrigin(origin) {
  return Array.isArray(origin) ? origin[requestCount++ % origin.length] : origin;
}

/** `request` resolves to `{status, body}`. The verbs resolve to the body, and reject on an error status. */
export function createApiClient(origin, token = null) {
  async function request(method, path, body = undefined) {
    const response = await fetch(`${pickOrigin(origin)}/api${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {status: response.status, body: isJson ? JSON.parse(text) : null};
  }

  const createVerb =
    method =>
    async (path, body = undefined) => {
      const response = await request(method, path, body);
      if (response.status >= 300) {
        throw new Error(`${method} ${path} returned ${response.status}: ${response.body?.message}`);
      }
      return response.body;
    };

  return {
    token,
    request,
    get: createVerb('GET'),
    post: createVerb('POST'),
    put: createVerb('PUT'),
    patch: createVerb('PATCH'),
    delete: createVerb('DELETE'),
    openSocket: () => openSocket(pickOrigin(origin), token),
  };
}
