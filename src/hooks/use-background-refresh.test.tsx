import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { savePlace, selectPlace } from '@/services/places/places.service';
import { updateSettings } from '@/services/settings/settings.repo';
import { buildForecastBody, stubApi } from '@/test/api-stub';
import { buildDevice } from '@/test/device-builder';
import { buildForecast } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';
import { seedSettings } from '@/test/record-seeds';

import { useBackgroundRefresh } from './use-background-refresh';

let mockDevice: ReturnType<typeof buildDevice>;
let requests: ReturnType<typeof stubApi>;

jest.mock('./use-services', () => ({ useServices: () => mockDevice.services }));

function changeAppState(state: AppStateStatus) {
  jest.mocked(AppState).addEventListener.mock.lastCall?.[1](state);
  return jest.advanceTimersByTimeAsync(0);
}

function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(60_000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = (callback) =>
    Number(setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 50 })));
  await AsyncStorage.clear();
  await seedSettings();
  await savePlace(buildPlace());
  await savePlace(buildPlace({ id: 'graz', latitude: 47.07 }));
  mockDevice = buildDevice();
  // The reply is an hour old, so the forecast is due again as soon as it is saved.
  requests = stubApi(() => ({
    data: buildForecastBody(buildForecast()),
    headers: { age: '3600' },
  }));
  await renderHook(useBackgroundRefresh);
});

test('does nothing while the first screen opens', async () => {
  await jest.advanceTimersByTimeAsync(900);

  expect(requests).toEqual([]);
  expect(mockDevice.services.billing.verify).not.toHaveBeenCalled();
});

test('refreshes once on launch, and its own writes start no loop', async () => {
  await waitUntilIdle();

  expect(requests).toHaveLength(1);
  expect(mockDevice.services.billing.verify).toHaveBeenCalledTimes(1);
  expect(mockDevice.services.widget.publish).toHaveBeenCalledTimes(1);
});

describe('after launch', () => {
  beforeEach(async () => {
    await waitUntilIdle();
    mockDevice.services.billing.verify.mockClear();
    mockDevice.services.widget.publish.mockClear();
  });

  test('publishes several changes once, without asking the store', async () => {
    await updateSettings({ temperatureUnit: 'fahrenheit' });
    await updateSettings({ language: 'de' });
    await waitUntilIdle();

    expect(mockDevice.services.widget.publish).toHaveBeenCalledTimes(1);
    expect(mockDevice.services.billing.verify).not.toHaveBeenCalled();
  });

  test('selecting a place starts no refresh', async () => {
    const getShown = jest.spyOn(mockDevice.services.notifications, 'getShown');

    await selectPlace('2761369');
    await waitUntilIdle();

    expect(getShown).not.toHaveBeenCalled();
  });

  test('publishes a waiting change when the app leaves the foreground', async () => {
    await updateSettings({ windUnit: 'mph' });

    await changeAppState('background');

    expect(mockDevice.services.widget.publish).toHaveBeenCalledTimes(1);
  });

  test('verifies the entitlement on return to the foreground', async () => {
    await changeAppState('active');
    await waitUntilIdle();

    expect(mockDevice.services.billing.verify).toHaveBeenCalledTimes(1);
  });
});
