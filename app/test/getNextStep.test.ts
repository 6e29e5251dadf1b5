import {getNextStep} from '../src/scenes/manage-league/getNextStep';
import {TRANSITIONS} from '../src/scenes/manage-league/transitions';
import {buildLeague} from './support/fixtures';
import {buildProgress} from './support/routes/consoleRoutes';

const OPEN = {status: 'registration', registrationWindow: 'open'};

test.each([
  ['a draft', {status: 'draft'}, {}, TRANSITIONS.openRegistration],
  ['an open league with one team', OPEN, {approvedTeamCount: 1}, 'League'],
  [
    'an expired registration with one team',
    {status: 'registration'},
    {approvedTeamCount: 1},
    'EditLeague',
  ],
  ['an active league with one team', {}, {approvedTeamCount: 1}, TRANSITIONS.reopenRegistration],
  ['a pending registration', OPEN, {pendingTeamCount: 1}, 'Registrations'],
  ['a league with two teams', OPEN, {}, 'GenerateSchedule'],
  ['a tournament with two teams', {...OPEN, type: 'tournament'}, {}, 'SeedBracket'],
  ['games posted during registration', OPEN, {gameCount: 1}, TRANSITIONS.startSeason],
  ['a cancelled game', {}, {gameCount: 2, cancelledGameCount: 1}, 'Makeups'],
  [
    'an untimed bracket game',
    {type: 'tournament'},
    {gameCount: 1, untimedGameCount: 1},
    'SeedBracket',
  ],
  ['a remaining game', {}, {gameCount: 2, remainingGameCount: 1}, 'League'],
  ['a fully played season', {}, {gameCount: 2}, 'CreatePlayoffs'],
  ['a season with playoffs', {}, {gameCount: 2, playoffCount: 1}, TRANSITIONS.finishSeason],
])('picks the next step for %s', (_name, leagueFields, counts, expectedAction) => {
  expect(getNextStep(buildLeague(leagueFields), buildProgress(counts)).action).toBe(expectedAction);
});
