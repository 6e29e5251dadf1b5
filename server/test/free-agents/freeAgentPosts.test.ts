import {beforeEach, describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {
  addRegistration,
  answerRequest,
  buildRefusal,
  FREE_AGENT_POST,
  sendInvite,
  setRegistrationStatus,
} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
let league;
let author;

const listPosts = () => campus.admin.get(`/leagues/${league.id}/free-agents`);
const withdrawPost = user => user.delete(`/leagues/${league.id}/free-agents/me`);
const savePost = (user, fields = {}) =>
  user.request('POST', `/leagues/${league.id}/free-agents`, {...FREE_AGENT_POST, ...fields});

beforeEach(async () => {
  league = await campus.createLeague(['Ants', 'Bees']);
  author = await campus.createUser('Jo Park');
  await savePost(author);
});

describe('a post', () => {
  test("is listed with its author's name", async () => {
    expect(await listPosts()).toMatchObject([
      {...FREE_AGENT_POST, displayName: 'Jo Park', active: true},
    ]);
  });

  test('is edited by saving it again', async () => {
    await savePost(author, {skill: 5});
    expect(await listPosts()).toMatchObject([{skill: 5}]);
  });

  test("is withdrawn without affecting another user's post", async () => {
    const otherAuthor = await campus.createUser();
    await savePost(otherAuthor);
    await withdrawPost(author);
    expect(await listPosts()).toMatchObject([{userId: otherAuthor.id}]);
  });

  test('is reactivated by saving it after withdrawal', async () => {
    await withdrawPost(author);
    await savePost(author);
    expect(await listPosts()).toHaveLength(1);
  });

  test.each([{skill: 0}, {skill: 6}, {skill: 2.5}, {position: ' '}, {note: 'x'.repeat(281)}])(
    'is invalid with %o',
    async fields => {
      expect((await savePost(author, fields)).status).toBe(400);
    },
  );

  test('is refused for a member of an approved team', async () => {
    expect(await savePost(league.teams.Ants.captain)).toEqual(
      buildRefusal(`You already play for Ants in ${league.name}.`),
    );
  });

  test('is allowed in an active league', async () => {
    await campus.admin.patch(`/leagues/${league.id}`, {status: 'active'});
    expect((await savePost(author)).status).toBe(200);
  });

  test('is refused in a completed league', async () => {
    await campus.admin.patch(`/leagues/${league.id}`, {status: 'active'});
    await campus.admin.patch(`/leagues/${league.id}`, {status: 'completed'});
    expect((await savePost(author)).status).toBe(409);
  });

  test('is refused for a user of another school', async () => {
    expect((await savePost((await createCampus(server)).admin)).status).toBe(404);
  });
});

describe('a post is deactivated when its author', () => {
  test('accepts an invite from an approved team', async () => {
    await answerRequest(author, await sendInvite(league.teams.Ants, author), 'accepted');
    expect(await listPosts()).toEqual([]);
  });

  test('joins a forming team', async () => {
    const team = await campus.createTeam('Cats', {leagueId: league.id});
    await team.addMember(author);
    expect(await listPosts()).toEqual([]);
  });

  test('creates a forming team', async () => {
    await author.post('/teams', {name: 'Cats', leagueId: league.id});
    expect(await listPosts()).toEqual([]);
  });

  test('is on a team that becomes approved', async () => {
    const team = await campus.createTeam('Cats');
    await team.addMember(author);
    await setRegistrationStatus(campus.admin, await addRegistration(team, league), 'approved');
    expect(await listPosts()).toEqual([]);
  });
});

test('a post stays active when its author joins a team in another league', async () => {
  const {teams} = await campus.createLeague(['Cats']);
  await teams.Cats.addMember(author);
  expect(await listPosts()).toHaveLength(1);
});
