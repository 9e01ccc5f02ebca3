import type { OpenOptions } from '../support/app-driver';
import { buildAccount, SUBSCRIBER } from '../support/plus';
import { defineScreenshot } from '../support/screenshots';

const PAYWALL: OpenOptions = { places: ['Lisbon'], path: '/paywall' };
const IN_PREVIEW = buildAccount({ previewStartedAt: Date.parse('2026-05-12') });

defineScreenshot('paywall-offer', async ({ app, page }) => {
  await app.open(PAYWALL);
  await page.getByText('2.99').waitFor();
});

defineScreenshot('paywall-loading', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { billingScript: 'slow', wallpaperScript: 'still' } });
  await page.getByTestId('scene-option-volcano').click();
});

defineScreenshot('paywall-unreachable', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { billingScript: 'unreachable' } });
  await page.getByTestId('paywall-unreachable').waitFor();
});

defineScreenshot('paywall-pending', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { billingScript: 'pending' } });
  await page.getByTestId('subscribe').click();
  await page.getByTestId('paywall-pending').waitFor();
});

defineScreenshot('paywall-failure', async ({ app, page }) => {
  await app.open({ ...PAYWALL, fakes: { ...IN_PREVIEW, billingScript: 'failure' } });
  await page.getByTestId('subscribe').click();
  await page.getByTestId('paywall-purchaseFailed').waitFor();
});

defineScreenshot('paywall-nothing-to-restore', async ({ app, page }) => {
  await app.open(PAYWALL);
  await page.getByTestId('restore').click();
  await page.getByTestId('paywall-nothingToRestore').waitFor();
});

defineScreenshot('paywall-success', async ({ app, page }) => {
  await app.open(PAYWALL);
  await page.getByTestId('scene-option-autumn-valley').click();
  await page.getByTestId('start-preview').click();
  await page.getByTestId('paywall-success').waitFor();
});

defineScreenshot('terms', async ({ app, page, t }) => {
  await app.open({ ...PAYWALL, path: '/terms' });
  await page.getByText(t('plus.terms.refunds.body')).waitFor();
});

defineScreenshot('settings-plus', async ({ app, page }) => {
  await app.open({ ...PAYWALL, path: '/settings', fakes: SUBSCRIBER });
  await page.getByTestId('settings-manage-subscription').waitFor();
});
