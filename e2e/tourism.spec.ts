import { registerAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/page';
import { createAgency, openTourismForm, submitTourismForm } from './support/tourism';

async function sendQuote(page, amount: string) {
  await page.getByLabel('Total price in ETB').fill(amount);
  await page.getByLabel('What the price includes').fill('Surgery, hotel and flights for two');
  await page.getByRole('dialog').getByRole('button', { name: 'Send quote' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a tourism request is quoted, revised, confirmed and completed', async ({
  openApp,
  position,
}) => {
  const agencyPage = await openApp(await createAgency(position));
  const clientPage = await openApp(await registerAccount());

  await openTourismForm(clientPage);
  await submitTourismForm(clientPage);
  await pressButton(clientPage, 'View request');

  await pressButton(agencyPage, 'Send quote');
  await sendQuote(agencyPage, '840,000');
  await expect(getVisibleText(clientPage, 'ETB 840,000')).toBeVisible();

  await pressButton(agencyPage, /Knee replacement/);
  await pressButton(agencyPage, 'Revise quote');
  await sendQuote(agencyPage, '795000');
  await expect(getVisibleText(clientPage, 'ETB 795,000')).toBeVisible();

  await pressButton(clientPage, 'Confirm quote');
  await pressButton(clientPage, 'Confirm');
  await pressButton(agencyPage, 'Start trip');
  await pressButton(agencyPage, 'Complete');

  await expect(clientPage.getByRole('button', { name: 'Remove from my list' })).toBeVisible();
});
