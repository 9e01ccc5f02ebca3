import type { Page } from '@playwright/test';

import type { OpenOptions } from '../support/app-driver';
import { buildAccount, openHomeScreen, SUBSCRIBER } from '../support/plus';
import { defineScreenshot } from '../support/screenshots';

const TAB: OpenOptions = { places: ['Lisbon', 'Seoul'], path: '/wallpaper' };

function waitForPreview(page: Page): Promise<void> {
  return page.getByTestId('wallpaper-preview').getByTestId('scene-caption').waitFor();
}

defineScreenshot('wallpaper-free', async ({ app, page }) => {
  await app.open({ ...TAB, places: ['Seoul'] });
  await waitForPreview(page);
});

defineScreenshot('wallpaper-dusk', async ({ app, page }) => {
  await app.open({ ...TAB, time: '08:40', fakes: SUBSCRIBER });
  await waitForPreview(page);
  await page.getByTestId('lock').first().waitFor({ state: 'detached' });
  await page.getByTestId('time-slider').click();
});

defineScreenshot('wallpaper-realistic', async ({ app, page }) => {
  const records = { wallpaper: { style: 'realistic' } };
  await app.open({ ...TAB, time: '20:05', records, fakes: SUBSCRIBER });
  await page.getByTestId('scene-option-fjord').waitFor();
  await page.getByTestId('set-wallpaper').click();
  await page.getByTestId('wallpaper-active').waitFor();
  await waitForPreview(page);
});

defineScreenshot('wallpaper-daily-mix', async ({ app, page }) => {
  await app.open(TAB);
  await page.getByTestId('style-dailyMix').click();
  await page.getByTestId('start-preview').click();
  await page.getByTestId('paywall-continue').click();
  await page.getByTestId('daily-mix-day').first().waitFor();
  await waitForPreview(page);
});

defineScreenshot('wallpaper-full-screen', async ({ app, page }) => {
  await app.open({ ...TAB, time: '20:35', records: { wallpaper: { textPosition: 'bottom' } } });
  await page.getByTestId('wallpaper-preview').click();
  await page.getByTestId('full-screen-preview').getByTestId('scene-caption').waitFor();
});

defineScreenshot('wallpaper-place', async ({ app, page }) => {
  await app.open(TAB);
  await page.getByTestId('wallpaper-place').click();
  await page.getByTestId('sheet-close').waitFor();
});

defineScreenshot('wallpaper-expired', async ({ app, page, t }) => {
  const account = buildAccount({ previewStartedAt: Date.parse('2026-05-01') });
  await app.open({ ...TAB, fakes: { ...account, isWallpaperActive: true } });
  await page.getByText(t('plus.status.previewEnded')).waitFor();
  await waitForPreview(page);
});

defineScreenshot('wallpaper-offline', async ({ app, page }) => {
  await app.open({ ...TAB, time: '23:10' });
  await waitForPreview(page);
  await app.setFakes({ isOffline: true });
  await page.getByTestId('offline-banner').waitFor();
});

defineScreenshot('wallpaper-no-forecast', async ({ app, page }) => {
  await app.open({ ...TAB, fakes: { isOffline: true } });
  await page.getByTestId('no-forecast-banner').waitFor();
});

defineScreenshot('wallpaper-still', async ({ app, page, t }) => {
  await app.open({ ...TAB, fakes: { ...SUBSCRIBER, wallpaperScript: 'still' } });
  await waitForPreview(page);
  await page.getByText(t('wallpaper.stillNote')).scrollIntoViewIfNeeded();
});

defineScreenshot('home-screen', async ({ app, page }) => {
  await app.open({
    ...TAB,
    places: ['Seoul'],
    time: '15:10',
    fakes: { ...SUBSCRIBER, isWallpaperActive: true },
  });
  await page.getByTestId('wallpaper-active').waitFor();
  const homeScreen = await openHomeScreen(page);
  await homeScreen.getByTestId('scene-caption').waitFor();
});
