import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { placesRepo } from '@/services/places/places.repo';
import { wallpaperSettingsRepo } from '@/services/wallpaper/wallpaper-settings.repo';

import { settingsRepo } from './settings.repo';

/** Deletes every record. The app store keeps the preview-used flag, so that survives. */
export async function deleteAllData(): Promise<void> {
  await settingsRepo.clear();
  // The places go before the forecasts: a refresh in flight saves nothing for a deleted place.
  await placesRepo.clear();
  await forecastRepo.clear();
  await wallpaperSettingsRepo.clear();
  await entitlementRepo.clear();
}
