import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** Context options for `openApp`: the two extremes of width, one in each color scheme. */
export const DISPLAYS = {
  'light at 320 points': {colorScheme: 'light', viewport: {width: 320, height: 640}},
  'dark at 1280 points': {colorScheme: 'dark', viewport: {width: 1280, height: 800}},
};

/** Lists the page's WCAG A and AA violations as "rule: element" strings. */
async function listAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 240)}`),
  );
}

/** Runs in the page. Lists each text that extends past a side of a filled or clipping container. */
function listOverflowingTexts() {
  const TOLERANCE = 1;

  function isOverflowing(textBox, element) {
    const container = element.parentElement;
    const isUnbounded =
      !container ||
      getComputedStyle(element).position === 'absolute' ||
      getComputedStyle(container).overflowX === 'auto';
    if (isUnbounded) {
      return false;
    }
    const {left, right} = container.getBoundingClientRect();
    const {backgroundColor, overflowX} = getComputedStyle(container);
    const hasVisibleEdge = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX === 'hidden';
    const isOutside = textBox.left < left - TOLERANCE || textBox.right > right + TOLERANCE;
    return (hasVisibleEdge && isOutside) || isOverflowing(textBox, container);
  }

  // react-native-web sets `dir` on each outermost `Text`.
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(text => text.checkVisibility() && isOverflowing(text.getBoundingClientRect(), text))
    .map(text => text.textContent);
}

/** Waits until no skeleton remains, then expects no horizontal overflow and no WCAG violation. */
export async function expectAccessibleScreen(page) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await expect.poll(() => page.evaluate(listOverflowingTexts), 'overflowing texts').toEqual([]);
  await expect.poll(() => listAccessibilityViolations(page), 'WCAG violations').toEqual([]);
}
