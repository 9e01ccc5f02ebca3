import { defineScreenshot } from '../support/screenshots';

defineScreenshot('widget-settings', async ({ app, page, t }) => {
  await app.open({ places: ['Seoul', 'Berlin'], path: '/settings' });
  await page.getByTestId('widget-medium').getByText(t('advice.headline.take.now')).waitFor();
  await page.getByTestId('settings-delete-data').scrollIntoViewIfNeeded();
});

defineScreenshot('widget-no-forecast', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], fakes: { isOffline: true }, path: '/settings' });
  await page.getByTestId('settings-delete-data').scrollIntoViewIfNeeded();
});

defineScreenshot('widget-place', async ({ app, page }) => {
  await app.open({ places: ['Seoul', 'Berlin', 'San Francisco'], path: '/settings' });
  await page.getByTestId('settings-widget-place').click();
  await page.getByTestId('sheet-close').waitFor();
});
