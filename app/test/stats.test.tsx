import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {IDS} from './support/fixtures';
import {renderApp} from './support/renderApp';

test('the Stats tab switches to per-game figures', async () => {
  await renderApp(`/leagues/${IDS.league}?tab=stats`);

  await userEvent.press(await screen.findByRole('radio', {name: 'Per game'}));

  expect(screen.getByLabelText('1st, Maya Okafor, Ants, Games 2, Average 1.5')).toBeOnTheScreen();
});

test('Team detail draws the scoring chart once its width is known', async () => {
  await renderApp(`/teams/${IDS.homeTeam}`);
  const chart = await screen.findByLabelText('Scores by game: 3–1 against Bees, 0–1 against Cats');

  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});

  await waitFor(() => expect(chart.findAllByProps({content: 'BE'})).not.toHaveLength(0));
});
