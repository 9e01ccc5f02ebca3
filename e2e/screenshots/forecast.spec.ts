import { expect } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

defineScreenshot('forecast-hours', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], time: '12:10', path: '/forecast' });
  await page.getByTestId('hour-row').first().waitFor();
});

const WEEK_CASES = [
  { name: 'days', places: ['Seoul'], date: '2026-05-14' },
  { name: 'polar-day', places: ['Tromsø'], date: '2026-06-21' },
];

for (const { name, places, date } of WEEK_CASES) {
  defineScreenshot(`forecast-${name}`, async ({ app, page }) => {
    await app.open({ places, date, path: '/forecast' });
    await page.getByTestId('forecast-section-days').click();
    await expect(page.getByTestId('day-row')).toHaveCount(7);
    await expect(page.getByTestId('day-row').nth(1)).toBeInViewport();
    await page.getByTestId('day-row').nth(1).click();
    await page.getByTestId('day-details').waitFor();
  });
}

defineScreenshot('forecast-loading', async ({ app }) => {
  app.setForecast('Seoul', { delayMs: 6000 });
  await app.open({ places: ['Seoul'], path: '/forecast' });
});

defineScreenshot('forecast-offline', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], path: '/forecast' });
  await page.getByTestId('hour-row').first().waitFor();
  await app.setFakes({ isOffline: true });
  await page.getByTestId('offline-banner').waitFor();
});

defineScreenshot('forecast-no-connection', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], fakes: { isOffline: true }, path: '/forecast' });
  await page.getByTestId('forecast-unavailable').waitFor();
});
