import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/constants/durations';

import { openDeveloperPanel, runBackgroundRefresh } from '../support/developer-panel';
import { expect, test } from '../support/fixtures';

const fakes = { isPanelButtonVisible: true };
const grantedFakes = { ...fakes, notificationPermission: 'granted' } as const;

function getFakeState(page: Page) {
  return page.evaluate(() => skysillDev.getState());
}

test('check 10: two background refreshes on a 35 °C day send one heat alert', async ({
  app,
  page,
}) => {
  await app.open({ places: ['Seoul'], weather: { maxTemperature: 35 }, fakes, path: '/settings' });
  await page.getByTestId('settings-notify-heat').click();
  await expect(page.getByTestId('settings-notify-heat')).toBeChecked();

  await openDeveloperPanel(page);
  await runBackgroundRefresh(page, 2);

  await expect(page.getByTestId('sent-notification')).toHaveText([/Seoul.*Hot today: up to 35°/]);
});

test('the morning notification arrives at the chosen time', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], time: '05:00', fakes, path: '/settings' });
  await page.getByTestId('settings-notify-morning').click();
  await page.getByTestId('settings-morning-time').click();
  await page.getByTestId('time-input').fill('06:30');
  await page.getByTestId('confirm-time').click();
  await openDeveloperPanel(page);
  await expect(page.getByTestId('scheduled-notification')).toHaveText([/0?6:30:00/]);

  await app.advanceClock(2 * HOUR_MS);

  await expect(page.getByTestId('sent-notification')).toHaveText([/Take an umbrella/]);
});

for (const path of ['/settings', '/about']) {
  test(`a tap on an alert leaves ${path} for Today on its place`, async ({ app, page }) => {
    const records = { notifications: { heat: true } };
    await app.open({
      places: ['Seoul', 'Madrid'],
      records,
      fakes: grantedFakes,
      path: '/settings',
    });
    if (path === '/about') await page.getByTestId('settings-about').click();
    await openDeveloperPanel(page);

    await page.getByTestId('sent-notification').click();

    await expect(page.getByTestId('place-name')).toHaveText('Madrid');
    await expect(page.getByTestId('place-name')).toBeVisible();
  });
}

test('permission is not requested before a notification is turned on', async ({ app, page }) => {
  await app.open({ places: ['Madrid'], fakes, path: '/settings' });
  await openDeveloperPanel(page);

  await runBackgroundRefresh(page);

  expect((await getFakeState(page)).notificationPermission).toBe('unasked');
});

test('a denied permission shows a row that opens the system settings', async ({ app, page }) => {
  await app.open({
    places: ['Seoul'],
    fakes: { notificationPermission: 'denied' },
    path: '/settings',
  });
  await page.getByTestId('settings-notify-wind').click();

  await page.getByTestId('notifications-denied').getByRole('button').click();

  expect((await getFakeState(page)).systemSettingsOpenCount).toBe(1);
});

test("accepting Today's offer turns the morning notification on", async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });

  await page.getByTestId('morning-offer-accept').click();
  await page.getByTestId('tab-settings').click();

  await expect(page.getByTestId('settings-notify-morning')).toBeChecked();
});

test('a declined offer does not return', async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });

  await page.getByTestId('morning-offer-decline').click();
  await app.relaunch();

  await expect(page.getByTestId('umbrella-headline')).toBeVisible();
  await expect(page.getByTestId('morning-offer')).toBeHidden();
});

test('"Delete all data" cancels the scheduled notifications', async ({ app, page }) => {
  const records = { notifications: { morning: true } };
  await app.open({
    places: ['Seoul'],
    time: '05:00',
    records,
    fakes: grantedFakes,
    path: '/settings',
  });
  const getScheduled = async () => (await getFakeState(page)).scheduledNotifications;
  await expect.poll(getScheduled).toHaveLength(1);

  await page.getByTestId('settings-delete-data').click();
  await page.getByTestId('confirm-delete-data').click();

  await expect.poll(getScheduled).toEqual([]);
});
