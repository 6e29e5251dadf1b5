import {getButton, getInput} from './locators';

export const SCORE_URL_PATTERN = '**/api/games/*/score';

/** Creates a league with one game, in which Bees play at home to Ants. */
export async function createGame(campus, gameFields = {}) {
  const league = await campus.createSeason(['Ants', 'Bees']);
  return {league, game: await league.postGame('Bees', 'Ants', gameFields)};
}

/** Delays the requests that match `urlPattern` until the returned function is called. */
export async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, route => release.then(() => route.fallback()));
  return releaseRequests;
}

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
