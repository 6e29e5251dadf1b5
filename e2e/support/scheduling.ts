import {getButton} from './locators';

/** Tuesday March 5, 7:00 PM at the school. */
export const START_TIME = '2030-03-06T00:00:00.000Z';

export const fillField = (page, label, value) =>
  page.getByLabel(label, {exact: true}).filter({visible: true}).fill(value);

export async function chooseOption(page, label, optionName) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', {name: optionName, exact: true}).click();
}

/** Plans Tuesdays from March 5, 2030, at 6:00 PM and 7:00 PM in the Gym. */
export async function fillTuesdayPlan(page) {
  await fillField(page, 'First day', '2030-03-05');
  await page.getByRole('checkbox', {name: 'Tue'}).click();
  await getButton(page, 'Add a start time').click();
  await fillField(page, 'Venue 1', 'Gym');
}
