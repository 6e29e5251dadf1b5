import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';
import {
  addMinutes,
  listNotificationTexts,
  PLAN,
  START_TIME,
  TEAM_NAMES,
  updateRegistrations,
} from './support';

const server = await startTestServer();

async function createTournament() {
  const campus = await createCampus(server);
  const tournament = await campus.createTournament(TEAM_NAMES);
  return {
    campus,
    tournament,
    updateGame: async (label, body) =>
      campus.admin.patch(`/games/${(await tournament.getGame(label)).id}`, body),
    publishPlan: fields =>
      campus.admin.post(`/leagues/${tournament.id}/bracket/schedule`, {...PLAN, ...fields}),
  };
}

const listSlots = games => games.map(game => [game.bracketLabel, game.startsAt, game.venue]);

test('the first round of six teams gives byes to the top two seeds', async () => {
  const {admin} = await createCampus(server);
  expect(await admin.get('/brackets/first-round?teamCount=6')).toEqual({
    roundName: 'Quarterfinals',
    games: [
      {label: 'QF2', seeds: [4, 5]},
      {label: 'QF4', seeds: [3, 6]},
    ],
    byeSeeds: [1, 2],
  });
});

test("a bracket game's first time notifies its teams without marking it moved", async () => {
  const {tournament, updateGame} = await createTournament();
  expect((await updateGame('SF1', {startsAt: START_TIME, venue: 'Gym'})).movedAt).toBeNull();
  expect(await listNotificationTexts(tournament.teams.Dogs, 'moved')).toEqual([
    'Scheduled: Ants vs Dogs at Gym',
  ]);
});

test('a final that starts before its semifinal ends is a clash', async () => {
  const {updateGame} = await createTournament();
  await updateGame('Final', {startsAt: START_TIME});
  await expect(updateGame('SF2', {startsAt: addMinutes(600)})).rejects.toThrow(
    /409.*Final would start before SF2 has a winner/,
  );
});

test('a plan puts each round on a later day than the one before', async () => {
  const {publishPlan} = await createTournament();
  expect(listSlots(await publishPlan({times: ['19:00', '20:00']}))).toEqual([
    ['SF1', START_TIME, 'Field 1'],
    ['SF2', START_TIME, 'Field 2'],
    ['Final', '2030-03-12T23:00:00.000Z', 'Field 1'],
  ]);
});

test('a one-day tournament starts its final after the semifinals end', async () => {
  const {publishPlan} = await createTournament();
  const games = await publishPlan({
    times: ['19:00', '19:30', '20:00'],
    venues: ['A', 'B', 'C'],
    maxGamesPerDay: 2,
  });
  expect(games.at(-1)).toMatchObject({bracketLabel: 'Final', startsAt: addMinutes(60)});
});

test('repeating a plan changes no game', async () => {
  const {publishPlan} = await createTournament();
  await publishPlan();
  expect(await publishPlan()).toEqual([]);
});

test('a plan leaves a played game alone', async () => {
  const {campus, tournament, publishPlan} = await createTournament();
  await campus.saveScore(await tournament.getGame('SF1'), 2, 1);
  expect((await publishPlan()).map(game => game.bracketLabel)).toEqual(['SF2', 'Final']);
});

test('a plan without room for the final sets no time', async () => {
  const {tournament, publishPlan} = await createTournament();
  await expect(publishPlan({lastDay: PLAN.firstDay})).rejects.toThrow(
    /No room for 1 game: Winner of SF1/,
  );
  expect((await tournament.getGame('SF1')).startsAt).toBeNull();
});

test("rescheduling a withdrawn team's bracket game advances its opponent", async () => {
  const {tournament, updateGame} = await createTournament();
  await updateGame('SF1', {status: 'cancelled'});
  await updateRegistrations(server, [tournament.teams.Ants], {status: 'withdrawn'});

  expect((await updateGame('SF1', {status: 'scheduled'})).status).toBe('forfeit');
  expect((await tournament.getGame('Final')).homeName).toBe('Dogs');
});
