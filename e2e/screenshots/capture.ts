import { expect } from '@playwright/test';
import { scenarios } from '../../dev/scenarios';
import { openScenario, saveScreenshot, test } from './scenarioPage';

for (const scenario of scenarios) {
  test(scenario.name, async ({ page }, { project }) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));

    await openScenario(page, scenario, project.metadata.language);
    await saveScreenshot(page, scenario, project.name);

    expect(errors.filter(error => !scenario.expectedError?.test(error))).toEqual([]);
  });
}
