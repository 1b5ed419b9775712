import { test as base, expect, type Page } from '@playwright/test';
import type { Press, Scenario } from '../../dev/scenarios/types';
import { DEBOUNCE_MS } from '../../src/hooks/useDebouncedValue';
import { i18n } from '../../src/translations';

/** Time for a sheet to measure its content and settle. */
const LAYOUT_DELAY_MS = 300;

/** The fake preview stores nothing, so one page serves all scenarios of a worker, which is much faster. */
export const test = base.extend({
  workerPage: [
    async ({ browser }, provide, { project: { use } }) => {
      const context = await browser.newContext({ ...use.contextOptions, viewport: use.viewport });
      context.setDefaultTimeout(use.actionTimeout);
      await provide(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ workerPage }, provide) => {
    await provide(workerPage);
    workerPage.removeAllListeners('console').removeAllListeners('pageerror');
    await workerPage.context().setOffline(false);
  },
});

async function pressByLabelOrText(page: Page, label: string) {
  const labelMatches = page.getByLabel(label, { exact: true }).filter({ visible: true });
  const textMatches = page.getByText(label, { exact: true }).filter({ visible: true });
  await labelMatches.or(textMatches).first().waitFor();
  await ((await labelMatches.count()) > 0 ? labelMatches : textMatches).last().click();
}

export async function fillField(page: Page, label: string, text: string) {
  // The browser scrolls the whole app to a focused field whose sheet has not settled.
  await waitForLayout(page);
  const searchbox = page.getByRole('searchbox', { name: label });
  await page.getByRole('textbox', { name: label }).or(searchbox).last().fill(text);
}

export async function performPresses(page: Page, presses: Press[] = []) {
  for (const press of presses) {
    if (typeof press === 'string') {
      await pressByLabelOrText(page, press);
    } else {
      await fillField(page, press.label, press.text);
      await page.waitForTimeout(DEBOUNCE_MS + LAYOUT_DELAY_MS);
    }
  }
}

export async function openScenario(
  page: Page,
  scenario: Scenario,
  language = 'en',
  network = 'online',
) {
  await page.goto(
    `${process.env.PREVIEW_URL}fake.html?${new URLSearchParams({ scenario: scenario.name, language, network })}`,
  );
  await page.locator('body[data-ready]').waitFor();
  if (network === 'online') {
    const t = i18n.getFixedT(language);
    await performPresses(page, scenario.listPresses?.(t));
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  }
  await waitForLayout(page);
}

export async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate('document.fonts.ready');
}

export function saveScreenshot(page: Page, scenario: Scenario, variant: string) {
  return page.screenshot({ path: `screenshots/${scenario.name}.${variant}.png` });
}
