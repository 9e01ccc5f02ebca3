import AsyncStorage from '@react-native-async-storage/async-storage';

import { MINUTE_MS } from '@/constants/durations';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import {
  notificationSettingsRepo,
  updateNotificationSettings,
} from '@/services/notifications/notification-settings.repo';
import { placesRepo } from '@/services/places/places.repo';
import { deletePlace, savePlace, selectPlace } from '@/services/places/places.service';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { updateSettings } from '@/services/settings/settings.repo';
import { updateWallpaperSettings } from '@/services/wallpaper/wallpaper-settings.repo';
import { buildForecastBody, stubApi } from '@/test/api-stub';
import { buildStoreStatus } from '@/test/billing-stub';
import { buildDevice } from '@/test/device-builder';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';
import { seedPlace, seedSettings } from '@/test/record-seeds';

import { runRefresh } from './refresh.service';

const vienna = buildPlace();
const graz = buildPlace({ id: 'graz', localName: 'Graz', latitude: 47.07 });
const linz = buildPlace({ id: 'linz', localName: 'Linz', latitude: 48.31 });
const data = buildForecastBody(buildForecast({ daily: { maxTemperature: 35 } }));

function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

let device: ReturnType<typeof buildDevice>;
let requests: ReturnType<typeof stubApi>;

function getRequestedLatitudes() {
  return requests.map(({ params }) => params.latitude);
}

function getWidgetEntry() {
  return device.services.widget.publish.mock.lastCall[0].entries[0];
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await seedSettings();
  await savePlace(vienna);
  await savePlace(graz);
  device = buildDevice();
  requests = stubApi(() => ({ data }));
});

afterEach(() => jest.useRealTimers());

describe('forecasts', () => {
  test('fetches only the first place while no alert is on', async () => {
    await runRefresh(device.services);

    expect(getRequestedLatitudes()).toEqual([48.21]);
  });

  test('also fetches the widget and wallpaper places', async () => {
    await savePlace(linz);
    await updateSettings({ widgetPlaceId: graz.id });
    await updateWallpaperSettings({ placeId: linz.id });

    await runRefresh(device.services);

    expect(getRequestedLatitudes()).toEqual([48.21, 47.07, 48.31]);
  });

  test.each([
    ['08:31', []],
    ['08:30', [48.21]],
    ['03:01', [48.21]],
    ['03:00', [48.21, 47.07]],
  ])('with an alert on and caches from %s, fetches %j', async (time, expectedLatitudes) => {
    await updateNotificationSettings({ wind: true });
    await seedPlace(vienna, { now: getTestInstant(time) });
    await seedPlace(graz, { now: getTestInstant(time) });

    await runRefresh(device.services);

    expect(getRequestedLatitudes()).toEqual(expectedLatitudes);
  });

  test('a failing place does not stop the others', async () => {
    await updateNotificationSettings({ heat: true });
    stubApi(({ params }) => (params.latitude === 48.21 ? { data: 'Bad gateway' } : { data }));

    await runRefresh(device.services);

    expect(device.getSent()).toMatchObject([{ placeName: 'Graz' }]);
  });
});

describe('steps', () => {
  test.each([
    ['publish', 0, 0],
    ['fetch', 1, 0],
    ['verify', 1, 1],
  ] as const)(
    '%s makes %d requests and %d verifications',
    async (scope, fetches, verifications) => {
      await runRefresh(device.services, scope);

      expect(requests).toHaveLength(fetches);
      expect(device.services.billing.verify).toHaveBeenCalledTimes(verifications);
    },
  );

  test('a failing step is reported and does not stop the others', async () => {
    const error = new Error('publish failed');
    device.services.widget.publish.mockRejectedValue(error);
    await updateNotificationSettings({ heat: true });
    await updateWallpaperSettings({ isSet: true });

    expect(await runRefresh(device.services)).toEqual([error]);
    expect(device.getSent()).toHaveLength(2);
    expect(device.services.wallpaper.publish).toHaveBeenCalledTimes(1);
  });

  test('a step that never returns does not block the next refresh', async () => {
    jest.useFakeTimers();
    device.services.widget.publish.mockReturnValueOnce(new Promise(() => undefined));
    void runRefresh(device.services, 'publish');

    void runRefresh(device.services, 'publish');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(device.services.widget.publish).toHaveBeenCalledTimes(2);
  });
});

