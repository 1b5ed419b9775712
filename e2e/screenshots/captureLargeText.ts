import { expect } from '@playwright/test';
import { scenarios } from '../../dev/scenarios';
import { openScenario, saveScreenshot, test, waitForLayout } from './scenarioPage';

const FONT_SCALE = 1.3;
const TEXT_SELECTOR = ':is(div, h1)[dir=auto]';
const VISIBLE_TEXT_SELECTOR = `${TEXT_SELECTOR}:not([aria-hidden=true] *):visible`;

/** A browser has no font scale setting. Unlike a phone, this ignores maxFontSizeMultiplier. */
async function enlargeText(page) {
  await page.locator(`${TEXT_SELECTOR}, span, input, textarea`).evaluateAll((elements, scale) => {
    // Children come first, so that none reads a size that it inherited already enlarged.
    for (const element of elements.reverse()) {
      const { fontSize, lineHeight } = element.ownerDocument.defaultView.getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, FONT_SCALE);
  await waitForLayout(page);
}

/** Returns the texts that extend beyond an ancestor, up to the nearest scroll view. */
function listOverflowingTexts(page) {
  return page.locator(VISIBLE_TEXT_SELECTOR).evaluateAll(elements => {
    function overflowsAncestor(element) {
      const box = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflow } = element.ownerDocument.defaultView.getComputedStyle(parent);
        if (overflow.includes('auto')) {
          return false;
        }
        const { right, bottom } = parent.getBoundingClientRect();
        if (parent.offsetHeight > 0 && (box.right > right + 1 || box.bottom > bottom + 1)) {
          return true;
        }
      }
      return false;
    }
    return elements.filter(overflowsAncestor).map(element => element.textContent);
  });
}

/** Returns the words that a line break splits because their box is too narrow. */
function listSplitWords(page) {
  return page.locator(VISIBLE_TEXT_SELECTOR).evaluateAll(elements =>
    elements
      .flatMap(element => [...element.childNodes].filter(node => node.nodeName === '#text'))
      .flatMap(node =>
        [...node.data.matchAll(/(?<!\S)[\p{L}’]+/gu)]
          .filter(({ 0: word, index }) => {
            const range = node.ownerDocument.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            // Chromium returns each rectangle twice on a line that ends in an ellipsis.
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          })
          .map(([word]) => word),
      ),
  );
}

for (const scenario of scenarios) {
  test(`${scenario.name} holds large text`, async ({ page }, { project }) => {
    await openScenario(page, scenario, project.metadata.language);
    await enlargeText(page);
    await saveScreenshot(page, scenario, project.name);

    expect(await listOverflowingTexts(page)).toEqual([]);
    expect(await listSplitWords(page)).toEqual([]);
  });
}
