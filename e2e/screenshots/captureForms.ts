import { expect, type Page } from '@playwright/test';
import type { NetworkMode } from '../../dev/fake-api/FakeApi';
import { scenarios } from '../../dev/scenarios';
import type { Scenario } from '../../dev/scenarios/types';
import { i18n } from '../../src/translations';
import {
  fillField,
  openScenario,
  performPresses,
  saveScreenshot,
  test,
  waitForLayout,
} from './scenarioPage';

const t = i18n.getFixedT('en');

/** Opens the scenario's form, types its values and returns its submit button. */
async function fillForm(page: Page, scenario: Scenario) {
  const { submitLabel, values = {}, presses } = scenario.getForm(t);
  await openScenario(page, scenario);
  for (const [label, value] of Object.entries(values)) {
    await fillField(page, label, value);
  }
  await performPresses(page, presses);
  return page.getByRole('button', { name: submitLabel, exact: true }).last();
}

function setNetworkMode(page: Page, mode: NetworkMode) {
  return page.evaluate(`setNetworkMode('${mode}')`);
}

function listFieldValues(page: Page) {
  return page.getByRole('textbox').evaluateAll(fields => fields.map(field => field.value));
}

for (const scenario of scenarios.filter(({ getForm }) => getForm)) {
  test(`${scenario.name} has a busy button while it submits`, async ({ page }) => {
    const submitButton = await fillForm(page, scenario);

    await setNetworkMode(page, 'loading');
    await submitButton.click();

    await expect(submitButton.and(page.locator('[aria-busy=true]'))).toBeDisabled();
    await saveScreenshot(page, scenario, 'submitting');
  });

  test(`${scenario.name} can be sent again after a failed submit`, async ({ page }) => {
    const submitButton = await fillForm(page, scenario);
    const expectedValues = await listFieldValues(page);

    await setNetworkMode(page, 'error');
    await submitButton.click();

    const alert = page
      .getByRole('alert')
      .filter({ hasText: t('common.errors.internal') })
      .last();
    await alert.waitFor();
    await waitForLayout(page);
    await saveScreenshot(page, scenario, 'submit-failed');
    await expect(alert).toBeInViewport();
    await expect(page.getByRole('button', { name: t('common.retry') }).last()).toBeInViewport();
    expect(await listFieldValues(page)).toEqual(expectedValues);
  });
}
