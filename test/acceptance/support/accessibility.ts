import { expect } from '@playwright/test';
import axeCore from 'axe-core';

export async function expectNoAxeViolations(page) {
  // react-native-web gives a modal its role only after the fade-in.
  await expect(page.locator('div[aria-modal]:not([role])')).toHaveCount(0);
  // An evaluated script is exempt from the page's Content-Security-Policy.
  await page.evaluate(`if (!window.axe) { ${axeCore.source} }; undefined`);
  const violations = await page.evaluate(async () => {
    // Contrast is wrong during a fade.
    const transitions = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    const results = await window.axe.run(document, { resultTypes: ['violations'], preload: false });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  });
  expect(violations, `axe-core violations on ${page.url()}`).toEqual([]);
}
