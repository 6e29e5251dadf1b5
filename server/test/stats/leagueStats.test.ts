import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {rankLeaders} from '../../src/stats/rankLeaders';
import {createCampus} from '../support/campus';
import {createSeasonWithStats, saveStatLines} from '../support/stats';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const season = await createSeasonWithStats(campus);

const getStats = league => campus.admin.get(`/leagues/${league.id}/stats`);
const getLeaderboard = async (league, key) =>
  (await getStats(league)).leaderboards.find(leaderboard => leaderboard.key === key);
const getScoringPath = (league, team) => `/leagues/${league.id}/teams/${team.id}/scoring`;

test('ranks leaders by total', async () => {
  expect((await getLeaderboard(season.league, 'goals')).total).toMatchObject([
    {rank: 1, userId: season.striker.id, teamName: 'Ants', gamesPlayed: 2, total: 4},
    {rank: 2, userId: season.rival.id, teamName: 'Bees', gamesPlayed: 1, total: 3},
    {rank: 3, userId: season.winger.id, teamName: 'Ants', gamesPlayed: 1, total: 2},
  ]);
});

test('ranks leaders per game, with a shared rank for equal values', async () => {
  expect((await getLeaderboard(season.league, 'goals')).perGame).toMatchObject([
    {rank: 1, userId: season.rival.id, perGame: 3},
    {rank: 2, perGame: 2},
    {rank: 2, perGame: 2},
  ]);
});

test('omits a player whose total is 0', async () => {
  const {total} = await getLeaderboard(season.league, 'assists');
  expect(total.map(leader => leader.teamName)).toEqual(['Ants', 'Ants']);
});

test('limits a leaderboard to the top ten', () => {
  const players = range(1, 13).map(total => ({total}));
  expect(rankLeaders(players, 'total').map(leader => leader.total)).toEqual(range(12, 2, -1));
});

test('lists figures for the teams that have played', async () => {
  expect((await getStats(season.league)).teams).toMatchObject([
    {
      teamName: 'Ants',
      gamesPlayed: 2,
      scored: {total: 6, perGame: 3},
      conceded: {total: 5, perGame: 2.5},
      stats: expect.arrayContaining([{key: 'assists', total: 2, perGame: 1}]),
    },
    {teamName: 'Bees', gamesPlayed: 2, scored: {total: 5}, conceded: {total: 6}},
  ]);
});

test('a live game and a forfeit do not count', async () => {
  const {league, striker} = await createSeasonWithStats(campus);
  const expectedStats = await getStats(league);

  const liveGame = await league.postGame('Ants', 'Cats');
  await campus.saveScore(liveGame, 9, 0, {final: false});
  await saveStatLines(campus.admin, liveGame, [[league.teams.Ants, striker, {goals: 9}]]);
  const forfeitedGame = await league.postGame('Bees', 'Cats');
  await campus.admin.post(`/games/${forfeitedGame.id}/forfeit`, {teamIds: [league.teams.Cats.id]});

  expect(await getStats(league)).toEqual(expectedStats);
});

test('a reopened game stops counting', async () => {
  const {league, striker, firstGame} = await createSeasonWithStats(campus);

  await campus.admin.post(`/games/${firstGame.id}/reopen`, {version: firstGame.version});

  expect((await getLeaderboard(league, 'goals')).total).toMatchObject([
    {userId: striker.id, gamesPlayed: 1, total: 1},
  ]);
});

test("a deleted account's stat lines count only for its team", async () => {
  const {league, winger} = await createSeasonWithStats(campus);
  const expectedTeams = (await getStats(league)).teams;

  await winger.delete('/me');

  expect((await getStats(league)).teams).toEqual(expectedTeams);
  expect((await getLeaderboard(league, 'goals')).total).toMatchObject([{total: 4}, {total: 3}]);
});

test("a team's scoring lists home and away games from its own side", async () => {
  const {league} = season;
  expect(await campus.admin.get(getScoringPath(league, league.teams.Ants))).toEqual({
    gamesPlayed: 2,
    scored: {total: 6, perGame: 3},
    conceded: {total: 5, perGame: 2.5},
    games: [
      {gameId: season.firstGame.id, opponentName: 'Bees', scored: 5, conceded: 3},
      {gameId: season.secondGame.id, opponentName: 'Bees', scored: 1, conceded: 2},
    ],
  });
});

test('a deleted team keeps its scoring', async () => {
  const {league, striker, winger} = await createSeasonWithStats(campus);

  await winger.delete('/me');
  await striker.delete('/me');

  const {scored} = await campus.admin.get(getScoringPath(league, league.teams.Ants));
  expect(scored.total).toBe(6);
});

test('stats answer 404 to another school', async () => {
  const {league, striker} = season;
  const {admin} = await createCampus(server);

  const responses = await Promise.all([
    admin.request('GET', `/leagues/${league.id}/stats`),
    admin.request('GET', getScoringPath(league, league.teams.Ants)),
    admin.request('GET', `/players/${striker.id}`),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});
