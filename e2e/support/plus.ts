import type { Locator, Page } from '@playwright/test';

import type { StoreStatus } from '@/services/billing/billing';
import { buildStoreStatus } from '@/test/billing-stub';

import type { DevState } from '../../dev/dev-store';
import { openDeveloperPanel } from './developer-panel';

/** The state of a store account, for `fakes`. */
export function buildAccount(changes: Partial<StoreStatus>): Pick<DevState, 'storeStatus'> {
  return { storeStatus: buildStoreStatus(changes) };
}

export const SUBSCRIBER = buildAccount({ isSubscribed: true });

/** Opens the simulated home screen through the developer panel. */
export async function openHomeScreen(page: Page): Promise<Locator> {
  await page.evaluate(() => void globalThis.skysillDev.setState({ isPanelButtonVisible: true }));
  await openDeveloperPanel(page);
  await page.getByRole('button', { name: 'Home screen' }).click();
  return page.getByTestId('home-screen');
}
