import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {findChannel, joinChat} from '../support/chat';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);

async function expectNoAccess(user, channelId) {
  const connection = await user.openSocket();
  connection.send({type: 'join', channelId, requestId: 'join'});
  connection.send({type: 'message', channelId, body: 'Hello', requestId: 'message'});
  const responses = await Promise.all([
    user.request('GET', `/channels/${channelId}/messages`),
    user.request('POST', `/channels/${channelId}/read`, {messageId: '1'}),
    user.request('DELETE', `/channels/${channelId}/messages/1`),
  ]);

  expect(await connection.waitForFrame({requestId: 'join'})).toMatchObject({type: 'error'});
  expect(await connection.waitForFrame({requestId: 'message'})).toMatchObject({type: 'error'});
  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  expect((await user.get('/channels')).map(channel => channel.id)).not.toContain(channelId);
}

async function expectNoDelivery(sender, formerMember) {
  await sender.sendMessage('Members only');
  await sender.waitForFrame({type: 'message', body: 'Members only'});

  // The error frame follows any chat frame that the same socket was sent before it.
  expect(await formerMember.sendMessage('Still here?')).toMatchObject({type: 'error'});
  expect(JSON.stringify(formerMember.listFrames({}))).not.toContain('Members only');
}

test('a team chat is closed to other players', async () => {
  const team = await campus.createTeam('Ants');
  await expectNoAccess(await campus.createUser(), (await findChannel(team.captain, team)).id);
});

test('a team chat is closed to admins', async () => {
  const team = await campus.createTeam('Ants');
  await expectNoAccess(campus.admin, (await findChannel(team.captain, team)).id);
});

test('a league channel is closed to players outside the league', async () => {
  const {id} = await findChannel(campus.admin, await campus.createLeague());
  await expectNoAccess(await campus.createUser(), id);
});

test("a league channel is closed to another school's admin", async () => {
  const {id} = await findChannel(campus.admin, await campus.createLeague());
  await expectNoAccess((await createCampus(server)).admin, id);
});

test('a pending team can write in the league channel', async () => {
  const league = await campus.createLeague();
  const team = await campus.createTeam('Ants');
  await team.captain.post('/registrations', {leagueId: league.id, teamId: team.id});

  const chat = await joinChat(team.captain, league);

  expect(await chat.sendMessage('Are we in?')).toMatchObject({type: 'sent'});
});

test('a free agent can write in the league channel', async () => {
  const league = await campus.createLeague();
  const agent = await campus.createUser();
  await agent.post(`/leagues/${league.id}/free-agents`, {position: 'Keeper', skill: 3, note: ''});

  const chat = await joinChat(agent, league);

  expect(await chat.sendMessage('Need a keeper?')).toMatchObject({type: 'sent'});
});

test('a rejected registration ends access on an open socket', async () => {
  const league = await campus.createLeague();
  const team = await campus.createTeam('Ants');
  const {id} = await team.captain.post('/registrations', {leagueId: league.id, teamId: team.id});
  const captainChat = await joinChat(team.captain, league);

  await campus.admin.patch(`/registrations/${id}`, {status: 'rejected'});

  await expectNoDelivery(await joinChat(campus.admin, league), captainChat);
});

test('removal from a team ends access on an open socket', async () => {
  const team = await campus.createTeam('Ants', {size: 2});
  const [captain, player] = team.members;
  const playerChat = await joinChat(player, team);

  await captain.delete(`/teams/${team.id}/members/${player.id}`);

  await expectNoDelivery(await joinChat(captain, team), playerChat);
  await expectNoAccess(player, playerChat.channelId);
});

test('losing the admin role ends access on an open socket', async () => {
  const league = await campus.createLeague();
  const deputy = await campus.createUser('Deputy', {isAdmin: true});
  const deputyChat = await joinChat(deputy, league);

  await campus.admin.delete(`/admins/${deputy.id}`);

  await expectNoDelivery(await joinChat(campus.admin, league), deputyChat);
});

test('an admin who also plays in the league receives each message once', async () => {
  const league = await campus.createLeague(['Ants']);
  const playingAdmin = await campus.createUser('Deputy', {isAdmin: true});
  await league.teams.Ants.addMember(playingAdmin);
  const chat = await joinChat(playingAdmin, league);

  await chat.sendMessage('First');
  await chat.sendMessage('Second');
  await chat.waitForFrame({type: 'message', body: 'Second'});

  expect(chat.listReceivedBodies()).toEqual(['First', 'Second']);
});
