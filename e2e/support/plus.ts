import type { Locator, Page } from '@playwright/test';

import type { StoreStatus } from '@/services/billing/billing';

import type { DevState } from '../../dev/dev-store';

/** The state of a store account, for `fakes`. */
export function buildAccount(changes: Partial<StoreStatus>): Pick<DevState, 'storeStatus'> {
  const defaults = { plusExpiresAt: null, isPending: false, previewStartedAt: null };
  return { storeStatus: { isSubscribed: false, ...defaults, ...changes } };
}

export const SUBSCRIBER = buildAccount({ isSubscribed: true });

/** Opens the simulated home screen through the developer panel. */
export async function openHomeScreen(page: Page): Promise<Locator> {
  await page.evaluate(() => void globalThis.skysillDev.setState({ isPanelButtonVisible: true }));
  await page.getByRole('button', { name: 'Developer panel' }).click();
  await page.getByRole('button', { name: 'Home screen' }).click();
  return page.getByTestId('home-screen');
}
