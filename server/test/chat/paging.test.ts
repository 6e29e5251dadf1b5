import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {joinChat} from '../support/chat';
import {startTestServer} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';

const server = await startTestServer();
const campus = await createCampus(server);

const listNumbers = (first, last) => range(first, last + 1).map(String);

const team = await campus.createTeam('Ants');
const chat = await joinChat(team.captain, team);
await Promise.all(listNumbers(1, 55).map(body => chat.sendMessage(body)));

test.each([
  ['', listNumbers(6, 55)],
  ['?before=6', listNumbers(1, 5)],
  ['?after=0', listNumbers(1, 50)],
  ['?after=50', listNumbers(51, 55)],
  ['?after=55', []],
  ['?after=0&limit=500', listNumbers(1, 55)],
  ['?after=2&before=5', listNumbers(3, 4)],
])('the query "%s" returns its page, oldest first', async (query, expectedBodies) => {
  expect(await chat.listStoredBodies(query)).toEqual(expectedBodies);
});

test.each([
  'after=abc',
  'after=-1',
  'before=99999999999',
  'after=1&after=2',
  'limit=0',
  'limit=501',
])('the query "%s" is a 400', async query => {
  const {status} = await team.captain.request('GET', `${chat.messagesPath}?${query}`);
  expect(status).toBe(400);
});

async function startEightWriters() {
  const busyTeam = await campus.createTeam('Bees', {size: 8});
  const chats = await Promise.all(busyTeam.members.map(member => joinChat(member, busyTeam)));
  for (const writer of chats) {
    range(25).forEach(() =>
      writer.send({type: 'message', channelId: writer.channelId, body: 'Go'}),
    );
  }
  return {reader: busyTeam.captain, readerChat: chats[0]};
}

test('an after cursor skips nothing under eight concurrent writers', async () => {
  const {reader, readerChat} = await startEightWriters();
  const messageIds = [];

  await waitUntil('message 200', async () => {
    const page = await reader.get(`${readerChat.messagesPath}?after=${messageIds.at(-1) ?? 0}`);
    messageIds.push(...page.map(message => message.id));
    return messageIds.includes('200');
  });

  expect(messageIds).toEqual(listNumbers(1, 200));
});

test('a socket receives the messages of eight concurrent writers in order', async () => {
  const {readerChat} = await startEightWriters();

  await readerChat.waitForFrame({type: 'message', id: '200'});

  const messageIds = readerChat.listFrames({type: 'message'}).map(frame => frame.id);
  expect(messageIds).toEqual(listNumbers(1, 200));
});
