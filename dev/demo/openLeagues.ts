import type {Viewer} from '@pinnie/server/src/http/viewer';
import type {DemoCampus} from './demoCampus';
import {getDay} from './relativeDates';

/** A league and a tournament that are open for registration. */
export async function seedOpenLeagues(
  campus: DemoCampus,
  _users: {captain: Viewer; player: Viewer},
) {
  const basketball = await campus.openLeague({
    name: '3v3 Basketball',
    sport: 'Basketball',
    regCloses: getDay(6),
    rosterMin: 3,
    rosterMax: 6,
    maxTeams: 12,
  });
  for (const name of [
    'Air Ballers',
    'Bank Shots',
    'Full Court Press',
    'Hoop Dreams',
    'Rim Reapers',
  ]) {
    await campus.approveTeam(basketball.id, await campus.addTeam(name, basketball.id, 4));
  }
  const volleyball = await campus.openLeague({
    name: 'Spike Night',
    sport: 'Volleyball',
    type: 'tournament',
    rosterMin: 4,
  });
  for (const name of ['Block Party', 'Set Theory', 'Dig Deep', 'Net Gains']) {
    await campus.approveTeam(volleyball.id, await campus.addTeam(name, volleyball.id, 4));
  }
  return {basketballId: basketball.id, volleyballId: volleyball.id};
}
