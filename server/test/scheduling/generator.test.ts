import {countBy, groupBy, range} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createInterval} from '../../src/scheduling/intervals';
import {pairTeams} from '../../src/scheduling/pairTeams';
import {createSlotAllocator} from '../../src/scheduling/slotAllocator';

const TEAM_COUNTS = range(2, 41);
const HOUR_MS = 3_600_000;

const createTeams = teamCount => range(teamCount).map(index => `team${index}`);
const listTeams = ({home, away}) => [home, away];
const addDays = (day, dayCount) =>
  new Date(Date.parse(day) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);

describe.each(TEAM_COUNTS)('pairing %i teams', teamCount => {
  const teams = createTeams(teamCount);
  const pairings = pairTeams(teams, {});
  const pairCount = (teamCount * (teamCount - 1)) / 2;

  test('makes every pair meet once', () => {
    expect(pairings).toHaveLength(pairCount);
    expect(new Set(pairings.map(pairing => listTeams(pairing).sort().join())).size).toBe(pairCount);
  });

  test('fills each round with distinct teams, resting at most one', () => {
    for (const round of Object.values(groupBy(pairings, pairing => pairing.round))) {
      expect(round).toHaveLength(Math.floor(teamCount / 2));
      expect(new Set(round.flatMap(listTeams)).size).toBe(round.length * 2);
    }
  });

  test('keeps home and away within one', () => {
    const homeCounts = countBy(pairings, pairing => pairing.home);
    for (const team of teams) {
      expect(Math.abs(2 * (homeCounts[team] ?? 0) - (teamCount - 1))).toBeLessThanOrEqual(1);
    }
  });

  test('swaps home and away the second time through', () => {
    const twice = pairTeams(teams, {cycleCount: 2});
    expect(new Set(twice.map(pairing => listTeams(pairing).join())).size).toBe(pairCount * 2);
  });

  test('stops after roundCount rounds', () => {
    expect(pairTeams(teams, {roundCount: 1})).toHaveLength(Math.floor(teamCount / 2));
  });
});

// Each first day precedes a daylight saving change in some of the zones.
const scenarioArbitrary = fc.record({
  teamCount: fc.integer({min: 2, max: 40}),
  timeZone: fc.constantFrom(
    'America/Los_Angeles',
    'Pacific/Auckland',
    'Europe/London',
    'America/Santiago',
  ),
  firstDay: fc.constantFrom('2027-03-08', '2027-03-27', '2027-09-01', '2027-10-28'),
  weekdays: fc.subarray(range(1, 8), {minLength: 1}),
  times: fc.shuffledSubarray(['00:30', '01:30', '02:30', '18:00', '18:30', '19:30', '23:45'], {
    minLength: 1,
  }),
  venues: fc.subarray(['North', 'South', 'East', 'West'], {minLength: 1}),
  skippedOffsets: fc.array(fc.nat(20), {maxLength: 5}),
  gameMinutes: fc.constantFrom(30, 60, 95),
  maxGamesPerDay: fc.constantFrom(undefined, 2),
  bookedHourOffsets: fc.array(fc.nat(240), {maxLength: 20}),
});

function runScenario({teamCount, timeZone, skippedOffsets, bookedHourOffsets, ...fields}) {
  const plan = {
    ...fields,
    lastDay: addDays(fields.firstDay, 90),
    skipDays: skippedOffsets.map(offset => addDays(fields.firstDay, offset)),
  };
  const reservations = bookedHourOffsets.map(offset => ({
    venue: 'north',
    teamIds: ['team0'],
    ...createInterval(Date.parse(plan.firstDay) + offset * HOUR_MS, 120),
  }));
  const allocator = createSlotAllocator(plan, timeZone, reservations);
  // Intl is independent of moment-timezone, which the allocator uses.
  const clock = new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'short'});
  const games = pairTeams(createTeams(teamCount), {})
    .map(listTeams)
    .flatMap(teamIds => {
      const slot = allocator.allocateSlot(teamIds);
      if (!slot) {
        return [];
      }
      const [day, time] = clock.format(new Date(slot.startsAt)).split(' ');
      return {teamIds, day, time, ...slot, ...createInterval(slot.startsAt, plan.gameMinutes)};
    });
  return {plan, reservations, games};
}

const checkProperty = assertScenario =>
  fc.assert(
    fc.property(scenarioArbitrary, scenario => assertScenario(runScenario(scenario))),
    {seed: 2027, numRuns: 60},
  );

describe('slotting', () => {
  test('uses only the days and clock times of the plan, across daylight saving', () => {
    checkProperty(({plan, games}) => {
      const isInPlan = ({day, time}) =>
        plan.times.includes(time) &&
        plan.weekdays.includes(new Date(day).getUTCDay() || 7) &&
        !plan.skipDays.includes(day) &&
        day >= plan.firstDay &&
        day <= plan.lastDay;
      expect(games.filter(game => !isInPlan(game))).toEqual([]);
    });
  });

  test('books no venue or team twice at once', () => {
    const isClash = (first, second) =>
      first !== second &&
      Math.max(first.startMs, second.startMs) < Math.min(first.endMs, second.endMs) &&
      (first.venue.toLowerCase() === second.venue.toLowerCase() ||
        first.teamIds.some(teamId => second.teamIds.includes(teamId)));
    checkProperty(({reservations, games}) => {
      const bookings = [...reservations, ...games];
      expect(games.filter(game => bookings.some(other => isClash(game, other)))).toEqual([]);
    });
  });

  test('gives a team one game a day unless the plan allows more', () => {
    checkProperty(({plan, games}) => {
      const counts = countBy(
        games.flatMap(game => game.teamIds.map(teamId => `${teamId} ${game.day}`)),
        String,
      );
      expect(Math.max(0, ...Object.values(counts))).toBeLessThanOrEqual(plan.maxGamesPerDay ?? 1);
    });
  });

  test.each(TEAM_COUNTS)('fits %i teams into the fewest possible days', teamCount => {
    const pairings = pairTeams(createTeams(teamCount), {});
    const venueCountArbitrary = fc.integer({
      min: Math.ceil(teamCount / 8),
      max: Math.floor(teamCount / 2),
    });
    const property = fc.property(venueCountArbitrary, venueCount => {
      const plan = {
        firstDay: '2027-03-01',
        lastDay: addDays('2027-03-01', Math.ceil(pairings.length / venueCount) - 1),
        weekdays: range(1, 8),
        times: ['19:00'],
        venues: range(venueCount).map(index => `Court ${index}`),
        gameMinutes: 60,
      };
      const allocator = createSlotAllocator(plan, 'America/New_York', []);
      expect(pairings.map(pairing => allocator.allocateSlot(listTeams(pairing)))).not.toContain(
        null,
      );
    });
    fc.assert(property, {seed: 2027, numRuns: 6});
  });
});
