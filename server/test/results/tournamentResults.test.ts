import {range} from 'es-toolkit';
import {sql} from 'kysely';
import {beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const {admin, createTournament, saveScore, requestScore} = await createCampus(server);

const SEEDS = ['Ants', 'Bees', 'Cats', 'Dogs'];

/** Ants beat Dogs, Bees beat Cats, and Ants win the final 3–0. */
async function createFinishedTournament() {
  const tournament = await createTournament(SEEDS);
  for (const label of ['SF1', 'SF2', 'Final']) {
    await saveScore(await tournament.getGame(label), 3, 0);
  }
  return tournament;
}

const getStatus = async tournament => (await admin.get(`/leagues/${tournament.id}`)).status;

test('an unknown side is named after the game that feeds it', async () => {
  const tournament = await createTournament(SEEDS);
  await saveScore(await tournament.getGame('SF2'), 0, 1);
  expect(await tournament.getGame('Final')).toMatchObject({
    homeName: 'Winner of SF1',
    homeTeamId: null,
    awayName: 'Cats',
  });
});

test('a tie is refused as a final score but allowed as a live one', async () => {
  const semifinal = await (await createTournament(SEEDS)).getGame('SF1');
  expect((await requestScore(semifinal, 2, 2)).status).toBe(409);
  expect((await requestScore(semifinal, 2, 2, {final: false})).status).toBe(200);
});

test('a double forfeit is refused', async () => {
  const {id, homeTeamId, awayTeamId} = await (await createTournament(SEEDS)).getGame('SF1');
  const {body} = await admin.request('POST', `/games/${id}/forfeit`, {
    teamIds: [homeTeamId, awayTeamId],
  });
  expect(body.message).toMatch(/one has to go on/);
});

test('a game with an unknown team takes no result', async () => {
  const final = await (await createTournament(SEEDS)).getGame('Final');
  expect((await requestScore(final, 1, 0)).body.message).toMatch(/aren't both known/);
});

test('the team that advances is told of its next game', async () => {
  const tournament = await createTournament(SEEDS);
  await saveScore(await tournament.getGame('SF1'), 0, 1);
  const [latest] = await tournament.teams.Dogs.captain.listNotifications('posted');
  expect(latest.text).toBe('New game in the final: Dogs vs Winner of SF2');
});

test('a team that a new seeding leaves out is told that its game is cancelled', async () => {
  const {id, teams} = await createTournament(SEEDS);
  await admin.post(`/leagues/${id}/bracket`, {teamIds: [teams.Ants.id, teams.Bees.id]});
  expect(await teams.Dogs.captain.listNotifications('moved')).toMatchObject([
    {text: expect.stringContaining('cancelled')},
  ]);
  expect(await teams.Ants.captain.listNotifications('moved')).toEqual([]);
});

test('a whole round saved at once advances every winner', async () => {
  const tournament = await createTournament(range(16).map(index => `Team ${index}`));
  const listRound = async round =>
    (await tournament.listGames()).filter(game => game.round === round);
  const firstRound = await listRound(1);
  await Promise.all(firstRound.map(game => saveScore(game, 1, 0)));
  expect((await listRound(2)).flatMap(game => [game.homeName, game.awayName])).toEqual(
    firstRound.map(game => game.homeName),
  );
});

test('the final names the champion and completes the tournament', async () => {
  const tournament = await createFinishedTournament();
  expect((await admin.get(`/leagues/${tournament.id}/bracket`)).championTeamId).toBe(
    tournament.teams.Ants.id,
  );
  expect(await getStatus(tournament)).toBe('completed');
});

test('reopening the final makes the tournament active again', async () => {
  const tournament = await createFinishedTournament();
  const {id, version} = await tournament.getGame('Final');
  await admin.post(`/games/${id}/reopen`, {version});
  expect(await getStatus(tournament)).toBe('active');
});

test('a correction with the same winner leaves the final untouched', async () => {
  const tournament = await createFinishedTournament();
  const final = await tournament.getGame('Final');
  await saveScore(await tournament.getGame('SF1'), 7, 6);
  expect(await tournament.getGame('Final')).toEqual(final);
});

test('a new winner is refused, naming the played game, until the reset is confirmed', async () => {
  const tournament = await createFinishedTournament();
  const gamesBefore = await tournament.listGames();
  const {body} = await requestScore(await tournament.getGame('SF1'), 0, 3);
  expect(body).toEqual({
    code: 'laterGamesBegun',
    message: expect.stringContaining('Final (Ants 3–0 Bees)'),
  });
  expect(await tournament.listGames()).toEqual(gamesBefore);
});

test("a confirmed reset clears the later game's score and stats", async () => {
  const tournament = await createFinishedTournament();
  const {Bees} = tournament.teams;
  const boxScorePath = `/games/${(await tournament.getGame('Final')).id}/box-score`;
  await admin.patch(boxScorePath, {
    lines: [{teamId: Bees.id, userId: Bees.captain.id, key: 'saves', value: 4}],
  });

  await saveScore(await tournament.getGame('SF1'), 0, 3, {resetLaterGames: true});

  expect(await tournament.getGame('Final')).toMatchObject({
    homeName: 'Dogs',
    status: 'scheduled',
    homeScore: null,
  });
  expect((await admin.get(boxScorePath)).players.map(player => player.stats)).toEqual([{}, {}]);
});

test('the other team of a reset game is told', async () => {
  const tournament = await createFinishedTournament();
  await saveScore(await tournament.getGame('SF1'), 0, 3, {resetLaterGames: true});
  const [latest] = await tournament.teams.Bees.captain.listNotifications('scored');
  expect(latest.text).toBe('Corrected: Ants vs Bees was reset because an earlier result changed');
});

test('a score typed for one matchup is refused after the teams changed', async () => {
  const tournament = await createTournament(SEEDS);
  await saveScore(await tournament.getGame('SF2'), 1, 0);
  const semifinal = await saveScore(await tournament.getGame('SF1'), 1, 0);
  const openedFinal = await tournament.getGame('Final');
  await saveScore(semifinal, 0, 1);
  expect((await requestScore(openedFinal, 4, 2)).body.message).toContain('It is now Dogs vs Bees');
});

test('a failure in mid-transaction leaves no score, advance, history or notification', async () => {
  const tournament = await createTournament(SEEDS);
  const gamesBefore = await tournament.listGames();
  const semifinal = await tournament.getGame('SF1');
  // Notifications are written last, so this constraint fails the transaction after the other writes.
  await sql`alter table notifications add constraint injected_failure check (kind <> 'scored') not valid`.execute(
    server.db,
  );
  onTestFinished(() =>
    sql`alter table notifications drop constraint injected_failure`.execute(server.db),
  );

  expect((await requestScore(semifinal, 1, 0)).status).toBe(500);

  expect(await tournament.listGames()).toEqual(gamesBefore);
  expect(await admin.get(`/games/${semifinal.id}/history`)).toEqual([]);
  expect(await tournament.teams.Ants.captain.listNotifications('scored')).toEqual([]);
});

test('a stale version is refused with the current teams', async () => {
  const {getGame, teams} = await createFinishedTournament();

  const {body} = await requestScore(await getGame('Final'), 0, 1, {version: 1});

  expect(body).toMatchObject({code: 'staleVersion', teamIds: [teams.Ants.id, teams.Bees.id]});
});

describe('when a player has joined a second team of a finished tournament', () => {
  let final;
  let expectedMessage;

  beforeEach(async () => {
    const {name, teams, getGame} = await createFinishedTournament();
    const {displayName} = await teams.Ants.addMember(teams.Dogs.captain);
    final = await getGame('Final');
    expectedMessage = `${name} can't reopen while ${displayName} plays for Ants and Dogs. Keep them on one roster, then try again.`;
  });

  test.each(['reopen', 'reopen/preview'])('%s is refused with the name', async action => {
    const response = await admin.request('POST', `/games/${final.id}/${action}`, {
      version: final.version,
    });
    expect(response).toEqual({status: 409, body: {message: expectedMessage}});
  });

  test('the final can still be corrected', async () => {
    expect((await saveScore(final, 0, 3)).winnerTeamId).toBe(final.awayTeamId);
  });
});
