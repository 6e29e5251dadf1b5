import {describeMatchup} from '@pinnie/contract/outcomes';
import {uniq} from 'es-toolkit';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';
import {
  addMinutes,
  createDivision,
  createIsolatedSeason,
  PLAN,
  START_TIME,
  updateRegistrations,
} from './support';

const server = await startTestServer();

const listPairs = games => games.map(game => [game.homeName, game.awayName].sort().join()).sort();

async function createSeason() {
  const {admin, campus, league} = await createIsolatedSeason(server);
  const path = `/leagues/${league.id}/schedule`;
  return {
    campus,
    league,
    publishPlan: fields => admin.post(path, {...PLAN, ...fields}),
    previewPlan: fields => admin.post(`${path}/preview`, {...PLAN, ...fields}),
  };
}

test('each round keeps its clock time across daylight saving', async () => {
  const {publishPlan} = await createSeason();
  expect(uniq((await publishPlan()).map(game => `${game.round} ${game.startsAt}`))).toEqual([
    '1 2030-03-06T00:00:00.000Z',
    '2 2030-03-12T23:00:00.000Z',
    '3 2030-03-19T23:00:00.000Z',
  ]);
});

test('a preview stores nothing and matches what is then published', async () => {
  const {league, previewPlan, publishPlan} = await createSeason();
  const preview = await previewPlan();
  expect(await league.listGames()).toEqual([]);
  expect(await publishPlan()).toMatchObject(preview.games);
});

test('publishing makes the league active and stores the game length', async () => {
  const {campus} = await createSeason();
  const {id} = await campus.createLeague(['Eels', 'Foxes']);
  await campus.admin.post(`/leagues/${id}/schedule`, {...PLAN, gameMinutes: 45});
  expect(await campus.admin.get(`/leagues/${id}`)).toMatchObject({
    status: 'active',
    gameMinutes: 45,
  });
});

test('a player gets one notification a game, all in one batch', async () => {
  const {league, publishPlan} = await createSeason();
  await publishPlan();
  const notifications = await league.teams.Ants.captain.listNotifications('posted');
  expect(notifications).toHaveLength(3);
  expect(uniq(notifications.map(({batchId}) => batchId))).toEqual([expect.any(String)]);
});

test('simultaneous publishing makes no duplicates', async () => {
  const {league, publishPlan} = await createSeason();
  await Promise.all([publishPlan(), publishPlan(), publishPlan({times: ['20:00']})]);
  expect(await league.listGames()).toHaveLength(6);
});

test('two leagues that publish at once share no slot', async () => {
  const {campus, publishPlan} = await createSeason();
  const otherLeague = await campus.createSeason(['Eels', 'Foxes', 'Goats']);
  const schedules = await Promise.all([
    publishPlan(),
    campus.admin.post(`/leagues/${otherLeague.id}/schedule`, PLAN),
  ]);
  expect(uniq(schedules.flat().map(game => game.startsAt + game.venue))).toHaveLength(9);
});

test('publishing after a partial schedule adds only the remaining rounds', async () => {
  const {league, publishPlan} = await createSeason();
  expect(await publishPlan({roundCount: 2})).toHaveLength(4);
  expect(await publishPlan({cycleCount: 2})).toHaveLength(8);
  expect(uniq((await league.listGames()).map(describeMatchup))).toHaveLength(12);
});

test.each([
  ['Ants', 'Bees'],
  ['Bees', 'Ants'],
])('a posted game of %s vs %s is not repeated', async (home, away) => {
  const {league, publishPlan} = await createSeason();
  await league.postGame(home, away);
  expect(listPairs(await publishPlan())).toEqual([
    'Ants,Cats',
    'Ants,Dogs',
    'Bees,Cats',
    'Bees,Dogs',
    'Cats,Dogs',
  ]);
});

test('a plan that does not fit names what is left over and publishes nothing', async () => {
  const {league, publishPlan} = await createSeason();
  await expect(publishPlan({lastDay: '2030-03-12'})).rejects.toThrow(
    /409: No room for 2 games: \w+ vs \w+ and \w+ vs \w+\. Add at least 2 more slots/,
  );
  expect(await league.listGames()).toEqual([]);
});

