import {clickDialogButton, createLeagueByForm} from '../support/console';
import {expect, test} from '../support/fixtures';
import {getButton, getTab, getText} from '../support/locators';
import {chooseOption, fillField, fillTuesdayPlan} from '../support/scheduling';
import {getStandingsRow, typeScore} from '../support/scoring';

// Each team scores the same in every game, so the standings are the reverse of alphabetical order.
const SCORES_BY_TEAM = {Ants: 0, Bees: 1, Cats: 2, Dogs: 3};

/** Opens the game whose card matches `cardName`, saves its final score and goes back. */
async function scoreGame(page, cardName, game) {
  await getButton(page, cardName).click();
  await getButton(page, 'Enter score').click();
  await typeScore(page, game, SCORES_BY_TEAM[game.homeName], SCORES_BY_TEAM[game.awayName]);
  await getButton(page, 'Save final score').click();
  await expect(getButton(page, 'Correct result')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function chooseLeagueAction(page, label) {
  await getButton(page, 'More actions').click();
  await clickDialogButton(page, label);
}

test('an organizer takes an empty school through a season by the screens alone', async ({
  campus,
  openApp,
}) => {
  test.slow();
  const page = await openApp(campus.admin);

  const leagueId = await test.step('create a league and open registration', async () => {
    await getButton(page, /^Admin console/).click();
    const id = await createLeagueByForm(page, {
      name: 'Co-Rec Soccer',
      status: 'draft',
      rosterMin: 1,
    });
    await getButton(page, 'Open registration').click();
    await clickDialogButton(page, 'Open registration');
    await expect(getText(page, 'Waiting for teams')).toBeVisible();
    return id;
  });

  await test.step('approve four teams', async () => {
    for (const name of Object.keys(SCORES_BY_TEAM)) {
      const team = await campus.createTeam(name);
      await team.captain.post('/registrations', {leagueId, teamId: team.id});
    }
    await expect(getText(page, '4 teams are waiting')).toBeVisible();
    await getButton(page, 'Review registrations').click();
    for (const name of Object.keys(SCORES_BY_TEAM)) {
      await getButton(page, `Approve ${name}`).click();
      await expect(getButton(page, `Approve ${name}`)).toBeHidden();
    }
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Ready for a schedule')).toBeVisible();
  });

  await test.step('publish a round robin', async () => {
    await getButton(page, 'Generate schedule').click();
    await fillTuesdayPlan(page);
    await getButton(page, 'Preview schedule').click();
    await getButton(page, 'Publish 6 games').click();
    await chooseLeagueAction(page, 'Manage season');
    await expect(getText(page, '6 games to play')).toBeVisible();
  });

  await test.step('cancel a rained-out day', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Rain day').click();
    await fillField(page, 'Day', '2030-03-12');
    await fillField(page, 'Reason', 'Lightning');
    await getButton(page, 'Cancel 2 games').click();
    await expect(getButton(page, /^2 make-ups to schedule/)).toBeVisible();
  });

  await test.step('reschedule the make-ups', async () => {
    await getButton(page, /^2 make-ups to schedule/).click();
    for (const remainingCount of [1, 0]) {
      await getButton(page, /Lightning/)
        .first()
        .click();
      await fillField(page, 'Date', '2030-03-14');
      await getButton(page, 'Reschedule game').click();
      await expect(page).toHaveURL('/admin/make-ups');
      await expect(getButton(page, /Lightning/)).toHaveCount(remainingCount);
    }
    await getButton(page, 'Back').click();
  });

  await test.step('score the regular season', async () => {
    await getButton(page, /^Co-Rec Soccer/).click();
    await getButton(page, 'See the schedule').click();
    for (const game of await campus.admin.get(`/leagues/${leagueId}/games`)) {
      await scoreGame(page, new RegExp(`${game.homeName}.*${game.awayName}`), game);
    }
    await getTab(page, 'Standings').click();
    await expect(getStandingsRow(page, 'Dogs')).toHaveAccessibleName(/^1st.*points 6$/);
  });

  await test.step('create playoffs from the standings', async () => {
    await chooseLeagueAction(page, 'Manage season');
    await expect(getText(page, 'Every game is played')).toBeVisible();
    await getButton(page, 'Create playoffs').click();
    await chooseOption(page, 'Who qualifies', 'Top 3 teams');
    await getButton(page, 'Create playoffs').click();
    await getButton(page, 'See the bracket').click();
  });

  await test.step('score the playoffs, which names the champion', async () => {
    await scoreGame(page, /Cats.*Bees/, {homeName: 'Cats', awayName: 'Bees'});
    await scoreGame(page, /Dogs.*Cats/, {homeName: 'Dogs', awayName: 'Cats'});
    await expect(getButton(page, 'Champions: Dogs')).toBeVisible();
  });

  await test.step('finish the regular season', async () => {
    await chooseLeagueAction(page, 'Go to the regular season');
    await expect(getTab(page, 'Standings')).toBeVisible();
    await chooseLeagueAction(page, 'Manage season');
    await getButton(page, 'Finish the season').click();
    await clickDialogButton(page, 'Finish the season');
    await expect(getText(page, 'This league is finished')).toBeVisible();
  });
});
