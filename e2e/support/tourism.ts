import { addDays, getToday } from '../../src/utils/calendar';
import { createVerifiedProvider } from './accounts';
import { expect } from './fixtures';
import { pressButton } from './page';

export function createAgency(position) {
  return createVerifiedProvider({ ...position, category: 'tourism', name: 'Abol Medical Travel' });
}

/** Goes from Home to the agency's request form. */
export async function openTourismForm(page) {
  await pressButton(page, 'Tourism');
  await pressButton(page, /Abol Medical Travel/);
  await pressButton(page, 'Request a quote');
}

async function chooseDate(page, label: RegExp, dayOffset: number) {
  await pressButton(page, label);
  await page.getByLabel('date picker').fill(addDays(getToday(), dayOffset));
  await pressButton(page, 'Done');
  await expect(page.getByLabel('date picker')).toHaveCount(0);
}

export async function submitTourismForm(page) {
  await page.getByLabel('Treatment').fill('Knee replacement');
  await page.getByLabel('Destination facility').fill('Lotus Hospital, Bangkok');
  await chooseDate(page, /^Departure/, 30);
  await chooseDate(page, /^Return/, 44);
  await page.getByLabel('Travelers').fill('2');
  await pressButton(page, 'Send request');
}
