import { expect, test } from '../support/fixtures';

test('check 1: a city searched by its local name opens on Today', async ({ app, page }) => {
  await app.open();

  await page.getByTestId('onboarding-continue').click();
  await page.getByTestId('onboarding-search').click();
  await page.getByTestId('search-input').fill('서울');
  await page.getByTestId('search-result').filter({ hasText: 'Seoul' }).click();

  await expect(page.getByTestId('umbrella-headline')).toHaveText('Take an umbrella');
  await expect(page.getByText('Seoul', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('check 2: a denied location shows the permission message on Search', async ({ app, page }) => {
  await app.open({ fakes: { locationScript: 'denied' } });

  await page.getByTestId('onboarding-continue').click();
  await page.getByTestId('onboarding-location').click();

  await expect(page.getByTestId('location-message')).toContainText(/location/i);
  await expect(page.getByTestId('search-input')).toBeVisible();
});