describe('widget', () => {
  test('is not rebuilt when only the selected place changes', async () => {
    await runRefresh(device.services);
    await selectPlace(vienna.id);

    await runRefresh(device.services);

    expect(device.services.widget.publish).toHaveBeenCalledTimes(1);
  });

  test('is published again after a failure', async () => {
    device.services.widget.publish.mockRejectedValueOnce(new Error('publish failed'));
    await runRefresh(device.services);

    await runRefresh(device.services);

    expect(device.services.widget.publish).toHaveBeenCalledTimes(2);
  });

  test('shows a change of units', async () => {
    await runRefresh(device.services);
    await updateSettings({ temperatureUnit: 'fahrenheit' });

    await runRefresh(device.services, 'publish');

    expect(getWidgetEntry().weather.temperature).toBe('64°');
  });

  test('moves to the first place when its own is deleted', async () => {
    await updateSettings({ widgetPlaceId: graz.id });
    await runRefresh(device.services);
    await deletePlace(graz.id);

    await runRefresh(device.services);

    expect(getWidgetEntry().title).toBe('Vienna');
  });

  test('shows a new place before the forecasts are fetched', async () => {
    await updateSettings({ widgetPlaceId: graz.id });
    const titlesDuringRequests: string[] = [];
    stubApi(() => {
      titlesDuringRequests.push(getWidgetEntry().title);
      return { data };
    });

    await runRefresh(device.services, 'fetch');

    expect(titlesDuringRequests).toEqual(['Graz', 'Graz']);
  });

  test('asks for a place once the last one is deleted', async () => {
    await placesRepo.clear();

    await runRefresh(device.services);

    expect(getWidgetEntry().headline).toBe('Add a place');
  });
});

describe('concurrency', () => {
  test('two refreshes at once send one alert', async () => {
    await deletePlace(graz.id);
    await updateNotificationSettings({ heat: true });

    await Promise.all([runRefresh(device.services), runRefresh(device.services)]);

    expect(device.getSent()).toHaveLength(1);
  });

  test('the writes of the app and of a refresh all survive', async () => {
    await Promise.all([
      runRefresh(device.services),
      savePlace(linz),
      updateNotificationSettings({ uv: true }),
      deletePlace(graz.id),
      updateNotificationSettings({ wind: true }),
    ]);

    expect((await placesRepo.read()).places).toEqual([vienna, linz]);
    expect(await notificationSettingsRepo.read()).toMatchObject({ uv: true, wind: true });
    expect(await forecastRepo.read(vienna)).not.toBeNull();
  });

  test('a slow request does not delay the publication of a change', async () => {
    const reply = createDeferred<{ data: unknown }>();
    stubApi(() => reply.promise);
    const slowRefresh = runRefresh(device.services);

    await runRefresh(device.services, 'publish');

    expect(getWidgetEntry().headline).toBe('No forecast yet');
    reply.resolve({ data });
    await slowRefresh;
  });
});

describe('deleteAllData', () => {
  beforeEach(async () => {
    await updateNotificationSettings({ heat: true, morning: true, morningMinutes: 10 * 60 });
    await updateWallpaperSettings({ isSet: true });
  });

  test('removes the records, notifications, widget and wallpaper', async () => {
    await runRefresh(device.services);

    await deleteAllData(device.services);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect([...device.getScheduled(), ...device.getShown()]).toEqual([]);
    expect(device.services.widget.clear).toHaveBeenCalled();
    expect(device.services.wallpaper.clear).toHaveBeenCalled();
  });

  test('a refresh in flight writes, sends and publishes nothing afterwards', async () => {
    const deletion = createDeferred<void>();
    stubApi(() => deletion.promise.then(() => ({ data })));
    device.services.billing.verify.mockImplementation(async () => {
      await deleteAllData(device.services);
      deletion.resolve();
      return buildStoreStatus();
    });

    await runRefresh(device.services);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect([...device.getSent(), ...device.getScheduled()]).toEqual([]);
    expect(device.services.widget.publish).not.toHaveBeenCalled();
    expect(device.services.wallpaper.publish).not.toHaveBeenCalled();
  });

  test('rejects if the widget could not be cleared', async () => {
    device.services.widget.clear.mockRejectedValue(new Error('clear failed'));

    await expect(deleteAllData(device.services)).rejects.toThrow('clear failed');
  });
});
