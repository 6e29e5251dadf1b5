import {addMinutes} from '../scheduling/support';
import {createCampus} from '../support/campus';
import {findChannel, joinChat} from '../support/chat';
import {createImage, uploadPhoto} from '../support/photos';
import {addRegistration, getTeam, sendRequest} from '../support/teamActions';

export const SPORT = {name: 'Curling', icon: 'whistle', statKeys: ['stones']};
export const ANNOUNCEMENT = {title: 'Fields are open', body: 'See you there.'};

async function createCompetitions(campus) {
  const league = await campus.createLeague(['Ants', 'Bees'], {
    teamSize: 3,
    divisions: [{name: 'East'}],
  });
  const {divisions} = await campus.admin.get(`/leagues/${league.id}`);
  return {
    league,
    division: divisions[0],
    game: await league.postGame('Ants', 'Bees', {startsAt: addMinutes(120), venue: 'Gym'}),
    tournament: await campus.createTournament(['Cats', 'Dogs']),
    draft: await campus.createLeague([], {status: 'draft'}),
    emptyLeague: await campus.createLeague(),
  };
}

/** Creates a school that has one of everything that a route can refer to. */
export async function createRouteFixture(server) {
  const campus = await createCampus(server);
  const {admin} = campus;
  const {league, division, game, tournament, draft, emptyLeague} = await createCompetitions(campus);
  const {Ants: team, Bees: otherTeam} = league.teams;
  const [captain, player, teammate] = team.members;

  const chat = await joinChat(captain, team);
  await chat.sendMessage('Hello');
  const photo = await uploadPhoto(server.origin, captain, await createImage().jpeg().toBuffer());
  const postAnnouncement = ({id}) => admin.post(`/leagues/${id}/announcements`, ANNOUNCEMENT);

  const ids = {
    league: league.id,
    division: division.id,
    game: game.id,
    tournament: tournament.id,
    firstSeed: tournament.teams.Cats.id,
    secondSeed: tournament.teams.Dogs.id,
    draft: draft.id,
    draftChannel: (await findChannel(admin, draft)).id,
    emptyLeague: emptyLeague.id,
    team: team.id,
    otherTeam: otherTeam.id,
    teammate: teammate.id,
    channel: chat.channelId,
    photo: photo.body.photoUrl.split('/').at(-1),
    joinCode: (await getTeam(team)).joinCode,
    schoolmate: (await campus.createUser()).id,
    secondAdmin: (await campus.createUser('Second Admin', {isAdmin: true})).id,
    joinRequest: (await sendRequest(await campus.createUser(), team)).body.id,
    approvedRegistration: team.registrationId,
    pendingRegistration: (await addRegistration(team, await campus.createLeague())).registrationId,
    sport: (await admin.post('/sports', {...SPORT, name: 'Bocce'})).id,
    announcement: (await postAnnouncement(league)).id,
    draftAnnouncement: (await postAnnouncement(draft)).id,
  };
  return {ids, domain: campus.domain, admin, captain, player, otherCaptain: otherTeam.captain};
}
