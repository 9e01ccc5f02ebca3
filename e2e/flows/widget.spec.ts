import { openDeveloperPanel } from '../support/developer-panel';
import { expect, test } from '../support/fixtures';
import { swipeSideways } from '../support/gestures';
import { buildPlace } from '../support/seed';

test('check 12: a swipe-deleted place leaves the list and the widget place picker', async ({
  app,
  page,
}) => {
  const settings = { widgetPlaceId: buildPlace('Tokyo').id };
  await app.open({ places: ['Seoul', 'Tokyo'], settings, path: '/places' });

  await swipeSideways(page, page.getByTestId('place-row').filter({ hasText: 'Tokyo' }), 'left');
  await expect(page.getByTestId('place-row')).toHaveText([/Seoul/]);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-widget-place').click();

  await expect(page.getByTestId(/^widget-place-option-/)).toHaveText(['Seoul']);
  await expect(page.getByTestId('widget-medium')).toContainText('Seoul');
});

test('the chosen place reaches the widget on the home screen', async ({ app, page }) => {
  const fakes = { isPanelButtonVisible: true };
  await app.open({ places: ['Seoul', 'Tokyo'], fakes, path: '/settings' });

  await page.getByTestId('settings-widget-place').click();
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await openDeveloperPanel(page);
  await page.getByRole('button', { name: 'Home screen' }).click();

  await expect(page.getByTestId('widget-small')).toContainText(/Tokyo.*No umbrella needed/);
});
