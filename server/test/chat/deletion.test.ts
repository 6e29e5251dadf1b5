import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {joinChat} from '../support/chat';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);

async function postInLeagueChannel() {
  const league = await campus.createLeague(['Ants'], {teamSize: 2});
  const [captain, author] = league.teams.Ants.members;
  const captainChat = await joinChat(captain, league);
  const {messageId} = await (await joinChat(author, league)).sendMessage('Oops');
  const messagePath = `${captainChat.messagesPath}/${messageId}`;
  return {captain, author, captainChat, messageId, messagePath};
}

test("an author's deletion removes the message and reaches the other members", async () => {
  const {author, captainChat, messageId, messagePath} = await postInLeagueChannel();

  await author.delete(messagePath);

  expect(await captainChat.waitForFrame({type: 'messageDeleted'})).toMatchObject({messageId});
  expect(await captainChat.listStoredBodies()).toEqual([]);
});

test('a repeated deletion succeeds', async () => {
  const {author, messagePath} = await postInLeagueChannel();
  await author.delete(messagePath);
  expect((await author.request('DELETE', messagePath)).status).toBe(204);
});

test("an admin deletes a player's message in a league channel", async () => {
  const {captainChat, messagePath} = await postInLeagueChannel();
  await campus.admin.delete(messagePath);
  expect(await captainChat.listStoredBodies()).toEqual([]);
});

test("a captain cannot delete a teammate's message", async () => {
  const {captain, captainChat, messagePath} = await postInLeagueChannel();
  expect((await captain.request('DELETE', messagePath)).status).toBe(403);
  expect(await captainChat.listStoredBodies()).toEqual(['Oops']);
});

test("an admin cannot delete a teammate's message in a team chat", async () => {
  const team = await campus.createTeam('Ants');
  const playingAdmin = await team.addMember(await campus.createUser('Deputy', {isAdmin: true}));
  const chat = await joinChat(team.captain, team);
  const {messageId} = await chat.sendMessage('Hello');

  const {status} = await playingAdmin.request('DELETE', `${chat.messagesPath}/${messageId}`);

  expect(status).toBe(403);
});

test('the id of a deleted message remains a valid after cursor', async () => {
  const {author, captainChat, messageId, messagePath} = await postInLeagueChannel();
  await author.delete(messagePath);
  await captainChat.sendMessage('Next');

  expect(await captainChat.listStoredBodies(`?after=${messageId}`)).toEqual(['Next']);
});

test('deleting an account deletes its messages, whose ids are not reused', async () => {
  const {author, captainChat, messageId} = await postInLeagueChannel();
  await author.delete('/me');
  await captainChat.sendMessage('Next');

  expect(await captainChat.listStoredBodies()).toEqual(['Next']);
  expect(await captainChat.listStoredBodies(`?after=${messageId}`)).toEqual(['Next']);
});
