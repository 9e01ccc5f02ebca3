import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

/** Counts the distinct positions of the nearest rain during 20 animation frames. */
function countRainPositions(page: Page): Promise<number> {
  return page.getByTestId('scene-layer-rain-2').evaluate(async (layer) => {
    const transforms = new Set<string>();
    for (let index = 0; index < 20; index += 1) {
      await new Promise(requestAnimationFrame);
      transforms.add(getComputedStyle(layer).transform);
    }
    return transforms.size;
  });
}

test('the rain on Today falls', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open({ places: ['New York'] });
  await expect.poll(() => countRainPositions(page)).toBeGreaterThan(1);
});

test('Reduce Motion shows the rain as a still', async ({ app, page }) => {
  await app.open({ places: ['New York'] });
  expect(await countRainPositions(page)).toBe(1);
});

test('the scene pauses behind another tab', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open({ places: ['New York'] });
  await expect.poll(() => countRainPositions(page)).toBeGreaterThan(1);
  await page.getByRole('tab', { name: 'Forecast' }).click();
  const layer = page.getByTestId('scene-layer-rain-2');
  await expect
    .poll(async () => {
      const style = await layer.getAttribute('style');
      await countRainPositions(page);
      return style === (await layer.getAttribute('style'));
    })
    .toBe(true);
});
