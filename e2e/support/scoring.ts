import {getButton, getInput} from './locators';

export async function typeScore(page, game, homeScore, awayScore) {
  await getInput(page, `${game.homeName} score`).fill(String(homeScore));
  await getInput(page, `${game.awayName} score`).fill(String(awayScore));
}

/** Opens score entry on a new device and types the scores, without saving. */
export async function openScoreEntry(openApp, admin, game, [homeScore, awayScore]) {
  const page = await openApp(admin, `/admin/games/${game.id}/score`);
  await typeScore(page, game, homeScore, awayScore);
  return page;
}

export async function saveFinalScore(openApp, admin, game, scores) {
  const page = await openScoreEntry(openApp, admin, game, scores);
  await getButton(page, 'Save final score').click();
}

export const getStandingsRow = (page, teamName) =>
  getButton(page, new RegExp(`^\\d+\\w\\w, ${teamName},`));

export const getBanner = (page, text) => page.getByRole('alert').filter({hasText: text});
