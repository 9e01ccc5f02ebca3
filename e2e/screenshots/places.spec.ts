import { expect } from '../support/fixtures';
import { swipeSideways } from '../support/gestures';
import { defineScreenshot } from '../support/screenshots';

const PLACES = ['Lisbon', 'New York', 'Sapporo', 'San Francisco'];

defineScreenshot('places-list', async ({ app, page }) => {
  await app.open({ places: PLACES, time: '12:10', path: '/places' });
  await page.getByTestId('location-switch').click();
  await expect(page.getByTestId('place-row').filter({ hasText: '°' })).toHaveCount(5);
});

defineScreenshot('places-undo', async ({ app, page, language }) => {
  await app.open({ places: PLACES, path: '/places' });
  await swipeSideways(
    page,
    page.getByTestId('place-row').nth(1),
    language === 'ar' ? 'right' : 'left',
  );
  await page.getByTestId('toast').waitFor();
});

defineScreenshot('places-offline', async ({ app, page }) => {
  await app.open({ places: PLACES, fakes: { isOffline: true }, path: '/places' });
  await page.getByRole('alert').waitFor();
});

defineScreenshot('places-location-blocked', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], fakes: { locationScript: 'blocked' }, path: '/places' });
  await page.getByTestId('location-switch').click();
  await page.getByTestId('location-message').waitFor();
});

defineScreenshot('places-location-revoked', async ({ app, page }) => {
  await app.open({ places: ['Tokyo'], path: '/places' });
  await page.getByTestId('location-switch').click();
  await expect(page.getByTestId('place-row')).toHaveCount(2);
  await app.setFakes({ locationScript: 'blocked' });
  await app.relaunch('/places');
  await page.getByTestId('location-message').waitFor();
});
