import {getDay} from '../../server/test/support/campus';

/** Names at the limit of 30 characters, one of them with no space to wrap at. */
const TEAM_NAMES = [
  'Wolverhampton Wanderers Alumni',
  'Supercalifragilisticexpialidoc',
  'Mechanical Engineering Marvels',
  'Department of Womens Wrestling',
];
export const PLAYER_NAME = 'Maximiliana Featherstonehaughs';
const VENUE = 'Northwestern Recreation Complex Field 12';
const REASON = 'Lightning within ten miles of campus';

async function createLeagueGames(campus) {
  const [first, second, third, fourth] = TEAM_NAMES;
  const league = await campus.createSeason(TEAM_NAMES, {name: 'Co-Recreational Outdoor Soccer'});
  const postGame = (homeName, awayName, dayOffset) =>
    league.postGame(homeName, awayName, {venue: VENUE, startsAt: `${getDay(dayOffset)}T17:00:00Z`});

  const player = await league.teams[first].addMember(await campus.createUser(PLAYER_NAME));
  const finalGame = await campus.saveScore(await postGame(first, second, -2), 128, 109);
  await campus.admin.patch(`/games/${finalGame.id}/box-score`, {
    lines: [{teamId: finalGame.homeTeamId, userId: player.id, key: 'goals', value: 100}],
  });
  const cancelledGame = await postGame(third, fourth, -1);
  await campus.admin.patch(`/games/${cancelledGame.id}`, {status: 'cancelled', reason: REASON});
  return {league, finalGame, cancelledGame, scheduledGame: await postGame(second, third, 0)};
}

/** Gives every organizer screen content, with long names and three-digit scores. */
export async function populateOrganizerCampus(campus) {
  const {league, ...games} = await createLeagueGames(campus);
  const seededTournament = await campus.createTournament(TEAM_NAMES, {
    name: 'Interdepartmentalchampionships',
  });
  const openTournament = await campus.createLeague(TEAM_NAMES.slice(1), {
    name: 'Spring Invitational Tournament',
    type: 'tournament',
  });
  const pendingTeam = await campus.createTeam(TEAM_NAMES[0]);
  const registration = await pendingTeam.captain.post('/registrations', {
    leagueId: openTournament.id,
    teamId: pendingTeam.id,
  });
  const announcement = await campus.admin.post(`/leagues/${league.id}/announcements`, {
    title: 'Fields are closed',
    body: REASON,
  });
  const [sport] = await campus.admin.get('/sports');
  await campus.createUser(PLAYER_NAME, {isAdmin: true});
  return {league, ...games, seededTournament, openTournament, registration, announcement, sport};
}
