import AsyncStorage from '@react-native-async-storage/async-storage';

import { savePlace } from '@/services/places/places.service';
import { buildDevice } from '@/test/device-builder';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';
import { buildPlace } from '@/test/place-builder';
import { seedPlace, seedSettings } from '@/test/record-seeds';

import { describeMorning } from './morning-plan';
import { updateNotificationSettings } from './notification-settings.repo';
import { syncNotifications } from './notifications.service';

const vienna = buildPlace();
const rain = { precipitationProbability: 70, weatherCode: 61 };

/** Returns a device that has synchronised at `now` with a forecast fetched at `fetchedAt`. */
async function syncAt(now: number, fetchedAt = now) {
  const device = buildDevice({ now });
  await seedPlace(vienna, { now: fetchedAt });
  await syncNotifications(device.services);
  return device;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await seedSettings();
  await updateNotificationSettings({ morning: true });
});

test('has the verdict as its title, then the outfit and the AM and PM rain', () => {
  const forecast = buildForecast({ hours: { '14-17': rain } });

  expect(describeMorning(forecast, getTestInstant('07:00'), buildFormatter())).toEqual({
    title: 'Take an umbrella',
    body: 'Wear light layers. Rain: 0% morning, 70% afternoon.',
  });
});

test('names the chances as snow on a snowy day', () => {
  const forecast = buildForecast({ hours: { '14-17': { ...rain, weatherCode: 73 } } });

  expect(describeMorning(forecast, getTestInstant('07:00'), buildFormatter()).body).toContain(
    'Snow:',
  );
});

test.each([
  ['01:00', []],
  ['01:01', ['morning/2026-06-25']],
])('with a forecast from %s, schedules %j', async (time, expectedIds) => {
  const device = await syncAt(getTestInstant('05:00'), getTestInstant(time));

  expect(device.getScheduled().map(({ id }) => id)).toEqual(expectedIds);
});

test('computes the text for the delivery time', async () => {
  const now = getTestInstant('23:00');
  const device = buildDevice({ now });
  await updateNotificationSettings({ morningMinutes: 4 * 60 });
  await seedPlace(vienna, { now, hours: { 39: rain } });

  await syncNotifications(device.services);

  expect(device.getScheduled()).toMatchObject([
    { title: 'Take an umbrella', deliversAt: getTestInstant('04:00', 1) },
  ]);
});

test('rewrites the scheduled notification from a newer forecast', async () => {
  const device = await syncAt(getTestInstant('05:00'));
  device.advanceTo(getTestInstant('06:00'));
  await seedPlace(vienna, { now: getTestInstant('06:00'), hours: { 15: rain } });

  await syncNotifications(device.services);

  expect(device.getScheduled()).toMatchObject([{ title: 'Take an umbrella' }]);
});

test.each([
  ['09:00', 1],
  ['09:01', 0],
])('if none was sent, a refresh at %s sends %d', async (time, expectedCount) => {
  expect((await syncAt(getTestInstant(time))).getSent()).toHaveLength(expectedCount);
});

test('sends a missed notification of yesterday after midnight', async () => {
  await updateNotificationSettings({ morningMinutes: 23 * 60 + 30 });

  const device = await syncAt(getTestInstant('00:30'));

  expect(device.getSent()).toMatchObject([{ id: 'morning/2026-06-24' }]);
});

test('skips a missed notification whose forecast is 6 hours old', async () => {
  expect((await syncAt(getTestInstant('08:00'), getTestInstant('02:00'))).getSent()).toEqual([]);
});

test('does not repeat a delivered notification', async () => {
  const device = await syncAt(getTestInstant('06:00'));
  device.advanceTo(getTestInstant('07:30'));

  await syncNotifications(device.services);

  expect(device.getSent()).toMatchObject([{ deliversAt: getTestInstant('07:00') }]);
});

test('sends an overdue notification in place of its alarm', async () => {
  const device = await syncAt(getTestInstant('06:00'));
  device.state.now = getTestInstant('07:20');

  await syncNotifications(device.services);
  device.advanceTo(getTestInstant('07:40'));

  expect(device.getSent()).toMatchObject([{ deliversAt: getTestInstant('07:20') }]);
});

test('follows the device into another time zone', async () => {
  const device = await syncAt(getTestInstant('05:00'));
  device.state.utcOffsets = [{ startsAt: 0, offsetSeconds: 3600 }];

  await syncNotifications(device.services);

  expect(device.getScheduled()).toMatchObject([{ deliversAt: getTestInstant('08:00') }]);
});

test('never substitutes the second place for a first one without a forecast', async () => {
  await savePlace(buildPlace({ id: 'first' }));

  expect((await syncAt(getTestInstant('06:00'))).getScheduled()).toEqual([]);
});

test('turning it off cancels it', async () => {
  const device = await syncAt(getTestInstant('06:00'));
  await updateNotificationSettings({ morning: false });

  await syncNotifications(device.services);

  expect(device.getScheduled()).toEqual([]);
});
