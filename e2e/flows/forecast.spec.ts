import { expect, test } from '../support/fixtures';

test('the control jumps to the seven days', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], path: '/forecast' });

  await page.getByTestId('forecast-section-days').click();

  await expect(page.getByTestId('day-row')).toHaveCount(7);
  await expect(page.getByTestId('day-row').last()).toBeInViewport();
});

test('a day in the midnight sun says that the sun does not set', async ({ app, page }) => {
  await app.open({ places: ['Tromsø'], date: '2026-06-21', path: '/forecast' });

  await page.getByTestId('forecast-section-days').click();
  await expect(page.getByTestId('day-row').nth(6)).toBeInViewport();
  await page.getByTestId('day-row').first().click();

  await expect(page.getByTestId('day-details')).toContainText('The sun does not set');
});
