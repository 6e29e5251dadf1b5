import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {LIMITS} from '@pinnie/contract/limits';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {publishChange, publishFrames} from '../../src/realtime/events';
import {createApiClient} from '../support/apiClient';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const {admin, createUser} = await createCampus(server);

test('a wrong token is refused before the upgrade', async () => {
  await expect(createApiClient(server.origin, 'wrong').openSocket()).rejects.toThrow('401');
});

test.each(['not json', 'null', '[]', '{}', '{"type":"constructor"}', '{"type":"ack","id":"x"}'])(
  'the frame %s is answered with an error',
  async payload => {
    const {socket, waitForFrame} = await admin.openSocket();
    socket.send(payload);
    expect((await waitForFrame({type: 'error'})).message).not.toMatch(/our side/);
  },
);

test('a frame over the limit closes the socket with code 1009', async () => {
  const {socket} = await admin.openSocket();
  socket.send('x'.repeat(LIMITS.socketFrameBytes + 1));
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1009);
});

test('a burst of frames is handled completely and in order', async () => {
  const {send, listFrames} = await admin.openSocket();
  const requestIds = range(500).map(String);
  requestIds.forEach(requestId => send({type: 'unknown', requestId}));
  await expect
    .poll(() => listFrames({type: 'error'}).map(frame => frame.requestId))
    .toEqual(requestIds);
});

test('a client that stops reading is disconnected, while one that reads misses nothing', async () => {
  const user = await createUser();
  const [stalled, reading] = [await user.openSocket(), await user.openSocket()];
  stalled.socket.pause();

  // About 28 MB, which exceeds the kernel's socket buffers and then the server's own limit.
  for (const batchIndex of range(80)) {
    const frames = range(50).map(index => ({
      type: 'error',
      requestId: `${batchIndex}/${index}`,
      message: 'x'.repeat(7000),
    }));
    await publishFrames(server.db, {userIds: [user.id]}, frames);
    await reading.waitForFrame({requestId: `${batchIndex}/49`});
  }
  stalled.socket.resume();
  await once(stalled.socket, 'close');

  expect(stalled.listFrames({type: 'error'}).length).toBeLessThan(4000);
  expect(reading.listFrames({type: 'error'})).toHaveLength(4000);
});

test('a change to more resources than one NOTIFY payload holds arrives completely', async () => {
  const user = await createUser();
  const {listFrames} = await user.openSocket();
  const resources = range(300).map(() => ({type: 'Registrations', id: randomUUID()}));

  await publishChange(server.db, {userIds: [user.id]}, resources);

  await expect
    .poll(() => listFrames({type: 'changed'}).flatMap(frame => frame.resources))
    .toEqual(expect.arrayContaining(resources));
});
