import {beforeEach, describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {
  addRegistration,
  buildRefusal,
  getTeam,
  leaveTeam,
  listTeamNotificationTexts,
  registerTeam,
  setRegistrationStatus,
} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;
let league;
let team;

const getEntry = async () => (await getTeam(team)).entries[0];
const approveTeam = () => setRegistrationStatus(admin, team, 'approved');
const rejectTeam = () => setRegistrationStatus(admin, team, 'rejected', {reason: 'Fee unpaid.'});

beforeEach(async () => {
  league = await campus.createLeague(['Ants'], {rosterMin: 2, teamSize: 2, maxTeams: 2});
  team = await addRegistration(
    await campus.createTeam('Bees', {size: 2, leagueId: league.id}),
    league,
  );
});

describe('approval', () => {
  test('is refused in a league that is a draft again', async () => {
    league = await campus.createLeague();
    team = await addRegistration(team, league);
    await rejectTeam();
    await admin.patch(`/leagues/${league.id}`, {status: 'draft'});

    expect(await approveTeam()).toEqual(
      buildRefusal(`${league.name} is a draft. Open registration before you approve a team.`),
    );
  });

  test('notifies each member once, also after a retry', async () => {
    await approveTeam();
    await approveTeam();
    const texts = await listTeamNotificationTexts(team.members[1]);
    expect(texts.filter(text => text.includes('approved'))).toEqual([
      `Bees is approved for ${league.name}.`,
    ]);
  });

  test('is forbidden for the captain', async () => {
    expect((await setRegistrationStatus(team.captain, team, 'approved')).status).toBe(403);
  });

  test('is not found for an admin of another school', async () => {
    const outsider = (await createCampus(server)).admin;
    expect((await setRegistrationStatus(outsider, team, 'approved')).status).toBe(404);
  });

  test('checks rosterMin again', async () => {
    await leaveTeam(team.members[1], team);
    expect(await approveTeam()).toEqual(
      buildRefusal('The roster needs 2 players and has 1. Add 1 more.'),
    );
  });

  test('in a full league leaves the registration pending', async () => {
    const otherTeam = await addRegistration(await campus.createTeam('Cats', {size: 2}), league);
    await setRegistrationStatus(admin, otherTeam, 'approved');
    expect(await approveTeam()).toEqual(buildRefusal('League full.'));
    expect((await getEntry()).registrationStatus).toBe('pending');
  });

  test('is refused after withdrawal', async () => {
    await setRegistrationStatus(team.captain, team, 'withdrawn');
    expect((await approveTeam()).status).toBe(409);
  });

  test('is refused once a bracket game has begun', async () => {
    const tournament = await campus.createLeague(['Cats', 'Dogs'], {type: 'tournament'});
    team = await addRegistration(team, tournament);
    const teamIds = Object.values(tournament.teams).map(({id}) => id);
    const {games} = await admin.post(`/leagues/${tournament.id}/bracket`, {teamIds});
    await campus.saveScore(games[0], 1, 0, {final: false});
    expect(await approveTeam()).toEqual(
      buildRefusal("The bracket has begun, so it can't take another team."),
    );
  });
});

describe('approval with a player of another approved team', () => {
  let sharedPlayer;
  let response;

  beforeEach(async () => {
    sharedPlayer = await league.teams.Ants.addMember(await campus.createUser('Jo Park'));
    await team.addMember(sharedPlayer);
    response = await approveTeam();
  });

  test('names the player to the admin', () => {
    expect(response).toEqual(
      buildRefusal('Registration rejected. Jo Park already plays for Ants.'),
    );
  });

  test('names the player to the captain', async () => {
    expect(await listTeamNotificationTexts(team.captain)).toContain(
      `Bees wasn't approved for ${league.name}. Jo Park already plays for Ants.`,
    );
  });

  test('rejects the registration', async () => {
    expect(await getEntry()).toMatchObject({
      registrationStatus: 'rejected',
      conflicts: [{userId: sharedPlayer.id, otherTeamName: 'Ants'}],
    });
  });

  test('succeeds after the player leaves and the team registers again', async () => {
    await leaveTeam(sharedPlayer, team);
    expect((await registerTeam(team, league)).body.status).toBe('pending');
    expect((await approveTeam()).body.status).toBe('approved');
  });
});

describe('rejection', () => {
  test('shows its reason to the team but not to other users', async () => {
    await rejectTeam();
    const publicTeam = await league.teams.Ants.captain.get(`/teams/${team.id}`);
    expect((await getEntry()).rejectionReason).toBe('Fee unpaid.');
    expect(publicTeam.entries[0].rejectionReason).toBeNull();
  });

  test('can be reversed by an approval', async () => {
    await rejectTeam();
    await approveTeam();
    expect(await getEntry()).toMatchObject({registrationStatus: 'approved', rejectionReason: null});
  });

  test('is refused after approval', async () => {
    await approveTeam();
    expect(await rejectTeam()).toEqual(buildRefusal('Bees was already approved.'));
  });
});

describe('a division assignment', () => {
  async function assignNewDivision(leagueId) {
    const division = await server.db
      .insertInto('divisions')
      .values({leagueId, name: 'East'})
      .returning('id')
      .executeTakeFirstOrThrow();
    return admin.request('PUT', `/registrations/${team.registrationId}/division`, {
      divisionId: division.id,
    });
  }

  test('shows in the standings', async () => {
    await assignNewDivision(league.id);
    await approveTeam();
    expect(await league.getStandings()).toContainEqual(
      expect.objectContaining({teamName: 'Bees', divisionName: 'East'}),
    );
  });

  test("is not found for another league's division", async () => {
    expect((await assignNewDivision((await campus.createLeague()).id)).status).toBe(404);
  });
});

describe('the registration list', () => {
  test('includes each roster', async () => {
    expect(await admin.get(`/leagues/${league.id}/registrations`)).toMatchObject([
      {teamName: 'Ants', registrationStatus: 'approved'},
      {teamName: 'Bees', roster: team.members.map(({displayName}) => ({displayName}))},
    ]);
  });

  test('is forbidden for a captain', async () => {
    const {status} = await team.captain.request('GET', `/leagues/${league.id}/registrations`);
    expect(status).toBe(403);
  });
});
