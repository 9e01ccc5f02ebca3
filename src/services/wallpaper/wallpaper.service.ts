import pLimit from 'p-limit';

import { createFormatter } from '@/lib/formatter';
import { getLocalDate } from '@/lib/local-time';
import { runIfChanged } from '@/lib/run-if-changed';
import { getEntitlement } from '@/services/billing/entitlement';
import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import { placesRepo } from '@/services/places/places.repo';
import { findPlaceOrFirst } from '@/services/places/places.service';
import { buildWallpaperTimeline } from '@/services/scene/build-wallpaper-timeline';
import type { Services } from '@/services/services';
import { getDisplayOptions } from '@/services/settings/display-options';
import { settingsRepo } from '@/services/settings/settings.repo';

import type { LiveWallpaperHost } from './wallpaper-host';
import { getActiveStyle, getStyleScene } from './wallpaper-scene';
import { updateWallpaperSettings, wallpaperSettingsRepo } from './wallpaper-settings.repo';

/** A lapse at this instant stays in the past however far the clock is set back. */
const EPOCH = 0;
const CLEARED_KEY = 'cleared';

/** Keeps an older timeline from replacing a newer one. */
const withTimelineLock = pLimit(1);

async function publishTimeline(host: LiveWallpaperHost, now: number): Promise<void> {
  const choices = await wallpaperSettingsRepo.read();
  const place = findPlaceOrFirst((await placesRepo.read()).places, choices.placeId);
  if (!place) return runIfChanged(host, CLEARED_KEY, () => host.clear());
  // The system's own picker can set the wallpaper too.
  if (!choices.isSet && !(await host.isActive())) return undefined;

  const entitlement = getEntitlement(await entitlementRepo.read(), now);
  const style = getActiveStyle(choices, entitlement.isUnlocked);
  const lapsesAt = entitlement.isUnlocked ? entitlement.lapsesAt : EPOCH;
  const forecast = entitlement.isUnlocked ? await forecastRepo.read(place) : null;
  const options = getDisplayOptions(await settingsRepo.read());

  // Beyond the forecast a timeline repeats one day, so Daily Mix needs a new one for each date.
  const today = getLocalDate(now, getUtcOffsets(forecast, now));
  const key = JSON.stringify([choices, place, forecast?.fetchedAt, options, lapsesAt, today]);
  return runIfChanged(host, key, () =>
    host.publish(
      buildWallpaperTimeline({
        getSceneForDate: (date) => getStyleScene(style, choices, date),
        place,
        forecast,
        now,
        captionPosition: choices.textPosition,
        formatter: createFormatter(options),
        lapsesAt,
      }),
    ),
  );
}

/**
 * Brings the live wallpaper up to date with the stored records: a still Story scene without Plus,
 * and no timeline without a place. Does nothing if the wallpaper was never set or nothing changed.
 */
export async function publishWallpaper({
  wallpaper,
  clock,
}: Pick<Services, 'wallpaper' | 'clock'>): Promise<void> {
  if (!wallpaper.supportsLiveWallpaper) return;
  await withTimelineLock(() => publishTimeline(wallpaper, clock.getNow()));
}

/** Publishes the timeline, then opens the system's preview, where the user confirms it. */
export async function setLiveWallpaper(
  wallpaper: LiveWallpaperHost,
  clock: Services['clock'],
): Promise<void> {
  await updateWallpaperSettings({ isSet: true });
  await publishWallpaper({ wallpaper, clock });
  await wallpaper.openSystemPreview();
}
