import {hasBegun, listTeamIds} from '@pinnie/contract/outcomes';
import {BracketsManager} from 'brackets-manager';
import {InMemoryDatabase} from 'brackets-memory-db';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {layOutBracket} from '../../src/brackets/layOutBracket';
import {getWinnerId} from '../../src/games/presentGame';
import {createBracketModel} from './bracketModel';

const HOME_WIN = {action: 'score', homeScore: 2, awayScore: 1};
const AWAY_WIN = {action: 'score', homeScore: 1, awayScore: 2};

test('eight seeds pair 1–8, 4–5, 2–7 and 3–6', () => {
  const firstRound = layOutBracket(range(1, 9)).filter(game => game.round === 1);
  expect(firstRound.map(({home, away}) => `${home}–${away}`)).toEqual(['1–8', '4–5', '2–7', '3–6']);
});

test('n teams make n − 1 games, from 2 to 128', () => {
  expect(range(2, 129).map(teamCount => layOutBracket(range(teamCount)).length)).toEqual(
    range(1, 128),
  );
});

test('a withdrawn team forfeits as soon as its opponent is known', () => {
  const bracket = createBracketModel(3, ['1']);
  bracket.applyResult(bracket.listGames()[0].id, AWAY_WIN);
  expect(bracket.listGames()[1]).toMatchObject({
    status: 'forfeit',
    forfeitTeamIds: ['1'],
    awayTeamId: '3',
  });
});

test.each(range(2, 65))(
  'seeding and advancement agree with brackets-manager for %i teams',
  async teamCount => {
    const bracket = createBracketModel(teamCount);
    const storage = new InMemoryDatabase();
    const oracle = new BracketsManager(storage);
    await oracle.create.stage({
      tournamentId: 0,
      name: 'Oracle',
      type: 'single_elimination',
      seeding: bracket.teamIds,
      settings: {seedOrdering: ['inner_outer'], size: 2 ** Math.ceil(Math.log2(teamCount))},
    });
    const homeWins = fc.sample(fc.boolean(), {seed: teamCount, numRuns: teamCount - 1});

    for (const [index, isHomeWin] of homeWins.entries()) {
      const game = bracket.listGames()[index];
      const [match] = await storage.select('match', {
        round_id: game.round - 1,
        number: game.bracketSlot + 1,
      });
      expect(listTeamIds(game)).toEqual(
        [match.opponent1, match.opponent2].map(({id}) => bracket.teamIds[id]),
      );

      bracket.applyResult(game.id, isHomeWin ? HOME_WIN : AWAY_WIN);
      await oracle.update.match({
        id: match.id,
        [isHomeWin ? 'opponent1' : 'opponent2']: {result: 'win'},
      });
    }
  },
);

const REQUEST_BUILDERS = [
  () => HOME_WIN,
  () => AWAY_WIN,
  () => ({...HOME_WIN, homeScore: 9}),
  () => ({...AWAY_WIN, final: false}),
  () => ({action: 'reopen'}),
  game => ({action: 'forfeit', teamIds: [game.homeTeamId]}),
  game => ({action: 'forfeit', teamIds: [game.awayTeamId]}),
];

/** Applies random scores, corrections, forfeits and reopenings, and checks the games after each. */
function assertAfterEveryEdit(checkGames) {
  const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...REQUEST_BUILDERS)), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.integer({min: 2, max: 12}), edits, (teamCount, steps) => {
      const bracket = createBracketModel(teamCount);
      for (const [gameIndex, buildRequest] of steps) {
        const gamesBefore = bracket.listGames();
        const playableGames = gamesBefore.filter(game => listTeamIds(game).length === 2);
        const game = playableGames[gameIndex % playableGames.length];
        bracket.applyResult(game.id, buildRequest(game));
        checkGames(bracket.listGames(), gamesBefore);
      }
    }),
    {numRuns: 200},
  );
}

test('after any edits, each later team won the game that feeds it', () => {
  assertAfterEveryEdit(games => {
    for (const game of games.filter(({nextGameId}) => nextGameId)) {
      const next = games.find(({id}) => id === game.nextGameId);
      expect(game.bracketSlot % 2 === 0 ? next.homeTeamId : next.awayTeamId).toBe(
        getWinnerId(game),
      );
    }
  });
});

test("after any edits, no team has inherited another team's score", () => {
  assertAfterEveryEdit((games, gamesBefore) => {
    const gamesWithNewTeams = games.filter(
      (game, index) => String(listTeamIds(game)) !== String(listTeamIds(gamesBefore[index])),
    );
    expect(gamesWithNewTeams.filter(hasBegun)).toEqual([]);
  });
});