test('a plan with spare slots but too few days asks for days', async () => {
  const {previewPlan} = await createSeason();
  const preview = await previewPlan({lastDay: PLAN.firstDay, times: ['18:00', '19:00', '20:00']});
  expect(preview.leftoverGames).toHaveLength(4);
  expect(preview.advice).toMatch(/Add a weekday/);
});

test('each division plays its own round robin', async () => {
  const {league, publishPlan} = await createSeason();
  await createDivision(server, league, 'East', ['Ants', 'Cats']);
  await createDivision(server, league, 'West', ['Bees', 'Dogs']);
  expect(listPairs(await publishPlan())).toEqual(['Ants,Cats', 'Bees,Dogs']);
});

test('a team without an opponent in its division is named', async () => {
  const {league, publishPlan} = await createSeason();
  await createDivision(server, league, 'East', ['Ants', 'Bees', 'Cats']);
  await expect(publishPlan()).rejects.toThrow(/409: Dogs would have nobody to play/);
});

test('a withdrawn team gets no games', async () => {
  const {league, publishPlan} = await createSeason();
  await updateRegistrations(server, [league.teams.Dogs], {status: 'withdrawn'});
  expect(listPairs(await publishPlan())).toEqual(['Ants,Bees', 'Ants,Cats', 'Bees,Cats']);
});

test('a venue that is listed twice is booked once', async () => {
  const {publishPlan} = await createSeason();
  const games = await publishPlan({venues: ['Gym', ' GYM']});
  expect(uniq(games.map(game => game.startsAt))).toHaveLength(6);
});

test('the preview names a player who has a game in another league at that time', async () => {
  const {campus, league, previewPlan} = await createSeason();
  const otherLeague = await campus.createSeason(['Eels', 'Foxes']);
  const {displayName} = await otherLeague.teams.Eels.addMember(league.teams.Ants.captain);
  await otherLeague.postGame('Eels', 'Foxes', {startsAt: addMinutes(30), venue: 'Gym'});

  expect((await previewPlan()).playerConflicts).toEqual([
    {displayName, teamName: 'Ants', startsAt: START_TIME, otherLeagueName: otherLeague.name},
  ]);
});

test.each([
  {weekdays: []},
  {weekdays: [0]},
  {times: ['25:00']},
  {times: '19:00'},
  {venues: [' ']},
  {lastDay: '2030-03-04'},
  {lastDay: '2032-01-01'},
  {skipDays: ['tomorrow']},
  {cycleCount: 3},
])('rejects a plan with %j', async fields => {
  const {publishPlan} = await createSeason();
  await expect(publishPlan(fields)).rejects.toThrow(/returned 400/);
});

test.each([
  ['Ants', 'Bees'],
  ['Bees', 'Ants'],
])('a posted game of %s vs %s gets its return game in the second half', async (home, away) => {
  const {league, publishPlan} = await createSeason();
  await league.postGame(home, away);
  expect(await publishPlan({cycleCount: 2})).toContainEqual(
    expect.objectContaining({homeName: away, awayName: home, round: 5}),
  );
});

test.each([
  {teamCount: 142, rosterSize: 0, expected: /at most 10,000 games/},
  {teamCount: 120, rosterSize: 15, expected: /more than 200,000 notifications/},
])(
  '$teamCount teams of $rosterSize players are past a limit',
  async ({teamCount, rosterSize, expected}) => {
    const {campus, league, publishPlan} = await createSeason();
    await sql`
    with team as (
      insert into teams (school_id, name)
      select ${campus.schoolId}, 'Team ' || serial from generate_series(1, ${teamCount}::integer) serial
      returning id
    ), registration as (
      insert into registrations (league_id, team_id, status)
      select ${league.id}, id, 'approved' from team
    ), member as (
      insert into team_members (team_id, user_id, role)
      select id, gen_random_uuid(), 'player' from team, generate_series(1, ${rosterSize}::integer)
      returning user_id
    )
    insert into users (id, email) select user_id, user_id || ${`@${campus.domain}`} from member
  `.execute(server.db);
    await expect(publishPlan()).rejects.toThrow(expected);
  },
);

test('a longer game length that would overlap the stored games is refused', async () => {
  const {publishPlan} = await createSeason();
  await publishPlan({roundCount: 1, times: ['19:00', '20:00'], venues: ['Gym']});

  await expect(publishPlan({gameMinutes: 90})).rejects.toThrow('would overlap at Gym');
});
