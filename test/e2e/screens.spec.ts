// Leaves a picture of each screen in .cache/screens.
import { source as axe } from 'axe-core';

import { expect, test } from './support/driver';
import { TOURS } from './support/tour';

const LOOKS = {
  light: { width: 390, height: 844, colorScheme: 'light', text: '100%' },
  dark: { width: 390, height: 844, colorScheme: 'dark', text: '100%' },
  narrow: { width: 320, height: 640, colorScheme: 'dark', text: '100%' },
  large: { width: 320, height: 640, colorScheme: 'light', text: '200%' },
};

/** Text and controls that stick out of the window, or that a scroll can't bring into it. */
function findClipped() {
  const scrolls = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowY) || scrolls(element.parentElement));
  return [...document.querySelectorAll('#root [dir=auto], #root input, #root button')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[inert], [aria-hidden=true], #desk-tools'),
    )
    .filter((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        ((top < -1 || bottom > innerHeight + 1) && !scrolls(element))
      );
    })
    .map((element) => element.textContent || element.ariaLabel);
}

async function findSeriousViolations() {
  const { violations } = await window.axe.run(
    { exclude: '#desk-tools' },
    { resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

for (const [look, { colorScheme, text, ...viewport }] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use({ viewport, colorScheme });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: nothing clips, and axe finds nothing serious`, async ({ driver }) => {
        test.slow();
        await driver.open();
        await tour(driver, async (screen) => {
          const { page } = driver;
          await page.evaluate((size) => (document.documentElement.style.fontSize = size), text);
          // Long enough for a toast to pass.
          await page.waitForTimeout(300);
          await page.clock.fastForward(6000);
          await expect(driver.role('progressbar', 'Loading')).toHaveCount(0);
          await page.screenshot({
            path: `.cache/screens/${look}/${screen}.png`,
            animations: 'disabled',
            style: '#desk-tools { display: none }',
          });

          if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe);
          expect.soft(await page.evaluate(findClipped), `clipped on ${screen}`).toEqual([]);
          expect.soft(await page.evaluate(findSeriousViolations), `axe on ${screen}`).toEqual([]);
        });
      });
    }
  });
}
