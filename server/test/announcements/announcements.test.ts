import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;

const REQUEST = {title: 'Fields are open', body: 'See you tonight.\nBring water.'};
const postAnnouncement = (league, fields = {}, author = admin) =>
  author.post(`/leagues/${league.id}/announcements`, {...REQUEST, ...fields});
const listTitles = async (user, path) => (await user.get(path)).map(({title}) => title);
const listNotificationTexts = async user =>
  (await user.listNotifications('announcement')).map(({text}) => text);

describe('audience', () => {
  const createCaptain = status => async league => {
    const team = await campus.createTeam('Ants');
    await server.db
      .insertInto('registrations')
      .values({leagueId: league.id, teamId: team.id, status})
      .execute();
    return team.captain;
  };
  const createFreeAgent = active => async league => {
    const user = await campus.createUser();
    await server.db
      .insertInto('freeAgentPosts')
      .values({leagueId: league.id, userId: user.id, position: 'Any', skill: 3, note: '', active})
      .execute();
    return user;
  };

  test.each([
    ['includes a pending team', createCaptain('pending'), [REQUEST.title]],
    ['includes an approved team', createCaptain('approved'), [REQUEST.title]],
    ['includes an active free agent', createFreeAgent(true), [REQUEST.title]],
    ['excludes a rejected team', createCaptain('rejected'), []],
    ['excludes a withdrawn team', createCaptain('withdrawn'), []],
    ['excludes an inactive free agent', createFreeAgent(false), []],
    ['excludes other schoolmates', () => campus.createUser(), []],
  ])('%s', async (_name, createUser, expectedTitles) => {
    const league = await campus.createLeague();
    const user = await createUser(league);

    await postAnnouncement(league);

    expect(await listNotificationTexts(user)).toEqual(expectedTitles);
    expect(await listTitles(user, '/announcements')).toEqual(expectedTitles);
  });

  test('does not notify a member whose preference is off', async () => {
    const league = await campus.createLeague(['Ants']);
    const {captain} = league.teams.Ants;
    await captain.patch('/me', {notifyPrefs: {announcements: false}});

    await postAnnouncement(league);

    expect(await listNotificationTexts(captain)).toEqual([]);
  });
});

describe('writing', () => {
  test('stores and notifies once when a request is retried', async () => {
    const league = await campus.createLeague(['Ants']);

    const [first, second] = await Promise.all([postAnnouncement(league), postAnnouncement(league)]);

    expect(second.id).toBe(first.id);
    expect(await league.teams.Ants.captain.listNotifications('announcement')).toMatchObject([
      {announcementId: first.id, topic: league.name},
    ]);
  });

  test('an edit corrects the notification without sending another', async () => {
    const league = await campus.createLeague(['Ants']);
    const {id} = await postAnnouncement(league);

    const edited = await admin.patch(`/announcements/${id}`, {title: 'Fields are closed'});

    expect(edited).toMatchObject({body: REQUEST.body, editedAt: expect.any(String)});
    expect(await listNotificationTexts(league.teams.Ants.captain)).toEqual(['Fields are closed']);
  });

  test('an edit that changes nothing leaves editedAt null', async () => {
    const {id} = await postAnnouncement(await campus.createLeague());

    expect((await admin.patch(`/announcements/${id}`, REQUEST)).editedAt).toBeNull();
  });

  test('deletion removes the announcement with its notification', async () => {
    const league = await campus.createLeague(['Ants']);
    const {id} = await postAnnouncement(league);

    await admin.delete(`/announcements/${id}`);

    expect((await admin.request('GET', `/announcements/${id}`)).status).toBe(404);
    expect(await listNotificationTexts(league.teams.Ants.captain)).toEqual([]);
  });

  test.each([
    ['a blank title', {title: ' '}, 'Enter a title.'],
    ['a long title', {title: 'x'.repeat(81)}, 'Title can have at most 80 characters.'],
    ['a blank body', {body: '\n'}, 'Enter a message.'],
    ['a long body', {body: 'x'.repeat(2001)}, 'Message can have at most 2,000 characters.'],
  ])('refuses %s', async (_name, fields, message) => {
    await expect(postAnnouncement(await campus.createLeague(), fields)).rejects.toThrow(
      `400: ${message}`,
    );
  });

  test('forbids a player to post', async () => {
    const league = await campus.createLeague(['Ants']);

    await expect(postAnnouncement(league, {}, league.teams.Ants.captain)).rejects.toThrow(
      'returned 403',
    );
  });

  test.each(['PATCH', 'DELETE'])('forbids %s to a player', async method => {
    const {id} = await postAnnouncement(await campus.createLeague());
    const player = await campus.createUser();

    expect((await player.request(method, `/announcements/${id}`)).status).toBe(403);
  });
});

describe('reading', () => {
  test('pages newest first, without gaps or repeats', async () => {
    const league = await campus.createLeague();
    const path = `/leagues/${league.id}/announcements`;
    const titles = range(22).map(index => `Update ${index}`);
    for (const title of titles) {
      await postAnnouncement(league, {title});
    }

    const firstPage = await admin.get(path);

    expect(firstPage.map(({title}) => title)).toEqual(titles.slice(2).reverse());
    expect(await listTitles(admin, `${path}?before=${firstPage.at(-1).id}`)).toEqual([
      'Update 1',
      'Update 0',
    ]);
  });

  test("keeps an announcement, without the name, after its author's deletion", async () => {
    const author = await campus.createUser('Sam Reed', {isAdmin: true});
    const {id} = await postAnnouncement(await campus.createLeague(), {}, author);

    await server.db.deleteFrom('users').where('id', '=', author.id).execute();

    expect(await admin.get(`/announcements/${id}`)).toMatchObject({
      ...REQUEST,
      authorId: null,
      authorName: null,
    });
  });

  test("hides a draft league's announcement from players", async () => {
    const {id} = await postAnnouncement(await campus.createLeague([], {status: 'draft'}));
    const player = await campus.createUser();

    expect((await player.request('GET', `/announcements/${id}`)).status).toBe(404);
  });

  test.each(['GET', 'PATCH', 'DELETE'])(
    "answers 404 to %s by another school's admin",
    async method => {
      const {id} = await postAnnouncement(await campus.createLeague());
      const otherCampus = await createCampus(server);

      expect((await otherCampus.admin.request(method, `/announcements/${id}`)).status).toBe(404);
    },
  );

  test("an admin's feed has every league of that school, and no other", async () => {
    const otherCampus = await createCampus(server);
    await postAnnouncement(await campus.createLeague());
    await postAnnouncement(await otherCampus.createLeague(), {title: 'Ours'}, otherCampus.admin);

    expect(await listTitles(otherCampus.admin, '/announcements')).toEqual(['Ours']);
  });
});
