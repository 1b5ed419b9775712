import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { scenarios } from '../../dev/scenarios';
import { openScenario, test } from './scenarioPage';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [tabindex="0"][aria-label]';

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            control => `target under ${minSize} dp: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const scenario of scenarios) {
  test(`${scenario.name} has no accessibility violation`, async ({ page }) => {
    await openScenario(page, scenario);

    expect([...(await listAxeViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}
