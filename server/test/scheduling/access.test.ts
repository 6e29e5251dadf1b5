import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';
import {createIsolatedSeason, PLAN, START_TIME} from './support';

const server = await startTestServer();
const {league} = await createIsolatedSeason(server);
const game = await league.postGame('Ants', 'Bees', {startsAt: START_TIME, round: 1});
const {admin: otherAdmin} = await createCampus(server);

const RAIN_DAY = {day: PLAN.firstDay, action: 'cancel', reason: 'Rain'};

const RESOURCE_ROUTES = [
  ['POST', '/games', game],
  ['PATCH', '/games/:gameId', {status: 'cancelled'}],
  ['GET', '/leagues/:leagueId/eligible-teams', undefined],
  ['POST', '/leagues/:leagueId/schedule', PLAN],
  ['POST', '/leagues/:leagueId/schedule/preview', PLAN],
  ['POST', '/leagues/:leagueId/bracket/schedule', PLAN],
  ['POST', '/leagues/:leagueId/bracket/schedule/preview', PLAN],
  ['GET', '/leagues/:leagueId/playoff-field', undefined],
  [
    'POST',
    '/leagues/:leagueId/playoffs',
    {name: 'Cup', teamIds: [game.homeTeamId, game.awayTeamId]},
  ],
];
const SCHOOL_ROUTES = [
  ['GET', '/venues', undefined],
  ['GET', '/games/makeups', undefined],
  ['GET', `/rain-day?day=${PLAN.firstDay}`, undefined],
  ['POST', '/rain-day', RAIN_DAY],
];

const resolvePath = path => path.replace(':gameId', game.id).replace(':leagueId', league.id);

test.each([...RESOURCE_ROUTES, ...SCHOOL_ROUTES])(
  '%s %s is forbidden to a player',
  async (method, path, body) => {
    const {status} = await league.teams.Ants.captain.request(method, resolvePath(path), body);
    expect(status).toBe(403);
  },
);

test.each(RESOURCE_ROUTES)(
  "%s %s is not found by another school's admin",
  async (method, path, body) => {
    expect((await otherAdmin.request(method, resolvePath(path), body)).status).toBe(404);
  },
);

test.each(SCHOOL_ROUTES)("%s %s covers only the admin's own school", async (method, path, body) => {
  expect(await otherAdmin.request(method, path, body)).toEqual({status: 200, body: []});
});
