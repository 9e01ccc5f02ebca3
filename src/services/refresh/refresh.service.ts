import pLimit from 'p-limit';

import { SECOND_MS } from '@/constants/durations';
import { withTimeout } from '@/lib/timeout';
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

/** Bounds a native call that never returns. iOS gives the whole background task about 30 seconds. */
const STEP_TIMEOUT_MS = 20 * SECOND_MS;

/** Held while records are read and published, and never during a network request. */
export const withPublishLock = pLimit(1);

/** Without a place there is nothing to unlock, and "Delete all data" has left storage empty. */
async function verifyIfInUse(services: RefreshServices): Promise<void> {
  if ((await placesRepo.read()).places.length > 0) await verifyEntitlement(services);
}

/** Runs one refresh. A failing or hung step does not stop the others. Resolves to their errors. */
export async function runRefresh(
  services: RefreshServices,
  scope: RefreshScope = 'verify',
): Promise<unknown[]> {
  const errors: unknown[] = [];

  async function runSteps(steps: Step[]): Promise<void> {
    await Promise.all(
      steps.map((step) =>
        withTimeout(step(services), STEP_TIMEOUT_MS).catch((error) => errors.push(error)),
      ),
    );
  }

  if (scope === 'verify') await runSteps([refreshDueForecasts, verifyIfInUse]);
  if (scope === 'fetch') {
    // This scope follows a change by the user, which must show without waiting for the network.
    await withPublishLock(() => runSteps([publishWidget, publishWallpaper]));
    await runSteps([refreshDueForecasts]);
  }
  await withPublishLock(() => runSteps([syncNotifications, publishWidget, publishWallpaper]));
  return errors;
}
