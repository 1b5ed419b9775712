import { expect } from '@playwright/test';
import { scenarios } from '../../dev/scenarios';
import { openScenario, saveScreenshot, test } from './scenarioPage';

for (const scenario of scenarios.filter(({ hasNetworkStates }) => hasNetworkStates)) {
  test(`${scenario.name} shows a skeleton while loading`, async ({ page }) => {
    await openScenario(page, scenario, 'en', 'loading');
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await saveScreenshot(page, scenario, 'loading');
  });

  test(`${scenario.name} offers Retry after an error`, async ({ page }) => {
    await openScenario(page, scenario, 'en', 'error');
    await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    await saveScreenshot(page, scenario, 'error');
  });

  test(`${scenario.name} shows the banner offline`, async ({ page }) => {
    await openScenario(page, scenario);
    await page.context().setOffline(true);
    await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();
    await saveScreenshot(page, scenario, 'offline');
  });
}
