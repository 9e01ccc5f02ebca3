import { expect, test } from '../support/fixtures';

test('Fahrenheit applies to Today', async ({ app, page }) => {
  const weather = { minTemperature: 20, maxTemperature: 20 };
  await app.open({ places: ['Seoul'], weather, path: '/settings' });

  await page.getByTestId('settings-temperature').click();
  await page.getByTestId('temperature-option-fahrenheit').click();
  await page.getByTestId('tab-today').click();

  await expect(page.getByTestId('current-temperature')).toHaveText('68°');
});

test('a change of language renames the saved places', async ({ app, page }) => {
  await app.open({ places: ['Vienna'], path: '/settings' });

  await page.getByTestId('settings-language').click();
  await page.getByTestId('language-option-de').click();
  await page.getByTestId('tab-today').click();

  await expect(page.getByTestId('place-name')).toHaveText('Wien');
});

test('"Delete all data" returns to onboarding with no place stored', async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });
  await page.getByTestId('umbrella-headline').waitFor();

  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-delete-data').click();
  await page.getByTestId('confirm-delete-data').click();

  await expect(page.getByTestId('onboarding-continue')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/skysill\/(places|forecast|settings)/);
});
