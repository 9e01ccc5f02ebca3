import { expect, test } from '../support/fixtures';
import { swipeSideways } from '../support/gestures';
import { buildPlace } from '../support/seed';

test('a swipe to the left opens the next place', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'] });

  await swipeSideways(page, page.getByTestId('advice-card'), 'left');

  await expect(page.getByTestId('place-name')).toHaveText(['Tokyo']);
});

test('in Arabic a swipe to the right opens the next place', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Tokyo'], settings: { language: 'ar' } });

  await swipeSideways(page, page.getByTestId('advice-card'), 'right');

  await expect(page.getByTestId('place-name')).toHaveText(['طوكيو']);
});

test('a place added from the header opens on Today', async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });

  await page.getByTestId('today-add-place').click();
  await page.getByTestId('search-input').fill('東京');
  await page.getByTestId('search-result').first().click();

  await expect(page.getByTestId('place-name')).toHaveText('Tokyo');
});

test('a link with a placeId opens that place from a cold start', async ({ app, page }) => {
  const tokyo = buildPlace('Tokyo');

  await app.open({ places: ['Seoul', tokyo], path: `/today?placeId=${tokyo.id}` });

  await expect(page.getByTestId('place-name')).toHaveText('Tokyo');
});

test('the card explains which hour decided the call', async ({ app, page }) => {
  const spell = { from: '15:00', to: '16:00', weatherCode: 61, precipitationProbability: 70 };
  await app.open({ places: ['Seoul'], weather: { spells: [spell] } });

  await page.getByTestId('advice-card').click();

  await expect(page.getByTestId('deciding-hour')).toContainText('15:00');
});

test('the verdict and both tiles are in view without scrolling', async ({ app, page }) => {
  await app.open({ places: ['Busan'] });

  await expect(page.getByTestId('umbrella-headline')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('pm-rain')).toBeInViewport({ ratio: 1 });
});

test('the card speaks the chance of each hour', async ({ app, page }) => {
  const spell = { from: '20:00', to: '21:00', weatherCode: 61, precipitationProbability: 70 };

  await app.open({ places: ['Seoul'], time: '19:10', weather: { spells: [spell] } });

  await expect(page.getByTestId('advice-card')).toHaveAccessibleName(/19:00, 0%\. 20:00, 70%$/);
});
