import {fireEvent, screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {IDS} from '../support/fixtures';
import {renderApp} from '../support/renderApp';
import {TEAM_IDS} from '../support/routes/teamRoutes';

const TEAM_PATH = `/teams/${IDS.homeTeam}`;
const LEAGUE_PATH = `/leagues/${IDS.league}`;

test.each([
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
])('%s shows "%s"', async (path, expectedText) => {
  await renderApp(path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the share button passes the team link to the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  await renderApp(TEAM_PATH);

  fireEvent.press(await screen.findByRole('button', {name: 'Share team link'}));

  expect(shareSpy).toHaveBeenCalledWith({
    message: `Join Ants on Pinnie: https://pinnie.test/join/${TEAM_IDS.joinCode}`,
  });
});
