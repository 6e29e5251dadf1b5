import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {computeStandings} from '../../src/standings/computeStandings';
import {rankTeams} from '../../src/standings/rankTeams';

const POINTS = {pointsWin: 2, pointsTie: 1, pointsLoss: 0};

const buildTeams = (names, divisionName = null) =>
  names.map(name => ({
    teamId: name,
    teamName: name,
    divisionId: divisionName,
    divisionName,
    withdrawn: false,
  }));

const buildGame = ([homeTeamId, awayTeamId, homeScore, awayScore, forfeitTeamIds = []]) => ({
  homeTeamId,
  awayTeamId,
  homeScore,
  awayScore,
  forfeitTeamIds,
});

const rankByName = (names, games, points = POINTS) =>
  rankTeams(buildTeams(names), games.map(buildGame), points);

const listOrder = rows => rows.map(row => [row.teamName, row.aheadBy]);

test('a margin counts for at most 10, while points for and against stay real', () => {
  expect(rankByName(['A', 'B'], [['A', 'B', 25, 3]])).toMatchObject([
    {diff: 10, pf: 25, pa: 3},
    {diff: -10, pf: 3, pa: 25},
  ]);
});

test("points follow the league's values", () => {
  const rows = rankByName(
    ['A', 'B'],
    [
      ['A', 'B', 1, 0],
      ['A', 'B', 1, 1],
    ],
    {pointsWin: 5, pointsTie: 3, pointsLoss: 1},
  );
  expect(rows.map(row => row.pts)).toEqual([8, 4]);
});

test('head-to-head outranks a better difference', () => {
  const rows = rankByName(
    ['A', 'B', 'C'],
    [
      ['B', 'A', 1, 0],
      ['A', 'C', 7, 0],
    ],
  );
  expect(listOrder(rows)).toEqual([
    ['B', 'headToHead'],
    ['A', null],
    ['C', null],
  ]);
});

test('a three-way cycle falls through to difference', () => {
  const rows = rankByName(
    ['A', 'B', 'C'],
    [
      ['A', 'B', 1, 0],
      ['B', 'C', 6, 0],
      ['C', 'A', 3, 0],
    ],
  );
  expect(listOrder(rows)).toEqual([
    ['B', 'diff'],
    ['A', 'diff'],
    ['C', null],
  ]);
});

test('head-to-head is not applied again to the teams that it leaves level', () => {
  // A, B and C have 4 points. Among them A has 4, B and C have 2 each, and B beat C.
  const rows = rankByName(
    ['A', 'B', 'C', 'D'],
    [
      ['A', 'B', 1, 0],
      ['A', 'C', 1, 0],
      ['C', 'A', 1, 0],
      ['B', 'C', 1, 0],
      ['B', 'D', 1, 0],
      ['C', 'D', 9, 0],
    ],
  );
  expect(listOrder(rows)).toEqual([
    ['A', 'headToHead'],
    ['C', 'diff'],
    ['B', null],
    ['D', null],
  ]);
});

test('fewer forfeits decide when the difference is level', () => {
  const rows = rankByName(
    ['A', 'B', 'C'],
    [
      ['A', 'C', 0, 1, ['A']],
      ['B', 'C', 0, 1],
    ],
  );
  expect(listOrder(rows)).toEqual([
    ['C', null],
    ['B', 'forfeits'],
    ['A', null],
  ]);
});

test('alphabetical order ignores case and accents', () => {
  expect(listOrder(rankByName(['Zebras', 'Éclairs', 'ducks'], []))).toEqual([
    ['ducks', 'name'],
    ['Éclairs', 'name'],
    ['Zebras', null],
  ]);
});

test('a double forfeit is a 0–1 loss for each team', () => {
  const expectedRow = {l: 1, t: 0, pf: 0, pa: 1, forfeits: 1};
  expect(rankByName(['A', 'B'], [['A', 'B', 0, 0, ['A', 'B']]])).toMatchObject([
    expectedRow,
    expectedRow,
  ]);
});

test('each division is ranked from 1', () => {
  const teams = [...buildTeams(['A', 'B'], 'West'), ...buildTeams(['C', 'D'], 'East')];
  const rows = rankTeams(teams, [buildGame(['B', 'C', 1, 0])], POINTS);
  expect(rows.map(row => `${row.divisionName} ${row.rank} ${row.teamName}`)).toEqual([
    'East 1 D',
    'East 2 C',
    'West 1 B',
    'West 2 A',
  ]);
});

test("movement compares with the table before the latest day in the school's time zone", () => {
  const playGame = (time, game) => ({...buildGame(game), playedAtMs: Date.parse(time)});
  const rows = computeStandings({
    ...POINTS,
    timeZone: 'America/Los_Angeles',
    teams: buildTeams(['A', 'B']),
    games: [
      playGame('2027-03-01T20:00Z', ['A', 'B', 1, 0]),
      // These two fall on different days in UTC, but on one day in Los Angeles.
      playGame('2027-03-02T22:00Z', ['B', 'A', 5, 0]),
      playGame('2027-03-03T03:00Z', ['B', 'A', 1, 0]),
    ],
  });
  expect(rows).toMatchObject([
    {teamName: 'B', movement: 1},
    {teamName: 'A', movement: -1},
  ]);
});

// Few teams and low scores make ties of every kind common.
const TEAM_NAMES = range(6).map(index => `Team ${index}`);
const gamesArbitrary = fc.array(
  fc
    .tuple(fc.shuffledSubarray(TEAM_NAMES, {minLength: 2, maxLength: 2}), fc.nat(2), fc.nat(2))
    .map(([pair, ...scores]) => [...pair, ...scores]),
  {maxLength: 20, size: 'max'},
);
const shuffleArbitrary = items => fc.shuffledSubarray(items, {minLength: items.length});

test('the table does not depend on the order of games or teams', () => {
  const omitForm = rows => rows.map(({form, ...row}) => row);
  const inputs = gamesArbitrary.chain(games =>
    fc.tuple(fc.constant(games), shuffleArbitrary(games), shuffleArbitrary(TEAM_NAMES)),
  );
  fc.assert(
    fc.property(inputs, ([games, shuffledGames, shuffledNames]) => {
      expect(omitForm(rankByName(shuffledNames, shuffledGames))).toEqual(
        omitForm(rankByName(TEAM_NAMES, games)),
      );
    }),
    {numRuns: 500},
  );
});

test('every game is counted once for each of its teams', () => {
  fc.assert(
    fc.property(gamesArbitrary, games => {
      expect(sumBy(rankByName(TEAM_NAMES, games), row => row.w + row.l + row.t)).toBe(
        2 * games.length,
      );
    }),
  );
});
