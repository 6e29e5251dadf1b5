import {createCampus} from '../support/campus';

export const TEAM_NAMES = ['Ants', 'Bees', 'Cats', 'Dogs'];

/** Tuesday 7:00 PM at the school, five days before daylight saving begins. */
export const START_TIME = '2030-03-06T00:00:00.000Z';

export const PLAN = {
  firstDay: '2030-03-05',
  weekdays: [2],
  times: ['19:00'],
  venues: ['Field 1', 'Field 2'],
};

export const addMinutes = minutes =>
  new Date(Date.parse(START_TIME) + minutes * 60_000).toISOString();

/** Creates an active league in a school of its own, so that tests share no venues. */
export async function createIsolatedSeason(server, teamNames = TEAM_NAMES, fields = {}) {
  const campus = await createCampus(server);
  return {campus, admin: campus.admin, league: await campus.createSeason(teamNames, fields)};
}

export async function listNotificationTexts(team, kind) {
  return (await team.captain.listNotifications(kind)).map(notification => notification.text);
}

export function updateRegistrations({db}, teams, columns) {
  return db
    .updateTable('registrations')
    .set(columns)
    .where(
      'id',
      'in',
      teams.map(team => team.registrationId),
    )
    .execute();
}

export async function createDivision(server, league, name, teamNames) {
  const {id} = await server.db
    .insertInto('divisions')
    .values({leagueId: league.id, name})
    .returning('id')
    .executeTakeFirstOrThrow();
  await updateRegistrations(
    server,
    teamNames.map(teamName => league.teams[teamName]),
    {divisionId: id},
  );
}
