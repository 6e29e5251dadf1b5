import {LIMITS} from '@pinnie/contract/limits';
import {beforeEach, describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {
  answerRequest,
  buildRefusal,
  getTeam,
  listMemberIds,
  listTeamNotificationTexts,
  sendInvite,
  sendRequest,
} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
let team;
let user;

beforeEach(async () => {
  team = await campus.createTeam('Ants');
  user = await campus.createUser('Jo Park');
});

describe('a request', () => {
  test('notifies the captain', async () => {
    await sendRequest(user, team);
    expect(await listTeamNotificationTexts(team.captain)).toEqual(['Jo Park asked to join Ants.']);
  });

  test('adds the user to the roster when the captain accepts', async () => {
    await answerRequest(team.captain, await sendRequest(user, team), 'accepted');
    expect(await listMemberIds(team)).toEqual([team.captain.id, user.id]);
  });

  test('notifies the user when the captain declines', async () => {
    await answerRequest(team.captain, await sendRequest(user, team), 'declined');
    expect(await listTeamNotificationTexts(user)).toEqual(['Ants declined your request to join.']);
  });

  test('cannot be accepted by its sender', async () => {
    expect((await answerRequest(user, await sendRequest(user, team), 'accepted')).status).toBe(403);
  });

  test('cannot be accepted after it is cancelled', async () => {
    const request = await sendRequest(user, team);
    await answerRequest(user, request, 'cancelled');
    expect(await answerRequest(team.captain, request, 'accepted')).toEqual(
      buildRefusal('That request was already cancelled.'),
    );
  });

  test('cannot be sent twice', async () => {
    await sendRequest(user, team);
    expect((await sendRequest(user, team)).status).toBe(409);
  });

  test('accepts a pending invite from the same team', async () => {
    const invite = await sendInvite(team, user);
    const response = await sendRequest(user, team);
    expect(response.body).toMatchObject({id: invite.body.id, status: 'accepted'});
  });

  test('is listed for its sender and the captain, but not for other members', async () => {
    const teammate = await team.addMember(await campus.createUser());
    await sendRequest(user, team);
    const expected = [{direction: 'request', teamName: 'Ants', displayName: 'Jo Park'}];
    expect(await user.get('/me/join-requests')).toMatchObject(expected);
    expect(await team.captain.get('/me/join-requests')).toMatchObject(expected);
    expect(await teammate.get('/me/join-requests')).toEqual([]);
  });
});

describe('an invite', () => {
  test('notifies the invited user', async () => {
    await sendInvite(team, user);
    expect(await listTeamNotificationTexts(user)).toEqual(['Ants invited you to join.']);
  });

  test('cannot be accepted by the captain', async () => {
    const response = await answerRequest(team.captain, await sendInvite(team, user), 'accepted');
    expect(response.status).toBe(403);
  });

  test('cannot be sent by a player', async () => {
    const player = await team.addMember(await campus.createUser());
    expect((await sendRequest(player, team, {userId: user.id})).status).toBe(403);
  });

  test('cannot be sent to a user of another school', async () => {
    expect((await sendInvite(team, (await createCampus(server)).admin)).status).toBe(404);
  });

  test("invalidates the new member's profile and channels when accepted", async () => {
    const connection = await user.openSocket();
    await answerRequest(user, await sendInvite(team, user), 'accepted');
    await expect
      .poll(() => connection.listFrames({type: 'changed'}).flatMap(frame => frame.resources))
      .toEqual(expect.arrayContaining([{type: 'Me'}, {type: 'Channels'}]));
  });
});

describe('a team that is not open to requests', () => {
  beforeEach(() => team.captain.patch(`/teams/${team.id}`, {openToRequests: false}));

  test('refuses a request without its joinCode', async () => {
    expect((await sendRequest(user, team)).status).toBe(409);
  });

  test("refuses a request with another team's joinCode", async () => {
    const {joinCode} = await getTeam(await campus.createTeam('Bees'));
    expect((await sendRequest(user, team, {joinCode})).status).toBe(409);
  });

  test('takes a request through its link', async () => {
    const {joinCode} = await getTeam(team);
    const response = await sendRequest(user, await user.get(`/team-links/${joinCode}`), {joinCode});
    expect(response.body).toMatchObject({teamId: team.id, status: 'pending'});
  });
});

describe('the rate limit', () => {
  async function insertHourlyMaximum(fields) {
    const recipient = await campus.createUser();
    const row = {
      teamId: team.id,
      userId: recipient.id,
      senderId: team.captain.id,
      direction: 'invite',
      ...fields,
    };
    const rows = Array(LIMITS.joinRequestsPerHour).fill(row);
    await server.db.insertInto('joinRequests').values(rows).execute();
  }

  test('refuses repeated invites to one user', async () => {
    for (let count = 0; count < LIMITS.joinRequestsPerRecipientPerHour; count++) {
      await answerRequest(team.captain, await sendInvite(team, user), 'cancelled');
    }
    expect((await sendInvite(team, user)).status).toBe(429);
  });

  test('refuses an invite above the hourly maximum', async () => {
    await insertHourlyMaximum({status: 'declined'});
    expect((await sendInvite(team, user)).status).toBe(429);
  });

  test('does not count accepted invites', async () => {
    await insertHourlyMaximum({status: 'accepted'});
    expect((await sendInvite(team, user)).status).toBe(200);
  });

  test('does not count invites older than an hour', async () => {
    await insertHourlyMaximum({status: 'declined', createdAt: new Date(Date.now() - 61 * 60_000)});
    expect((await sendInvite(team, user)).status).toBe(200);
  });
});
