import type { Locator, Page } from '@playwright/test';

import { DAY_MS } from '@/constants/durations';

import type { OpenOptions } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { dragBy } from '../support/gestures';
import { openHomeScreen, SUBSCRIBER } from '../support/plus';

const TAB: OpenOptions = { places: ['Seoul', 'Sapporo'], path: '/wallpaper' };

/** The centre of the caption, from 0 at the top of `container` to 1 at its bottom. */
async function getCaptionFraction(container: Locator): Promise<number> {
  const caption = await container.getByTestId('scene-caption').boundingBox();
  const bounds = await container.boundingBox();
  if (!caption || !bounds) throw new Error('container or its caption has no bounding box');
  return (caption.y + caption.height / 2 - bounds.y) / bounds.height;
}

function getPreview(page: Page): Locator {
  return page.getByTestId('wallpaper-preview');
}

test('check 8: the bottom text position shows in the preview and on the live wallpaper', async ({
  app,
  page,
}) => {
  await app.open({ ...TAB, fakes: SUBSCRIBER });
  await expect(page.getByTestId('lock')).toHaveCount(0);
  await page.getByTestId('set-wallpaper').click();
  await expect(page.getByTestId('wallpaper-active')).toBeVisible();
  expect(await getCaptionFraction(getPreview(page))).toBeLessThan(0.35);

  await page.getByRole('radio', { name: 'Bottom' }).click();

  await expect.poll(() => getCaptionFraction(getPreview(page))).toBeGreaterThan(0.7);
  const homeScreen = await openHomeScreen(page);
  await expect.poll(() => getCaptionFraction(homeScreen)).toBeGreaterThan(0.7);
});

test('a free user tries a text position in the full-screen preview', async ({ app, page }) => {
  await app.open(TAB);
  await page.getByRole('radio', { name: 'Centre' }).click();
  await getPreview(page).click();
  const fullScreen = page.getByTestId('full-screen-preview');
  await expect.poll(() => getCaptionFraction(fullScreen)).toBeCloseTo(0.5, 1);
});

test('the slider replays the afternoon rain and returns to now', async ({ app, page }) => {
  await app.open(TAB);
  const rain = getPreview(page).getByTestId('scene-layer-rain-2');
  await expect(getPreview(page).getByTestId('scene-caption')).toBeVisible();
  await expect(rain).toHaveCount(0);

  await dragBy(page, page.getByTestId('time-slider'), { x: -48, y: 0 });
  await expect(page.getByTestId('preview-time')).toHaveText(/^1[5-7]:(00|15|30|45)$/);
  await expect(rain).toHaveCount(1);

  await page.getByTestId('time-now').click();
  await expect(page.getByTestId('preview-time')).toHaveText(/^09:1\d$/);
  await expect(rain).toHaveCount(0);
});

test('the slider runs from right to left in Arabic', async ({ app, page }) => {
  await app.open({ ...TAB, settings: { language: 'ar' } });
  await dragBy(page, page.getByTestId('time-slider'), { x: 48, y: 0 });
  await expect(page.getByTestId('preview-time')).toHaveText(/^1[5-7]:/);
});

test('the chosen scene backs Today', async ({ app, page }) => {
  await app.open({ ...TAB, fakes: SUBSCRIBER });
  await expect(page.getByTestId('lock')).toHaveCount(0);
  await page.getByTestId('style-realistic').click();
  await page.getByRole('radio', { name: 'Fjord' }).click();
  await expect(page.getByTestId('scene-name')).toHaveText('Fjord');
  await app.relaunch('/today');
  await expect(page.getByTestId('scene').locator('img[src*="fjord"]').first()).toBeAttached();
});

test('Daily Mix shows tomorrow the scene that it announced', async ({ app, page }) => {
  await app.open({ ...TAB, fakes: SUBSCRIBER });
  await expect(page.getByTestId('lock')).toHaveCount(0);
  await page.getByTestId('style-dailyMix').click();
  const label = await page.getByTestId('daily-mix-day').nth(1).getAttribute('aria-label');
  await app.advanceClock(DAY_MS);
  await expect(page.getByTestId('scene-name')).toHaveText(
    `${label}`.replace('Friday 15 May: ', ''),
  );
});

test('the preview follows the wallpaper place', async ({ app, page }) => {
  await app.open(TAB);
  await page.getByTestId('wallpaper-place').click();
  await page.getByRole('radio', { name: 'Sapporo' }).click();
  await expect(getPreview(page).getByTestId('scene-caption')).toContainText(/snow/i);
});

test('the button returns when the system has another wallpaper', async ({ app, page }) => {
  await app.open({ ...TAB, fakes: { ...SUBSCRIBER, isWallpaperActive: true } });
  await expect(page.getByTestId('wallpaper-active')).toBeVisible();
  await app.setFakes({ isWallpaperActive: false });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('set-wallpaper')).toBeVisible();
});

test('a phone without live wallpapers gets a message', async ({ app, page }) => {
  await app.open({ ...TAB, fakes: { ...SUBSCRIBER, wallpaperScript: 'unsupported' } });
  await expect(page.getByTestId('lock')).toHaveCount(0);
  await page.getByTestId('set-wallpaper').click();
  await expect(page.getByTestId('toast')).toContainText('may not support live wallpapers');
});

test('on iOS the button shares one still', async ({ app, page }) => {
  const records = { wallpaper: { style: 'realistic' } };
  await app.open({ ...TAB, records, fakes: { ...SUBSCRIBER, wallpaperScript: 'still' } });
  await expect(page.getByTestId('lock')).toHaveCount(0);
  await page.getByTestId('save-still').click();
  await expect(page.getByTestId('save-still')).toBeEnabled();
  await expect.poll(() => page.evaluate(() => skysillDev.getState().sharedStillCount)).toBe(1);
});

test('the provider credit is in view without scrolling', async ({ app, page }) => {
  await app.open(TAB);
  await expect(page.getByRole('link', { name: /Open-Meteo/ })).toBeInViewport({ ratio: 0.9 });
});
