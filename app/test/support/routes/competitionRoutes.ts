import {buildFinal, buildGame, buildLeague, buildStanding, buildUser, IDS} from '../fixtures';

export const competitionRoutes = {
  'GET /me': () => buildUser(),
  'GET /me/games': () => [buildGame()],
  'GET /notifications': () => [],
  'GET /leagues': () => [buildLeague()],
  'GET /leagues/:id': () => buildLeague(),
  'GET /leagues/:id/games': () => [buildGame()],
  'GET /leagues/:id/standings': () => [
    buildStanding({aheadBy: 'name', aheadOf: 'Bees'}),
    buildStanding({teamId: IDS.awayTeam, teamName: 'Bees', rank: 2}),
  ],
  'GET /leagues/:id/bracket': () => ({
    roundNames: ['Final'],
    seededTeamIds: [IDS.homeTeam, IDS.awayTeam],
    games: [buildFinal()],
    championTeamId: null,
  }),
  'GET /games/to-score': () => [buildGame()],
  'GET /games/:id': () => buildGame(),
  'GET /games/:id/history': () => [],
  'GET /games/:id/box-score': () => ({
    statKeys: ['goals'],
    players: [
      {
        teamId: IDS.homeTeam,
        userId: IDS.user,
        displayName: 'Maya Okafor',
        photoUrl: null,
        stats: {goals: 2},
      },
    ],
  }),
  'POST /games/:id/score': ({homeScore, awayScore, final, version}) =>
    buildGame({homeScore, awayScore, status: final ? 'final' : 'live', version: version + 1}),
  'POST /games/:id/forfeit': ({teamIds}) => buildGame({status: 'forfeit', forfeitTeamIds: teamIds}),
};
