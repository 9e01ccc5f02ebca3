import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { replacePlace, savePlace } from '@/services/places/places.service';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { buildForecastBody, stubApi } from '@/test/api-stub';
import { buildClock, buildOnlineNetwork, buildDevice } from '@/test/device-builder';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';

import { forecastRepo } from './forecast.repo';
import { refreshForecast } from './forecast.service';

const place = buildPlace({ latitude: 48.20849, longitude: 16.37208 });
const forecast = buildForecast();
const data = buildForecastBody(forecast);
const dependencies = { clock: buildClock(getTestInstant('09:00')), network: buildOnlineNetwork() };

beforeEach(async () => {
  await AsyncStorage.clear();
  await savePlace(place);
});

test('caches the fetched forecast', async () => {
  stubApi(() => ({ data }));

  await refreshForecast(place, dependencies);

  expect(await forecastRepo.read(place)).toEqual(forecast);
});

test('sends coordinates rounded to two decimals', async () => {
  const requests = stubApi(() => ({ data }));

  await refreshForecast(place, dependencies);

  expect(requests[0]?.params).toEqual({ latitude: 48.21, longitude: 16.37 });
});

test('dates the forecast by the Age header', async () => {
  stubApi(() => ({ data, headers: { age: '600' } }));

  const { fetchedAt } = await refreshForecast(place, dependencies);

  expect(fetchedAt).toBe(getTestInstant('08:50'));
});

test('dates the forecast now when the Age header is malformed', async () => {
  stubApi(() => ({ data, headers: { age: '600, 12' } }));

  const { fetchedAt } = await refreshForecast(place, dependencies);

  expect(fetchedAt).toBe(getTestInstant('09:00'));
});

test('makes one request for concurrent refreshes of a place', async () => {
  const requests = stubApi(() => ({ data }));

  await Promise.all([refreshForecast(place, dependencies), refreshForecast(place, dependencies)]);

  expect(requests).toHaveLength(1);
});

test('runs at most four requests at a time', async () => {
  const places = Array.from({ length: 20 }, (_, index) => buildPlace({ id: String(index) }));
  let activeCount = 0;
  let peakCount = 0;
  stubApi(async () => {
    peakCount = Math.max(peakCount, ++activeCount);
    await new Promise((resolve) => setTimeout(resolve, 0));
    activeCount--;
    return { data };
  });

  await Promise.all(places.map((each) => refreshForecast(each, dependencies)));

  expect(peakCount).toBe(4);
});

test('reports a timeout as offline', async () => {
  stubApi(() => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)));

  await expect(refreshForecast(place, dependencies)).rejects.toMatchObject({ failure: 'offline' });
});

test('reports a malformed reply as a server failure', async () => {
  stubApi(() => ({ data: '<html>Sign in to this network</html>' }));

  await expect(refreshForecast(place, dependencies)).rejects.toMatchObject({ failure: 'server' });
});

test('writes nothing back when all data is deleted during the request', async () => {
  stubApi(async () => {
    await deleteAllData(buildDevice().services);
    return { data };
  });

  await refreshForecast(place, dependencies);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('has no cached forecast for a place that has moved', async () => {
  await forecastRepo.save(place, forecast);
  const movedPlace = { ...place, latitude: 52.52 };

  await replacePlace(movedPlace);

  expect(await forecastRepo.read(movedPlace)).toBeNull();
});

test('has no cached forecast when the record is damaged', async () => {
  await AsyncStorage.setItem(`skysill/forecast/${place.id}`, '{"version":1,"data":{"forecast":3}}');

  expect(await forecastRepo.read(place)).toBeNull();
});
