import {expect} from '@playwright/test';
import {getButton, getInput} from './locators';
import {chooseOption} from './scheduling';

const INPUT_LABELS = {
  name: 'Name',
  season: 'Season',
  regOpens: 'First day',
  regCloses: 'Last day',
  rosterMin: 'Roster minimum',
  rosterMax: 'Roster maximum',
  maxTeams: 'Team limit',
  gameMinutes: 'Minutes per game',
  pointsWin: 'Win points',
  pointsTie: 'Tie points',
  pointsLoss: 'Loss points',
};

const MANAGE_URL_PATTERN = /\/admin\/leagues\/([0-9a-f-]{36})$/;

export const clickDialogButton = (page, name) => getButton(page.getByRole('dialog'), name).click();

/** Creates a league from the console, and returns its id. `page` ends on its management screen. */
export async function createLeagueByForm(
  page,
  {sport = 'Soccer', type = 'league', status = 'registration', divisions = [], ...fields},
) {
  await getButton(page, 'New league').click();
  await page.getByRole('radiogroup', {name: 'Type'}).getByRole('radio', {name: type}).click();
  await chooseOption(page, 'Sport', sport);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const [name, value] of Object.entries(fields)) {
    await getInput(page, INPUT_LABELS[name]).fill(String(value));
  }
  await page.getByRole('radio', {name: status === 'draft' ? 'Admins (draft)' : 'Everyone'}).click();
  for (const [index, name] of divisions.entries()) {
    await getButton(page, 'Add a division').click();
    await getInput(page, `Division ${index + 1}`).fill(name);
  }
  await getButton(page, `Create ${type}`).click();
  await expect(page).toHaveURL(MANAGE_URL_PATTERN);
  return page.url().match(MANAGE_URL_PATTERN)[1];
}
