import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { dragBy, swipeSideways } from '../support/gestures';
import { buildPlace } from '../support/seed';

function getRow(page: Page, name: string) {
  return page.getByTestId('place-row').filter({ hasText: name });
}

test('a swipe deletes a place', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], path: '/places' });

  await swipeSideways(page, getRow(page, 'Tokyo'), 'left');

  await expect(page.getByTestId('place-row')).toHaveText([/Seoul/]);
});

test('Undo restores a deleted place at its index', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo', 'Berlin'], path: '/places' });
  await swipeSideways(page, getRow(page, 'Tokyo'), 'left');

  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('place-row')).toHaveCount(3);
  await app.relaunch('/places');

  await expect(page.getByTestId('place-row')).toHaveText([/Seoul/, /Tokyo/, /Berlin/]);
});

test('deleting the last place opens the search of onboarding', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], path: '/places' });

  await swipeSideways(page, getRow(page, 'Seoul'), 'left');

  await expect(page.getByTestId('search-input')).toBeVisible();
  await expect(page.getByTestId('tab-today')).toBeHidden();
});

test('a dragged order survives a restart', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], path: '/places' });
  await expect(getRow(page, '°')).toHaveCount(2);

  await dragBy(page, page.getByTestId('place-handle').first(), { x: 0, y: 130 });
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('skysill/places')))
    .toMatch(/Tokyo.*Seoul/);
  await app.relaunch('/places');

  await expect(page.getByTestId('place-row')).toHaveText([/Tokyo/, /Seoul/]);
});

test('tapping a place opens Today on it', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], path: '/places' });

  await getRow(page, 'Tokyo').click();

  await expect(page.getByTestId('place-name')).toHaveText('Tokyo');
});

test('the current location is pinned on top', async ({ app, page }) => {
  await app.open({ places: ['Tokyo'], fakes: { locationScript: 'unlabelled' }, path: '/places' });

  await page.getByTestId('location-switch').click();

  await expect(page.getByTestId('place-row')).toHaveText([/Current location/, /Tokyo/]);
});

test('the 21st place gets a message', async ({ app, page }) => {
  const places = Array.from({ length: 20 }, (_, index) => buildPlace('Seoul', { id: `${index}` }));
  await app.open({ places, path: '/search' });

  await page.getByTestId('search-input').fill('Tokyo');
  await page.getByTestId('search-result').first().click();

  await expect(page.getByTestId('limit-message')).toContainText('20 places');
});

test('the tabs respond while the Undo toast is shown', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], path: '/places' });
  await swipeSideways(page, getRow(page, 'Tokyo'), 'left');
  await page.getByTestId('toast').waitFor();

  await page.getByTestId('tab-forecast').click();

  await expect(page.getByTestId('forecast-section-days')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeVisible();
});

test('a swipe with a mouse does not open the place', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], path: '/places' });
  const row = getRow(page, 'Tokyo');

  await row.dragTo(row, {
    sourcePosition: { x: 280, y: 40 },
    targetPosition: { x: 60, y: 40 },
    steps: 12,
    force: true,
  });

  await expect(page.getByTestId('place-row')).toHaveText([/Seoul/]);
  await expect(page).toHaveURL(/places/);
});
