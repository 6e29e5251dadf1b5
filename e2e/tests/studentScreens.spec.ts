import {createCampus} from '../../server/test/support/campus';
import {DISPLAYS, expectAccessibleScreen} from '../support/accessibility';
import {test as base, expect} from '../support/fixtures';
import {getInput, getText} from '../support/locators';
import {readSignInCode, submitCode, submitEmail} from '../support/signIn';
import {createStudentData, LONG_NAMES} from '../support/studentData';

const {user, team, rival, league} = LONG_NAMES;

// Each row has the screen's name, its path, and a text that shows that its content has loaded.
const SCREENS = [
  ['Home', () => '/', 'Announcements'],
  ['My schedule', () => '/schedule', team],
  ['Notifications', () => '/notifications', team],
  ['Announcements', () => '/announcements', rival],
  ['Announcement', paths => paths.announcement, rival],
  ['Leagues', () => '/leagues', league],
  ['Schedule tab', paths => `${paths.league}?tab=schedule`, team],
  ['Standings tab', paths => `${paths.league}?tab=standings`, team],
  ['Bracket tab', paths => `${paths.playoffs}?tab=bracket`, team],
  ['Teams tab', paths => `${paths.openLeague}?tab=teams`, rival],
  ['Stats tab', paths => `${paths.league}?tab=stats`, user],
  ['Announcements tab', paths => `${paths.league}?tab=announcements`, rival],
  ['Tiebreak', paths => paths.tiebreak, team],
  ['Register team', paths => `${paths.openLeague}/register`, team],
  ['Find a team', paths => `${paths.openLeague}/find-team`, 'Accept invite'],
  ['Free agents', paths => `${paths.openLeague}/free-agents`, rival],
  ['Free agent post', paths => `${paths.openLeague}/free-agents/post`, 'Skill level'],
  ['Teams', () => '/teams', rival],
  ['Team', paths => paths.teamInLeague, 'Scored a game'],
  ['New team', () => '/teams/new', 'Team name'],
  ['Edit team', paths => `${paths.team}/edit`, 'Team name'],
  ['Jersey number', paths => `${paths.member}/jersey`, user],
  ['Invite players', paths => `${paths.team}/invite`, league],
  ['Join a team', paths => paths.teamLink, user],
  ['Player', paths => paths.player, user],
  ['Messages', () => '/messages', team],
  ['Conversation', paths => paths.chat, team],
  ['Profile', () => '/profile', user],
  ['Edit name', () => '/profile/name', 'Your name'],
];

const MARKUP_NAMES = {
  user: '<s>Ana</s>',
  team: '<img src=x onerror=alert(1)>',
  rival: '<s>Bees</s> &amp; "Co"',
  league: '<s>Futsal</s>',
};

const test = base.extend({
  /** The screens only read this data, so the tests of one worker share it. */
  studentData: [
    async ({stack}, provide) =>
      provide(await createStudentData(stack, await createCampus(stack), LONG_NAMES)),
    {scope: 'worker'},
  ],
});

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    for (const [screenName, getPath, expectedText] of SCREENS) {
      test(`${screenName} is accessible and fits long names`, async ({studentData, openApp}) => {
        const page = await openApp(studentData.captain, getPath(studentData.paths), display);

        await expect(getText(page, expectedText).first()).toBeVisible();
        await expectAccessibleScreen(page);
      });
    }

    test('each sign-in step is accessible and fits a long email', async ({
      stack,
      campus,
      openApp,
    }) => {
      const email = `${team.toLowerCase()}@${campus.domain}`;
      const page = await openApp(null, '/', display);
      await expect(getInput(page, 'School email')).toBeVisible();
      await expectAccessibleScreen(page);

      await submitEmail(page, email);
      await expect(getInput(page, 'Sign-in code')).toBeVisible();
      await expectAccessibleScreen(page);

      await submitCode(page, await readSignInCode(stack, email));
      await expect(getInput(page, 'Your name')).toBeVisible();
      await expectAccessibleScreen(page);
    });
  });
}

test('markup in names and messages stays text', async ({stack, campus, openApp}) => {
  const {captain, paths} = await createStudentData(stack, campus, MARKUP_NAMES);
  const page = await openApp(captain);

  for (const path of [
    '/notifications',
    paths.playoffs,
    paths.team,
    paths.chat,
    paths.announcement,
  ]) {
    await page.goto(path);
    await expect(getText(page, MARKUP_NAMES.team).first()).toBeVisible();
    await expect(page.locator('s, img[src="x"]')).toHaveCount(0);
  }
});
