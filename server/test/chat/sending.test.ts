import {LIMITS} from '@pinnie/contract/limits';
import {countBy, range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {joinChat} from '../support/chat';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);

async function createTeamChat() {
  const team = await campus.createTeam('Ants');
  return {team, chat: await joinChat(team.captain, team)};
}

test('a delivered message equals the stored one and marks an admin author', async () => {
  const league = await campus.createLeague(['Ants']);
  const {captain} = league.teams.Ants;
  const captainChat = await joinChat(captain, league);

  await (await joinChat(campus.admin, league)).sendMessage('Fields are open');

  const {type, ...message} = await captainChat.waitForFrame({type: 'message'});
  expect(await captain.get(captainChat.messagesPath)).toEqual([message]);
  expect(message).toMatchObject({
    authorId: campus.admin.id,
    authorName: 'Rec Sports',
    authorIsAdmin: true,
    body: 'Fields are open',
  });
});

test.each([
  ['surrounding whitespace', '  Hi\nthere \n', 'Hi\nthere'],
  ['a NUL byte and an unpaired surrogate', 'a\u0000b\ud83d', 'ab'],
  ['markup', "<b>'; drop table messages</b>", "<b>'; drop table messages</b>"],
  ['2,000 three-byte characters', '球'.repeat(2000), '球'.repeat(2000)],
])('stores a body with %s', async (_description, body, expectedBody) => {
  const {chat} = await createTeamChat();
  await chat.sendMessage(body);
  expect(await chat.listStoredBodies()).toEqual([expectedBody]);
});

test.each([
  ['blank', ' \n ', 'Write a message.'],
  ['too long', 'x'.repeat(2001), 'A message can have at most 2,000 characters.'],
  ['not a string', {text: 'Hi'}, 'A message must be text.'],
])('refuses a body that is %s', async (_description, body, message) => {
  const {chat} = await createTeamChat();
  expect(await chat.sendMessage(body)).toMatchObject({type: 'error', message});
  expect(await chat.listStoredBodies()).toEqual([]);
});

test('concurrent sends with one requestId post once and are all acknowledged', async () => {
  const {team, chat} = await createTeamChat();
  const chats = await Promise.all(range(4).map(() => joinChat(team.captain, team)));

  const answers = await Promise.all(chats.map(other => other.sendMessage('Once', 'request-1')));

  expect(answers.map(answer => answer.messageId)).toEqual(['1', '1', '1', '1']);
  expect(await chat.listStoredBodies()).toEqual(['Once']);
});

test('a retry does not restore a deleted message', async () => {
  const {team, chat} = await createTeamChat();
  const {messageId} = await chat.sendMessage('Oops', 'request-1');
  await team.captain.delete(`${chat.messagesPath}/${messageId}`);

  await (await joinChat(team.captain, team)).sendMessage('Oops', 'request-1');

  expect(await chat.listStoredBodies()).toEqual([]);
});

test('two authors can use the same requestId', async () => {
  const {team, chat} = await createTeamChat();
  const teammateChat = await joinChat(await team.addMember(await campus.createUser()), team);

  await chat.sendMessage('First', 'request-1');
  await teammateChat.sendMessage('Second', 'request-1');

  expect(await chat.listStoredBodies()).toEqual(['First', 'Second']);
});

test("the rate limit spans a user's sockets and channels", async () => {
  const league = await campus.createLeague(['Ants']);
  const {Ants} = league.teams;
  const chats = [await joinChat(Ants.captain, Ants), await joinChat(Ants.captain, league)];

  const answers = await Promise.all(
    range(LIMITS.messagesPerMinute + 4).map(index => chats[index % 2].sendMessage('Spam')),
  );

  expect(countBy(answers, answer => answer.message ?? answer.type)).toEqual({
    sent: LIMITS.messagesPerMinute,
    "You're sending messages too fast. Try again in a minute.": 4,
  });
});
