import {DISPLAYS, expectAccessibleScreen} from '../support/accessibility';
import {expect, test} from '../support/fixtures';
import {getText} from '../support/locators';
import {PLAYER_NAME, populateOrganizerCampus} from '../support/organizerCampus';

/** Lists each screen's path, with a text that appears once its content has loaded. */
function listScreens({league, finalGame, scheduledGame, cancelledGame, ...records}) {
  const leaguePath = `/admin/leagues/${league.id}`;
  const openPath = `/admin/leagues/${records.openTournament.id}`;
  return [
    [`/games/${finalGame.id}`, 'Box score'],
    [`/admin/games/${finalGame.id}/score`, 'Nobody will be notified'],
    [`/admin/games/${finalGame.id}/stats`, PLAYER_NAME],
    [`/admin/games/${scheduledGame.id}/score?mode=forfeit`, 'Who forfeited?'],
    [`/admin/games/${scheduledGame.id}/cancel`, 'Both teams are notified'],
    [`/admin/games/${cancelledGame.id}/move`, 'Start time'],
    ['/admin', '1 registration waiting'],
    ['/admin/to-score', league.name],
    ['/admin/make-ups', league.name],
    ['/admin/rain-day', '1 game affected'],
    ['/admin/new-league', 'Who can see it'],
    [leaguePath, '1 game to make up'],
    [`${leaguePath}/edit`, 'Team limit'],
    [`${leaguePath}/post-game`, 'Home team'],
    [`${leaguePath}/schedule`, 'Play on'],
    [`${leaguePath}/playoffs`, 'Who qualifies'],
    [`${leaguePath}/announce`, 'This notifies'],
    [`/admin/announcements/${records.announcement.id}`, 'Nobody is notified'],
    [`${openPath}/registrations`, 'Waiting (1)'],
    [`${openPath}/registrations/${records.registration.id}/reject`, records.openTournament.name],
    [`${openPath}/bracket`, 'Shuffle'],
    [`/admin/leagues/${records.seededTournament.id}/bracket`, 'Winner of SF1'],
    ['/admin/sports', 'Volleyball'],
    ['/admin/new-sport', 'Player stats'],
    [`/admin/sports/${records.sport.id}`, 'Player stats'],
    ['/admin/admins', PLAYER_NAME],
    ['/admin/admins/new', 'You can appoint anyone'],
  ];
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test(`every organizer screen is accessible, ${displayName}`, async ({campus, openApp}) => {
    test.slow();
    const screens = listScreens(await populateOrganizerCampus(campus));
    const page = await openApp(campus.admin, '/', display);

    for (const [path, loadedText] of screens) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(getText(page, loadedText).first()).toBeVisible();
        await expectAccessibleScreen(page);
      });
    }
  });
}
