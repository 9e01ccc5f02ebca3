import { defineScreenshot } from '../support/screenshots';

defineScreenshot('settings-list', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], path: '/settings' });
  await page.getByTestId('settings-language').waitFor();
});

for (const row of ['language', 'delete-data']) {
  defineScreenshot(`settings-${row}`, async ({ app, page }) => {
    await app.open({ places: ['Seoul'], path: '/settings' });
    await page.getByTestId(`settings-${row}`).click();
    await page.getByTestId('sheet-close').waitFor();
  });
}

for (const route of ['about', 'privacy']) {
  defineScreenshot(`settings-${route}`, async ({ app, page }) => {
    await app.open({ places: ['Seoul'], path: `/${route}` });
    await page.getByTestId('back').waitFor();
  });
}
