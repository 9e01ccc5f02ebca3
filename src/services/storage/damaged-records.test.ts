import AsyncStorage from '@react-native-async-storage/async-storage';

import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { notificationLogRepo } from '@/services/notifications/notification-log.repo';
import { notificationSettingsRepo } from '@/services/notifications/notification-settings.repo';
import { placesRepo } from '@/services/places/places.repo';
import { settingsRepo } from '@/services/settings/settings.repo';
import { wallpaperSettingsRepo } from '@/services/wallpaper/wallpaper-settings.repo';

const REPOS = [
  { key: 'skysill/places', repo: placesRepo },
  { key: 'skysill/settings', repo: settingsRepo },
  { key: 'skysill/wallpaper', repo: wallpaperSettingsRepo },
  { key: 'skysill/entitlement', repo: entitlementRepo },
  { key: 'skysill/notifications', repo: notificationSettingsRepo },
  { key: 'skysill/notification-log', repo: notificationLogRepo },
] as const;

test.each(REPOS)('reads a truncated $key as its default', async ({ key, repo }) => {
  await AsyncStorage.setItem(key, '{"version":1,"data":{"pla');

  expect(await repo.read()).toEqual(repo.defaultValue);
});

test.each(REPOS)('reads $key with data of the wrong type as its default', async ({ key, repo }) => {
  await AsyncStorage.setItem(key, '{"version":1,"data":7}');

  expect(await repo.read()).toEqual(repo.defaultValue);
});
