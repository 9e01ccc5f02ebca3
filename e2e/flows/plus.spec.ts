import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/constants/durations';

import type { OpenOptions } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { buildAccount, openHomeScreen, SUBSCRIBER } from '../support/plus';

const TAB: OpenOptions = { places: ['Seoul'], path: '/wallpaper' };
const PAYWALL: OpenOptions = { places: ['Seoul'], path: '/paywall' };
const USED_PREVIEW = buildAccount({ previewStartedAt: Date.parse('2026-05-01') });

async function startPreviewFrom(page: Page, optionTestId: string): Promise<void> {
  await page.getByTestId(optionTestId).click();
  await page.getByRole('button', { name: 'Start 3-day free preview' }).click();
  await page.getByTestId('paywall-continue').click();
}

test('check 6: Realistic opens the paywall for a free user', async ({ app, page }) => {
  await app.open(TAB);
  await page.getByRole('radio', { name: 'Realistic, needs Plus' }).click();
  await expect(page.getByRole('button', { name: 'Subscribe for €2.99 a month' })).toBeVisible();

  await page.getByTestId('paywall-close').click();
  await expect(page.getByTestId('style-story')).toBeChecked();
});

test('check 7: the preview unlocks Plus, and has expired after 73 hours', async ({ app, page }) => {
  await app.open(TAB);
  await startPreviewFrom(page, 'style-realistic');
  await expect(page.getByTestId('style-realistic')).toBeChecked();
  await expect(page.getByTestId('wallpaper-plus')).toHaveText('3 days left');
  await page.getByRole('button', { name: 'Set as live wallpaper' }).click();
  await expect(page.getByTestId('wallpaper-active')).toBeVisible();

  await app.advanceClock(73 * HOUR_MS);

  await expect(page.getByTestId('upgrade-prompt')).toContainText('Your free preview has ended');
  await expect(page.getByTestId('style-story')).toBeChecked();
  await page.getByTestId('style-realistic').click();
  await expect(page.getByTestId('subscribe')).toBeVisible();
  await expect(page.getByTestId('start-preview')).toHaveCount(0);
});

test('the live wallpaper turns static when the preview ends offline', async ({ app, page }) => {
  await app.open(TAB);
  await startPreviewFrom(page, 'set-wallpaper');
  await expect(page.getByTestId('wallpaper-active')).toBeVisible();
  const homeScreen = await openHomeScreen(page);
  await expect(homeScreen.getByTestId('live-wallpaper')).toBeVisible();

  await app.setFakes({ isOffline: true });
  await app.advanceClock(73 * HOUR_MS);

  await expect(homeScreen.getByTestId('static-wallpaper')).toBeVisible();
});

test('subscribing lands on the style that was tapped', async ({ app, page }) => {
  await app.open(TAB);
  await page.getByTestId('style-dailyMix').click();
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('paywall-success')).toContainText('Welcome to Plus');
  await page.getByTestId('paywall-continue').click();
  await expect(page.getByTestId('style-dailyMix')).toBeChecked();
});

test('a pending purchase unlocks once the store confirms it', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { billingScript: 'pending' } });
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('paywall-pending')).toBeVisible();
  await app.setFakes(SUBSCRIBER);
  await expect(page.getByTestId('paywall-success')).toBeVisible();
});

test('a pending purchase also unlocks after the paywall is closed', async ({ app, page }) => {
  await app.open({ ...TAB, fakes: { billingScript: 'pending' } });
  await page.getByTestId('wallpaper-plus').click();
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('paywall-pending')).toBeVisible();
  await page.getByTestId('paywall-close').click();
  await app.setFakes(SUBSCRIBER);
  await expect(page.getByTestId('wallpaper-plus')).toHaveText('Plus is active');
});

test('the pending notice ends when the store declines the payment', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { billingScript: 'pending' } });
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('paywall-pending')).toBeVisible();
  await app.setFakes(buildAccount({}));
  await expect(page.getByTestId('paywall-pending')).toBeHidden();
});

test('the price appears on a retry after the store was unreachable', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { billingScript: 'unreachable' } });
  await expect(page.getByTestId('paywall-unreachable')).toBeVisible();
  await app.setFakes({ billingScript: 'success' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('subscribe')).toContainText('€2.99');
});

test('a refund is noticed on the next launch', async ({ app, page }) => {
  await app.open({ ...TAB, path: '/settings', fakes: SUBSCRIBER });
  await expect(page.getByTestId('settings-plus')).toContainText('Plus is active');
  await app.setFakes(buildAccount({}));
  await app.relaunch('/settings');
  await expect(page.getByTestId('settings-plus')).toContainText('Your subscription has ended');
});

test('Today says that the preview has ended', async ({ app, page }) => {
  await app.open(TAB);
  await startPreviewFrom(page, 'style-realistic');
  await page.getByTestId('tab-today').click();
  await app.advanceClock(73 * HOUR_MS);
  await expect(page.getByTestId('toast')).toContainText('Your free preview has ended');
});

test('the notice that the preview has ended stays on Today', async ({ app, page }) => {
  await app.open(TAB);
  await startPreviewFrom(page, 'style-realistic');
  await page.getByTestId('tab-today').click();
  await app.advanceClock(73 * HOUR_MS);
  await page.getByTestId('toast').waitFor();

  await page.getByTestId('tab-wallpaper').click();

  // Shorter than the toast's own duration.
  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 3000 });
});

test('the preview stays used after Delete all data', async ({ app, page }) => {
  await app.open({ ...TAB, path: '/settings', fakes: USED_PREVIEW });
  await page.getByTestId('settings-delete-data').click();
  await page.getByTestId('confirm-delete-data').click();
  await page.getByTestId('onboarding-continue').click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByTestId('tab-wallpaper').click();
  await page.getByTestId('style-realistic').click();
  await expect(page.getByTestId('subscribe')).toBeVisible();
  await expect(page.getByTestId('start-preview')).toHaveCount(0);
});

test('the paywall promises no live wallpaper on iOS', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { wallpaperScript: 'still' } });
  await expect(page.getByTestId('paywall')).toContainText('Wallpaper pictures');
  await expect(page.getByTestId('paywall')).not.toContainText(/live wallpaper/i);
});
