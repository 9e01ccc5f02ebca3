import AsyncStorage from '@react-native-async-storage/async-storage';

import { CURRENT_LOCATION_ID } from '@/services/places/place';
import { deletePlace } from '@/services/places/places.service';
import { buildDevice } from '@/test/device-builder';
import { getTestInstant, type ForecastOptions } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';
import { seedPlace, seedSettings } from '@/test/record-seeds';

import { notificationLogRepo } from './notification-log.repo';
import { notificationSettingsRepo, updateNotificationSettings } from './notification-settings.repo';
import { syncNotifications } from './notifications.service';

const vienna = buildPlace();
/** Every hour of every day is hot. */
const heat: ForecastOptions = { daily: { maxTemperature: 35 }, hourly: { temperature: 35 } };

async function syncAt(now: number) {
  const device = buildDevice({ now });
  await syncNotifications(device.services);
  return device;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await seedSettings();
  await updateNotificationSettings({ heat: true });
  await seedPlace(vienna, heat);
});

test('sends an alert with the place, the value and one line of advice', async () => {
  expect((await syncAt(getTestInstant('09:00'))).getSent()).toMatchObject([
    {
      channel: 'alerts',
      placeName: 'Vienna',
      title: 'Hot today: up to 35°',
      body: 'Carry water and keep to the shade in the afternoon.',
    },
  ]);
});

test('sends an alert once per local day', async () => {
  const device = await syncAt(getTestInstant('09:00'));

  for (const instant of [getTestInstant('21:00'), getTestInstant('08:00', 1)]) {
    device.advanceTo(instant);
    await syncNotifications(device.services);
  }

  expect(device.getSent().map(({ id }) => id)).toEqual([
    'heat/2761369/2026-06-25',
    'heat/2761369/2026-06-26',
  ]);
});

test('sends only the kinds that are on', async () => {
  await seedPlace(vienna, { daily: { maxUvIndex: 10 } });

  expect((await syncAt(getTestInstant('09:00'))).getSent()).toEqual([]);
});

test('sends a withheld alert once permission is granted', async () => {
  const device = buildDevice();
  device.center.setState({ notificationPermission: 'denied' });
  await syncNotifications(device.services);

  device.center.setState({ notificationPermission: 'granted' });
  await syncNotifications(device.services);

  expect(device.getSent()).toHaveLength(1);
});

test.each([
  ['21:59', 0, getTestInstant('21:59')],
  ['22:00', 0, getTestInstant('07:00', 1)],
  ['06:59', 1, getTestInstant('07:00', 1)],
  ['07:00', 1, getTestInstant('07:00', 1)],
])(
  'an alert found at %s on day %d arrives outside the quiet hours',
  async (time, day, expected) => {
    const device = await syncAt(getTestInstant(time, day));

    expect([...device.getSent(), ...device.getScheduled()]).toMatchObject([
      { deliversAt: expected },
    ]);
  },
);

test('the quiet hours follow the device, not the place', async () => {
  const newYorkOffsets = [{ startsAt: 0, offsetSeconds: -4 * 3600 }];
  const device = buildDevice({ now: getTestInstant('09:00'), utcOffsets: newYorkOffsets });

  await syncNotifications(device.services);

  expect(device.getScheduled()).toMatchObject([{ deliversAt: getTestInstant('13:00') }]);
});

test('cancels a scheduled alert that a newer forecast withdraws', async () => {
  const device = await syncAt(getTestInstant('23:00'));
  await seedPlace(vienna, { now: getTestInstant('23:00') });

  await syncNotifications(device.services);

  expect(device.getScheduled()).toEqual([]);
});

test.each([
  ['15:59', 1],
  ['16:00', 0],
])('with heat until 16:00, a refresh at %s sends %d', async (time, expectedCount) => {
  await seedPlace(vienna, { daily: heat.daily, hours: { '12-15': { temperature: 35 } } });

  expect((await syncAt(getTestInstant(time))).getSent()).toHaveLength(expectedCount);
});

test('sends no alert from a stale forecast', async () => {
  expect((await syncAt(getTestInstant('09:01', 1))).getSent()).toEqual([]);
});

test.each([
  ['the current location 9 km away', CURRENT_LOCATION_ID, 48.29, 1],
  ['the current location 11 km away', CURRENT_LOCATION_ID, 48.31, 2],
  ['another city 9 km away', 'suburb', 48.29, 2],
])('Vienna and %s', async (_name, id, latitude, expectedCount) => {
  await seedPlace(buildPlace({ id, latitude }), heat);

  expect((await syncAt(getTestInstant('09:00'))).getSent()).toHaveLength(expectedCount);
});

test('a current location added later shares the alert already sent', async () => {
  const device = await syncAt(getTestInstant('09:00'));
  await seedPlace(buildPlace({ id: CURRENT_LOCATION_ID }), heat);

  await syncNotifications(device.services);

  expect(device.getSent()).toHaveLength(1);
});

test('deleting a place cancels and dismisses its notifications', async () => {
  await seedPlace(buildPlace({ id: 'other' }), heat);
  const device = await syncAt(getTestInstant('09:00'));
  device.advanceTo(getTestInstant('23:00'));
  await syncNotifications(device.services);

  await deletePlace(vienna.id);
  await syncNotifications(device.services);

  expect(device.getScheduled()).toMatchObject([{ placeId: 'other' }]);
  expect(device.getShown()).toMatchObject([{ placeId: 'other' }]);
});

test('dismisses an alert once its day is over', async () => {
  const device = await syncAt(getTestInstant('09:00'));
  device.advanceTo(getTestInstant('00:00', 1));

  await syncNotifications(device.services);

  expect(device.getShown()).toEqual([]);
});

test('prunes old log entries', async () => {
  await syncAt(getTestInstant('09:00'));

  await syncAt(getTestInstant('09:00', 2));

  expect(await notificationLogRepo.read()).toEqual([]);
});

test('a failed alert is tried again, and does not stop the next place', async () => {
  await seedPlace(buildPlace({ id: 'other' }), heat);
  const device = buildDevice();
  jest.spyOn(device.services.notifications, 'show').mockRejectedValueOnce(new Error('show failed'));

  await expect(syncNotifications(device.services)).rejects.toThrow('show failed');
  await syncNotifications(device.services);

  expect(device.getSent().map(({ placeId }) => placeId)).toEqual(['other', vienna.id]);
});

test('sends nothing that it cannot log', async () => {
  const device = buildDevice();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(syncNotifications(device.services)).rejects.toThrow('notification-log');

  expect(device.getSent()).toEqual([]);
});

test('drops a damaged log entry and keeps the valid ones', async () => {
  await syncAt(getTestInstant('09:00'));
  const data = [{ id: 7 }, ...(await notificationLogRepo.read())];
  await AsyncStorage.setItem('skysill/notification-log', JSON.stringify({ version: 1, data }));

  expect((await syncAt(getTestInstant('10:00'))).getSent()).toEqual([]);
});

test('a damaged setting does not reset the others', async () => {
  const data = { heat: true, uv: 'yes', morningMinutes: 1440 };
  await AsyncStorage.setItem('skysill/notifications', JSON.stringify({ version: 1, data }));

  expect(await notificationSettingsRepo.read()).toMatchObject({
    heat: true,
    uv: false,
    morningMinutes: 420,
  });
});
