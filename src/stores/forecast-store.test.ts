import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { forecastRepo } from '@/services/forecast/forecast.repo';
import { placesRepo } from '@/services/places/places.repo';
import { savePlace } from '@/services/places/places.service';
import { buildForecastBody, stubApi } from '@/test/api-stub';
import { buildClock, buildOnlineNetwork } from '@/test/device-builder';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';

import { ensureForecast, useForecastEntry } from './forecast-store';
import { useToastStore } from './toast-store';

const place = buildPlace();
const forecast = buildForecast({ now: getTestInstant('09:00') });
const data = buildForecastBody(forecast);

function ensureForecastAt(time: string) {
  return ensureForecast(place, {
    clock: buildClock(getTestInstant(time)),
    network: buildOnlineNetwork(),
  });
}

beforeEach(async () => {
  await placesRepo.clear();
  await forecastRepo.clear();
  await savePlace(place);
});

test.each([
  ['09:29', 0],
  ['09:30', 1],
])('at %s makes %i requests for a forecast from 09:00', async (time, expectedCount) => {
  await forecastRepo.save(place, forecast);
  const requests = stubApi(() => ({ data }));

  await ensureForecastAt(time);

  expect(requests).toHaveLength(expectedCount);
});

test('does not ask again a minute after the server sent an old forecast', async () => {
  const requests = stubApi(() => ({ data, headers: { age: '7200' } }));

  await ensureForecastAt('09:00');
  await ensureForecastAt('09:01');

  expect(requests).toHaveLength(1);
});

describe('when the forecast cannot be written', () => {
  beforeEach(async () => {
    stubApi(() => ({ data }));
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await ensureForecastAt('09:00');
  });

  test('shows the forecast', async () => {
    const { result } = await renderHook(() => useForecastEntry(place));

    expect(result.current.forecast).toEqual(forecast);
  });

  test('reports the failure', () => {
    expect(useToastStore.getState().toast?.message).toContain('could not be saved');
  });
});
