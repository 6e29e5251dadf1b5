import {findFocusedRoute, getStateFromPath} from '@react-navigation/native';
import {fireEvent, screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createLinking} from '../src/navigation/linking';
import {stackRoutes} from '../src/navigation/stackRoutes';
import {tabRoutes} from '../src/navigation/tabRoutes';
import {CHANNEL_ID} from './support/communityFixtures';
import {buildLeague, buildUser, IDS} from './support/fixtures';
import {advanceTime, renderApp} from './support/renderApp';
import {ANNOUNCEMENT, SPORT} from './support/routes/consoleRoutes';
import {TEAM_IDS} from './support/routes/teamRoutes';

const GAME_PATH = `/games/${IDS.game}`;
const LEAGUE_PATH = `/leagues/${IDS.league}`;
const TEAM_PATH = `/teams/${IDS.homeTeam}`;

/** Each case is a deep link, and a text that its scene shows once its data has loaded. */
const SCENE_CASES = [
  ['/leagues', 'Co-Rec Soccer'],
  [`${LEAGUE_PATH}?tab=schedule`, /Field 1/],
  [`${LEAGUE_PATH}?tab=standings`, /^Ahead of Bees/],
  [`${LEAGUE_PATH}/ties/${IDS.homeTeam}`, /alphabetical/i],
  [GAME_PATH, 'See the standings'],
  [`/admin${GAME_PATH}/score`, 'Save final score'],
  [`/admin${GAME_PATH}/stats`, 'Maya Okafor'],
  ['/admin/to-score', 'Bees'],
  ['/schedule', /Field 1/],
  ['/notifications', /notifications yet|Nothing/],
  ['/profile', 'Final scores'],
  ['/profile/name', 'Save name'],
  ['/admin/admins', 'Riley Chen'],
  ['/admin/admins/new', /You can appoint anyone/],
  ['/messages', 'You: Field 1 at seven'],
  [`/messages/${CHANNEL_ID}`, 'Field 1 at seven'],
  [`${LEAGUE_PATH}?tab=stats`, 'Maya Okafor'],
  [`/players/${IDS.user}`, 'Captain · #0'],
  ['/', /3 teams to approve/],
  ['/', ANNOUNCEMENT.title],
  ['/admin', '3 registrations waiting'],
  ['/admin/new-league', 'Roster minimum'],
  [`/admin${LEAGUE_PATH}`, 'Ready for a schedule'],
  [`/admin${LEAGUE_PATH}/edit`, 'Jan 15, 2027'],
  [`/admin${LEAGUE_PATH}/announce`, /This notifies the league's/],
  ['/admin/sports', 'Goals, assists'],
  ['/admin/new-sport', 'Add a stat'],
  [`/admin/sports/${SPORT.id}`, 'Player stats'],
  [`/admin/announcements/${ANNOUNCEMENT.id}`, '15 of 80 characters'],
  ['/announcements', ANNOUNCEMENT.body],
  [`/announcements/${ANNOUNCEMENT.id}`, 'Riley Chen'],
  [`${LEAGUE_PATH}?tab=announcements`, /^Riley Chen · /],
  [`/admin${LEAGUE_PATH}/post-game`, 'Fieldhouse'],
  [`/admin${GAME_PATH}/move`, 'Current time and venue'],
  [`/admin${GAME_PATH}/cancel`, /waits in Make-ups/],
  [`/admin${LEAGUE_PATH}/schedule`, 'Teams meet'],
  [`/admin${LEAGUE_PATH}/bracket`, 'Seed again'],
  [`/admin${LEAGUE_PATH}/playoffs`, /1 game has no result yet/],
  ['/admin/rain-day', '1 game affected'],
  ['/admin/make-ups', /Lightning/],
  ['/', 'Block Party'],
  ['/teams', "1 player · You're captain"],
  ['/teams/new', 'Create team'],
  [TEAM_PATH, '#10'],
  [`${TEAM_PATH}/edit`, 'Save team'],
  [`${TEAM_PATH}/invite`, 'Share link'],
  [`${TEAM_PATH}/members/${IDS.user}/jersey`, 'Save number'],
  [`/join/${TEAM_IDS.joinCode}`, "You're on this team."],
  [`${LEAGUE_PATH}?tab=teams`, '1 team open to requests'],
  [`${LEAGUE_PATH}/register`, 'Team name'],
  [`${LEAGUE_PATH}/find-team`, '11 spots left'],
  [`${LEAGUE_PATH}/free-agents`, 'Dev Kapoor'],
  [`${LEAGUE_PATH}/free-agents/post`, 'Skill level'],
  [`/admin${LEAGUE_PATH}/registrations`, '1 player · Approved'],
  [`/admin${LEAGUE_PATH}/registrations/${TEAM_IDS.registration}/reject`, 'Ants · Co-Rec Soccer'],
];

test.each(SCENE_CASES)('%s shows %s', async (path, expectedText) => {
  await renderApp(path);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('every route has a scene case', () => {
  const {config} = createLinking('https://pinnie.test');
  const testedNames = SCENE_CASES.map(
    ([path]) => findFocusedRoute(getStateFromPath(path, config)).name,
  );
  expect(new Set(testedNames)).toEqual(new Set(Object.keys({...tabRoutes, ...stackRoutes})));
});

test('the bracket is drawn once its size is known', async () => {
  await renderApp(`${LEAGUE_PATH}?tab=bracket`, {
    'GET /leagues/:id': () => buildLeague({type: 'tournament'}),
  });
  await screen.findByRole('tab', {name: 'Bracket'});
  await advanceTime(1000);

  fireEvent(screen.UNSAFE_getAllByType(GestureHandlerRootView).at(-1), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });

  expect(await screen.findByRole('button', {name: /Ants.*Bees/})).toBeOnTheScreen();
});

test('a user without a school sees the first-time step', async () => {
  await renderApp('/', {'GET /me': () => buildUser({schoolId: null, displayName: ''})});

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

test('the share button passes the team link to the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  await renderApp(TEAM_PATH);

  fireEvent.press(await screen.findByRole('button', {name: 'Share team link'}));

  expect(shareSpy).toHaveBeenCalledWith({
    message: `Join Ants on Pinnie: https://pinnie.test/join/${TEAM_IDS.joinCode}`,
  });
});
