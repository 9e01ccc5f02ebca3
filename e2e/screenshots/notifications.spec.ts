import type { Page } from '@playwright/test';

import { openDeveloperPanel } from '../support/developer-panel';
import { defineScreenshot } from '../support/screenshots';

const records = { notifications: { morning: true, heat: true, swing: true } };
const fakes = { notificationPermission: 'granted' } as const;

function scrollToCenter(page: Page, testId: string) {
  return page
    .getByTestId(testId)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineScreenshot('notifications-off', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], path: '/settings' });
  await scrollToCenter(page, 'settings-notify-uv');
});

defineScreenshot('notifications-on', async ({ app, page, t }) => {
  await app.open({ places: ['Seoul'], records, fakes, path: '/settings' });
  await page.getByTestId('morning-preview').getByText(t('advice.headline.take.now')).waitFor();
  await scrollToCenter(page, 'morning-preview');
});

defineScreenshot('notifications-denied', async ({ app, page }) => {
  const deniedFakes = { notificationPermission: 'denied', isOffline: true } as const;
  await app.open({ places: ['Seoul'], records, fakes: deniedFakes, path: '/settings' });
  await scrollToCenter(page, 'notifications-denied');
});

defineScreenshot('notifications-time', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], records, fakes, path: '/settings' });
  await page.getByTestId('settings-morning-time').click();
  await page.getByTestId('time-input').waitFor();
});

defineScreenshot('notifications-offer', async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });
  await scrollToCenter(page, 'morning-offer');
});

defineScreenshot('notifications-sent', async ({ app, page }) => {
  await app.open({
    places: ['Riyadh', 'Sydney'],
    time: '08:00',
    records: { notifications: { ...records.notifications, uv: true, wind: true } },
    fakes: { ...fakes, isPanelButtonVisible: true },
  });
  await openDeveloperPanel(page);
  await page.getByTestId('sent-notification').nth(4).scrollIntoViewIfNeeded();
});
