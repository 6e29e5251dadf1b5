import {expect} from 'vitest';

/** Asserts that the PATCH is refused with `message`, and that the league is unchanged. */
export async function expectEditRefused(admin, league, fields, message) {
  const path = `/leagues/${league.id}`;
  const expected = await admin.get(path);

  const response = await admin.request('PATCH', path, {name: 'Renamed', ...fields});

  expect(response).toEqual({status: 409, body: {message}});
  expect(await admin.get(path)).toEqual(expected);
}

/** Creates an active league with one final game, in which the Ants' captain has 2 of `statKey`. */
export async function createSeasonWithStat(campus, sport, statKey) {
  const league = await campus.createSeason(['Ants', 'Bees'], {sport});
  const game = await league.playGame('Ants', 'Bees', 2, 0);
  const {id: teamId, captain} = league.teams.Ants;
  await campus.admin.patch(`/games/${game.id}/box-score`, {
    lines: [{teamId, userId: captain.id, key: statKey, value: 2}],
  });
  return {league, game};
}
