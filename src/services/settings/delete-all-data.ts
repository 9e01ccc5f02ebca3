import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { abortVerifications } from '@/services/billing/entitlement.service';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { notificationLogRepo } from '@/services/notifications/notification-log.repo';
import { notificationSettingsRepo } from '@/services/notifications/notification-settings.repo';
import { placesRepo } from '@/services/places/places.repo';
import {
  runRefresh,
  withPublishLock,
  type RefreshServices,
} from '@/services/refresh/refresh.service';
import { wallpaperSettingsRepo } from '@/services/wallpaper/wallpaper-settings.repo';

import { settingsRepo, updateSettings } from './settings.repo';

async function deleteRecords(): Promise<void> {
  // Resetting the language can change the layout direction, which reloads the app on any step but
  // this one. The settings therefore go last.
  await updateSettings({ onboardingStep: 'language' });
  // Without the places, a refresh saves no forecast and starts no verification.
  await placesRepo.clear();
  abortVerifications();
  await forecastRepo.clear();
  await wallpaperSettingsRepo.clear();
  await entitlementRepo.clear();
  await notificationSettingsRepo.clear();
  await notificationLogRepo.clear();
  await settingsRepo.clear();
}

/**
 * Deletes every record, cancels the notifications, and clears the widget and the wallpaper. The app
 * store keeps the preview-used flag, so that survives.
 */
export async function deleteAllData(services: RefreshServices): Promise<void> {
  await withPublishLock(deleteRecords);
  const errors = await runRefresh(services, 'publish');
  if (errors.length > 0) throw errors[0];
}
