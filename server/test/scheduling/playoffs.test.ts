import {describeMatchup} from '@pinnie/contract/outcomes';
import {expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';
import {
  createDivision,
  createIsolatedSeason,
  listNotificationTexts,
  updateRegistrations,
} from './support';

const server = await startTestServer();

async function createSeason() {
  const {admin, league} = await createIsolatedSeason(server);
  await league.playGame('Dogs', 'Ants', 3, 0);
  await league.playGame('Cats', 'Bees', 1, 0);
  const getField = () => admin.get(`/leagues/${league.id}/playoff-field`);
  return {
    admin,
    league,
    getField,
    listFieldNames: async () => (await getField()).teams.map(team => team.teamName),
    createPlayoffs: (teamNames, name = 'Playoffs') =>
      admin.post(`/leagues/${league.id}/playoffs`, {
        name,
        teamIds: teamNames.map(teamName => league.teams[teamName].id),
      }),
  };
}

test('the field follows the standings, without withdrawn or deleted teams', async () => {
  const {league, listFieldNames} = await createSeason();
  await updateRegistrations(server, [league.teams.Cats], {status: 'withdrawn'});
  await server.db
    .updateTable('teams')
    .set({deletedAt: new Date()})
    .where('id', '=', league.teams.Bees.id)
    .execute();
  expect(await listFieldNames()).toEqual(['Dogs', 'Ants']);
});

test('divisions are interleaved by rank', async () => {
  const {league, listFieldNames} = await createSeason();
  await createDivision(server, league, 'East', ['Ants', 'Bees']);
  await createDivision(server, league, 'West', ['Cats', 'Dogs']);
  expect(await listFieldNames()).toEqual(['Dogs', 'Bees', 'Cats', 'Ants']);
});

test("a withdrawn leader's seed passes to the next team of its division", async () => {
  const {league, listFieldNames} = await createSeason();
  await createDivision(server, league, 'East', ['Ants', 'Bees']);
  await createDivision(server, league, 'West', ['Cats', 'Dogs']);
  await updateRegistrations(server, [league.teams.Bees], {status: 'withdrawn'});
  expect(await listFieldNames()).toEqual(['Dogs', 'Ants', 'Cats']);
});

test('the field counts the games that have no result', async () => {
  const {league, getField} = await createSeason();
  await league.postGame('Ants', 'Bees');
  expect((await getField()).unscoredGameCount).toBe(1);
});

test('playoffs are an active, linked tournament in the given seed order', async () => {
  const {admin, league, createPlayoffs} = await createSeason();
  const playoffs = await createPlayoffs(['Cats', 'Dogs', 'Bees']);

  expect(playoffs).toMatchObject({
    type: 'tournament',
    status: 'active',
    parentLeagueId: league.id,
    teamCount: 3,
  });
  const {games} = await admin.get(`/leagues/${playoffs.id}/bracket`);
  expect(games.map(describeMatchup)).toEqual(['Dogs vs Bees', 'Cats vs Winner of SF2']);
});

test('simultaneous identical requests create one tournament and notify once', async () => {
  const {league, createPlayoffs} = await createSeason();
  const [first, second] = await Promise.all([
    createPlayoffs(['Dogs', 'Cats']),
    createPlayoffs(['Dogs', 'Cats']),
  ]);

  expect(second.id).toBe(first.id);
  expect(await listNotificationTexts(league.teams.Dogs, 'posted')).toEqual([
    'New game in the final: Dogs vs Cats',
    'New game: Dogs vs Ants at Field 1',
  ]);
});

test("a team enters only one of a league's playoffs", async () => {
  const {createPlayoffs} = await createSeason();
  await createPlayoffs(['Dogs', 'Cats'], 'Gold');
  await expect(createPlayoffs(['Cats', 'Bees'])).rejects.toThrow(/409.*already in Gold/);
});

test('the remaining teams can have a bracket of their own', async () => {
  const {createPlayoffs, listFieldNames} = await createSeason();
  await createPlayoffs(['Dogs', 'Cats'], 'Gold');
  expect(await createPlayoffs(await listFieldNames(), 'Silver')).toMatchObject({
    name: 'Silver',
    teamCount: 2,
  });
});

test('a player on two of the teams is named, and nothing is created', async () => {
  const {league, createPlayoffs, getField} = await createSeason();
  const {captain} = league.teams.Dogs;
  await server.db
    .insertInto('teamMembers')
    .values({teamId: league.teams.Cats.id, userId: captain.id, role: 'player'})
    .execute();

  await expect(createPlayoffs(['Dogs', 'Cats'])).rejects.toThrow(captain.displayName);
  expect((await getField()).existingPlayoffs).toEqual([]);
});

test('deleting playoffs returns their teams to the field', async () => {
  const {admin, createPlayoffs, listFieldNames} = await createSeason();
  const playoffs = await createPlayoffs(['Dogs', 'Cats']);

  await admin.delete(`/leagues/${playoffs.id}`);

  expect(await listFieldNames()).toEqual(['Dogs', 'Cats', 'Bees', 'Ants']);
});

test('the players of deleted playoffs are notified', async () => {
  const {admin, league, createPlayoffs} = await createSeason();
  const playoffs = await createPlayoffs(['Dogs', 'Cats'], 'Spring Cup');

  await admin.delete(`/leagues/${playoffs.id}`);

  expect(await listNotificationTexts(league.teams.Cats, 'moved')).toEqual([
    'Spring Cup is cancelled',
  ]);
});

test('playoffs cannot be deleted once a game has begun', async () => {
  const {admin, createPlayoffs} = await createSeason();
  const playoffs = await createPlayoffs(['Dogs', 'Cats']);
  const [final] = await admin.get(`/leagues/${playoffs.id}/games`);
  await admin.post(`/games/${final.id}/score`, {homeScore: 0, awayScore: 0, final: false});

  await expect(admin.delete(`/leagues/${playoffs.id}`)).rejects.toThrow('a game has begun');
});
