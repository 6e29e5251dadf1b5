import {AxeBuilder} from '@axe-core/playwright';

/** Lists the page's WCAG A and AA violations as "rule: element" strings. */
export async function listAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 240)}`),
  );
}
