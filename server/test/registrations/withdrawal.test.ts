import {beforeEach, describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {leaveTeam, registerTeam, setRegistrationStatus} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;
let league;
let team;

const confirmWithdrawal = (user = admin) =>
  setRegistrationStatus(user, team, 'withdrawn', {forfeitGames: true});

describe('a team without games', () => {
  beforeEach(async () => {
    league = await campus.createLeague(['Ants', 'Bees'], {teamSize: 2});
    team = league.teams.Ants;
  });

  test('leaves the standings when its captain withdraws it', async () => {
    await setRegistrationStatus(team.captain, team, 'withdrawn');
    expect(await league.getStandings()).toMatchObject([{teamName: 'Bees'}]);
  });

  test('cannot be withdrawn by a player', async () => {
    expect((await confirmWithdrawal(team.members[1])).status).toBe(403);
  });

  test('can register again after withdrawal', async () => {
    await confirmWithdrawal();
    expect((await registerTeam(team, league)).body.status).toBe('pending');
  });
});

describe('a team with a final, a live and a scheduled game', () => {
  beforeEach(async () => {
    league = await campus.createSeason(['Ants', 'Bees']);
    team = league.teams.Ants;
    await league.playGame('Ants', 'Bees', 3, 0);
    await campus.saveScore(await league.postGame('Bees', 'Ants'), 0, 2, {final: false});
    await league.postGame('Ants', 'Bees');
  });

  test('cannot be withdrawn by its captain', async () => {
    const {body} = await confirmWithdrawal(team.captain);
    expect(body).toEqual({message: 'Ants has games, so only a league admin can withdraw it.'});
  });

  test('stays approved until the admin confirms', async () => {
    const {body} = await setRegistrationStatus(admin, team, 'withdrawn');
    expect(body).toEqual({code: 'gamesRemaining', message: expect.stringContaining('2 games')});
    expect((await admin.get(`/leagues/${league.id}`)).teamCount).toBe(2);
  });

  test('forfeits only its unplayed games', async () => {
    await confirmWithdrawal();
    expect(await league.listGames()).toMatchObject([
      {status: 'final', homeScore: 3, awayScore: 0},
      {status: 'forfeit', homeScore: 1, awayScore: 0},
      {status: 'forfeit', homeScore: 0, awayScore: 1},
    ]);
  });

  test('keeps its standings row, marked withdrawn', async () => {
    await confirmWithdrawal();
    expect((await league.getStandings())[1]).toMatchObject({
      teamName: 'Ants',
      withdrawn: true,
      w: 1,
      forfeits: 2,
    });
  });

  test('can be withdrawn after its last member left', async () => {
    await leaveTeam(team.captain, team);
    expect((await confirmWithdrawal()).body.status).toBe('withdrawn');
  });
});

describe('in a bracket where Ants has a bye', () => {
  beforeEach(async () => {
    league = await campus.createTournament(['Ants', 'Bees', 'Cats']);
    team = league.teams.Bees;
  });

  test('a withdrawal advances the opponent', async () => {
    await confirmWithdrawal();
    expect((await league.getGame('Final')).awayName).toBe('Cats');
  });

  test('a withdrawal also advances the opponent of a cancelled game', async () => {
    const {id} = await league.getGame('SF2');
    await server.db.updateTable('games').set({status: 'cancelled'}).where('id', '=', id).execute();
    await confirmWithdrawal();
    expect((await league.getGame('Final')).awayName).toBe('Cats');
  });

  test('a withdrawn team forfeits once its opponent is known', async () => {
    team = league.teams.Ants;
    await confirmWithdrawal();
    await campus.saveScore(await league.getGame('SF2'), 2, 1);
    expect(await league.getGame('Final')).toMatchObject({
      status: 'forfeit',
      forfeitTeamId: team.id,
    });
  });

  test('a withdrawal after the final is refused', async () => {
    await campus.saveScore(await league.getGame('SF2'), 2, 1);
    await campus.saveScore(await league.getGame('Final'), 2, 1);
    expect((await confirmWithdrawal()).status).toBe(409);
  });
});
