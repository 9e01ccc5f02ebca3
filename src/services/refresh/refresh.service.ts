import pLimit from 'p-limit';

import { verifyEntitlement } from '@/services/billing/entitlement.service';
import { syncNotifications } from '@/services/notifications/notifications.service';
import { placesRepo } from '@/services/places/places.repo';
import type { Services } from '@/services/services';
import { publishWallpaper } from '@/services/wallpaper/wallpaper.service';
import { publishWidget } from '@/services/widget/widget.service';

import { refreshDueForecasts } from './due-forecasts';

/**
 * Each scope includes the one before it. `publish` updates the notifications, widget and wallpaper
 * from the stored records, `fetch` also refreshes the forecasts that are due, and `verify` also
 * asks the app store for the entitlement.
 */
export const REFRESH_SCOPES = ['publish', 'fetch', 'verify'] as const;

export type RefreshScope = (typeof REFRESH_SCOPES)[number];

export type RefreshServices = Pick<
  Services,
  'clock' | 'timeZone' | 'network' | 'billing' | 'notifications' | 'widget' | 'wallpaper'
>;

type Step = (services: RefreshServices) => Promise<void>;

/** Held while records are read and published, and never during a network request. */
export const withPublishLock = pLimit(1);

let verifications = new AbortController();

/** Keeps the entitlement verifications in flight from writing their result. */
export function abortVerifications(): void {
  verifications.abort();
  verifications = new AbortController();
}

/** Without a place there is nothing to unlock, and "Delete all data" has left storage empty. */
async function verifyIfInUse(services: RefreshServices): Promise<void> {
  const { signal } = verifications;
  if ((await placesRepo.read()).places.length > 0) await verifyEntitlement(services, signal);
}

/** Runs one refresh. A failing step does not stop the others. Resolves to the steps' errors. */
export async function runRefresh(
  services: RefreshServices,
  scope: RefreshScope = 'verify',
): Promise<unknown[]> {
  const errors: unknown[] = [];

  async function runSteps(steps: Step[]): Promise<void> {
    await Promise.all(steps.map((step) => step(services).catch((error) => errors.push(error))));
  }

  if (scope === 'verify') await runSteps([refreshDueForecasts, verifyIfInUse]);
  if (scope === 'fetch') await runSteps([refreshDueForecasts]);
  await withPublishLock(() => runSteps([syncNotifications, publishWidget, publishWallpaper]));
  return errors;
}
