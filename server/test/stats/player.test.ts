import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {createSeasonWithStats} from '../support/stats';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const season = await createSeasonWithStats(campus);

const getPlayer = (player, viewer = campus.admin) => viewer.get(`/players/${player.id}`);
const leaveTeam = (player, team) => player.delete(`/teams/${team.id}/members/${player.id}`);

test("lists a player's teams and season line", async () => {
  expect(await getPlayer(season.striker)).toMatchObject({
    teams: [{teamName: 'Ants', role: 'captain'}],
    seasonLines: [
      {
        leagueId: season.league.id,
        teamName: 'Ants',
        gamesPlayed: 2,
        stats: [
          {key: 'goals', total: 4, perGame: 2},
          {key: 'assists', total: 1, perGame: 0.5},
          {key: 'saves', total: 0, perGame: 0},
        ],
      },
    ],
  });
});

test('a rostered player without stat lines has a season line of zeros', async () => {
  const {seasonLines} = await getPlayer(season.league.teams.Cats.captain);
  expect(seasonLines).toMatchObject([{teamName: 'Cats', gamesPlayed: 0}]);
  expect(seasonLines[0].stats[0]).toEqual({key: 'goals', total: 0, perGame: 0});
});

test('shows the email only to that player and to admins', async () => {
  const {striker, winger} = season;
  expect((await getPlayer(winger, winger)).email).toBe(winger.email);
  expect((await getPlayer(winger, campus.admin)).email).toBe(winger.email);
  expect((await getPlayer(winger, striker)).email).toBeNull();
});

test('a player who leaves a team keeps the stats recorded with it', async () => {
  const {league, winger} = await createSeasonWithStats(campus);

  await leaveTeam(winger, league.teams.Ants);

  expect(await getPlayer(winger)).toMatchObject({
    teams: [],
    seasonLines: [{teamName: 'Ants', gamesPlayed: 1}],
  });
});

test('a completed league keeps the season line of a player who leaves afterwards', async () => {
  const league = await campus.createSeason(['Ants', 'Bees'], {teamSize: 2});
  const player = league.teams.Ants.members[1];
  await campus.admin.patch(`/leagues/${league.id}`, {status: 'completed'});

  await leaveTeam(player, league.teams.Ants);

  expect((await getPlayer(player)).seasonLines).toMatchObject([{leagueId: league.id}]);
});
