import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { swipeSideways } from '../support/gestures';

const ARABIC_TEXT = /^[^A-Za-z]*\p{Script=Arabic}[^A-Za-z]*$/u;

function getLeftEdge(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

test('check 11: Arabic mirrors the layout and translates the labels', async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });

  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-language').click();
  await page.getByTestId('language-option-ar').click();
  await page.getByTestId('tab-today').click();

  await expect(page.getByTestId('tab-today')).toHaveText(ARABIC_TEXT);
  await expect(page.getByTestId('umbrella-headline')).toHaveText(ARABIC_TEXT);
  expect(await getLeftEdge(page.getByTestId('tab-today'))).toBeGreaterThan(
    await getLeftEdge(page.getByTestId('tab-settings')),
  );
  expect(await getLeftEdge(page.getByTestId('am-rain'))).toBeGreaterThan(
    await getLeftEdge(page.getByTestId('pm-rain')),
  );
});

test('in Arabic a swipe to the right deletes a place', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], settings: { language: 'ar' }, path: '/places' });

  await swipeSideways(page, page.getByTestId('place-row').last(), 'right');

  await expect(page.getByTestId('place-row')).toHaveCount(1);
});
