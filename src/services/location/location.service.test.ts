import AsyncStorage from '@react-native-async-storage/async-storage';

import { placesRepo } from '@/services/places/places.repo';
import { buildClock } from '@/test/device-builder';

import type { LocationProvider } from './location-provider';
import { enableCurrentLocation, updateCurrentLocation } from './location.service';

function buildDependencies(overrides: Partial<LocationProvider> = {}) {
  const location: LocationProvider = {
    requestPermission: async () => 'granted',
    hasPermission: async () => true,
    isServiceEnabled: async () => true,
    getCoordinates: async () => ({ latitude: 37.5664, longitude: 126.9784 }),
    getLabel: async () => ({ name: 'Seoul', admin1: null, countryCode: 'KR' }),
    ...overrides,
  };
  return { location, clock: buildClock(0) };
}

const IN_BUSAN = {
  getCoordinates: async () => ({ latitude: 35.1, longitude: 129.04 }),
  getLabel: async () => ({ name: 'Busan', admin1: null, countryCode: 'KR' }),
};

async function readPlaces() {
  return (await placesRepo.read()).places;
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.useRealTimers());

test('saves the labelled location with rounded coordinates', async () => {
  await enableCurrentLocation(buildDependencies());

  expect(await readPlaces()).toMatchObject([{ name: 'Seoul', latitude: 37.57, longitude: 126.98 }]);
});

test('saves the location without a name when the label fails', async () => {
  await enableCurrentLocation(buildDependencies({ getLabel: () => Promise.reject(new Error()) }));

  expect(await readPlaces()).toMatchObject([{ localName: '' }]);
});

test.each<[string, Partial<LocationProvider>]>([
  ['denied', { requestPermission: async () => 'denied' }],
  ['blocked', { requestPermission: async () => 'blocked' }],
  ['servicesOff', { isServiceEnabled: async () => false }],
])('returns the failure %s', async (expected, overrides) => {
  expect(await enableCurrentLocation(buildDependencies(overrides))).toBe(expected);
});

test('times out after 10 seconds without a fix', async () => {
  jest.useFakeTimers();
  const outcome = enableCurrentLocation(
    buildDependencies({ getCoordinates: () => new Promise(() => undefined) }),
  );

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('timeout');
});

test('follows the device to another city', async () => {
  await enableCurrentLocation(buildDependencies());

  await updateCurrentLocation(buildDependencies(IN_BUSAN));

  expect(await readPlaces()).toMatchObject([{ name: 'Busan', latitude: 35.1 }]);
});

test('stays in place when the fix differs by 2 km', async () => {
  await enableCurrentLocation(buildDependencies());

  await updateCurrentLocation(
    buildDependencies({ getCoordinates: async () => ({ latitude: 37.59, longitude: 126.98 }) }),
  );

  expect(await readPlaces()).toMatchObject([{ latitude: 37.57 }]);
});

test('does not locate the device while the current location is off', async () => {
  const getCoordinates = jest.fn();

  await updateCurrentLocation(buildDependencies({ getCoordinates }));

  expect(getCoordinates).not.toHaveBeenCalled();
});
