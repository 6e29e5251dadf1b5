import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const {admin, createSeason} = await createCampus(await startTestServer());

async function createBoxScore() {
  const league = await createSeason(['Ants', 'Bees']);
  const {Ants, Bees} = league.teams;
  const path = `/games/${(await league.playGame('Ants', 'Bees', 2, 1)).id}/box-score`;
  const saveLines = (...lines) =>
    admin.request('PATCH', path, {
      lines: lines.map(line => ({
        teamId: Ants.id,
        userId: Ants.captain.id,
        key: 'goals',
        value: 1,
        ...line,
      })),
    });
  const getStats = async () =>
    (await Bees.captain.get(path)).players.find(player => player.userId === Ants.captain.id).stats;
  return {opponent: Bees.captain, saveLines, getStats};
}

test('a save leaves the lines that it does not list', async () => {
  const {saveLines, getStats} = await createBoxScore();
  await saveLines({key: 'goals', value: 1}, {key: 'assists', value: 0});
  await saveLines({key: 'goals', value: 2});
  expect(await getStats()).toEqual({goals: 2, assists: 0});
});

test('a null value deletes a line', async () => {
  const {saveLines, getStats} = await createBoxScore();
  await saveLines({value: 2});
  await saveLines({value: null});
  expect(await getStats()).toEqual({});
});

test("a stat key of another sport is refused, with the request's other lines", async () => {
  const {saveLines, getStats} = await createBoxScore();
  expect((await saveLines({key: 'goals'}, {key: 'rebounds'})).status).toBe(409);
  expect(await getStats()).toEqual({});
});

test("a player who is not on the team's roster is refused", async () => {
  const {opponent, saveLines} = await createBoxScore();
  expect((await saveLines({userId: opponent.id})).status).toBe(409);
});

test('the same line twice is malformed', async () => {
  const {saveLines} = await createBoxScore();
  expect((await saveLines({value: 1}, {value: 2})).status).toBe(400);
});
