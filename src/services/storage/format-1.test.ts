// The fixture is what a release with format version 1 stores. It never changes.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { notificationLogRepo } from '@/services/notifications/notification-log.repo';
import { notificationSettingsRepo } from '@/services/notifications/notification-settings.repo';
import { placesRepo } from '@/services/places/places.repo';
import { settingsRepo } from '@/services/settings/settings.repo';
import { wallpaperSettingsRepo } from '@/services/wallpaper/wallpaper-settings.repo';
import { buildPlace } from '@/test/place-builder';

import fixture from './format-1.fixture.json';

beforeAll(() =>
  AsyncStorage.multiSet(
    Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]),
  ),
);

test.each([
  ['skysill/settings', settingsRepo],
  ['skysill/places', placesRepo],
  ['skysill/wallpaper', wallpaperSettingsRepo],
  ['skysill/entitlement', entitlementRepo],
  ['skysill/notifications', notificationSettingsRepo],
  ['skysill/notification-log', notificationLogRepo],
] as const)('opens %s whole', async (key, repo) => {
  expect(await repo.read()).toMatchObject(fixture[key].data);
});

test('opens the cached forecast whole', async () => {
  expect(await forecastRepo.read(buildPlace())).toMatchObject(
    fixture['skysill/forecast/2761369'].data.forecast,
  );
});
