import AsyncStorage from '@react-native-async-storage/async-storage';

import { forecastRepo } from '@/services/forecast/forecast.repo';
import { stubApi } from '@/test/api-stub';
import { buildForecast } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';

import { CURRENT_LOCATION_ID } from './place';
import { placesRepo } from './places.repo';
import {
  deletePlace,
  findPlaceOrFirst,
  insertPlace,
  movePlace,
  replacePlace,
  savePlace,
  selectPlace,
  translatePlaceNames,
} from './places.service';

async function savePlaces(...ids: string[]) {
  for (const id of ids) await savePlace(buildPlace({ id }));
}

async function readIds() {
  return (await placesRepo.read()).places.map((place) => place.id);
}

const TWENTY_IDS = Array.from({ length: 20 }, (_, index) => String(index));

beforeEach(() => AsyncStorage.clear());

test('saving a city twice selects it and keeps its index', async () => {
  await savePlaces('a', 'b', 'a');

  expect(await placesRepo.read()).toMatchObject({
    places: [{ id: 'a' }, { id: 'b' }],
    selectedPlaceId: 'a',
  });
});

test('refuses the 21st place', async () => {
  await savePlaces(...TWENTY_IDS);

  expect(await savePlace(buildPlace({ id: 'extra' }))).toBe('limitReached');
  expect(await readIds()).toEqual(TWENTY_IDS);
});

test('selects a saved city when the list is full', async () => {
  await savePlaces(...TWENTY_IDS);

  expect(await savePlace(buildPlace({ id: '3' }))).toBe('saved');
});

test('pins the current location first', async () => {
  await savePlaces('a', CURRENT_LOCATION_ID);

  expect(await readIds()).toEqual([CURRENT_LOCATION_ID, 'a']);
});

test('moves no city above the current location', async () => {
  await savePlaces(CURRENT_LOCATION_ID, 'a', 'b');

  await movePlace('b', 0);

  expect(await readIds()).toEqual([CURRENT_LOCATION_ID, 'b', 'a']);
});

test('restores a deleted place at its index', async () => {
  await savePlaces('a', 'c');

  await insertPlace(buildPlace({ id: 'b' }), { index: 1, isSelected: false });

  expect(await readIds()).toEqual(['a', 'b', 'c']);
});

test('keeps a new city when the current location is replaced at the same time', async () => {
  await savePlaces(CURRENT_LOCATION_ID);

  await Promise.all([
    replacePlace(buildPlace({ id: CURRENT_LOCATION_ID, latitude: 1 })),
    savePlace(buildPlace({ id: 'a' })),
  ]);

  expect((await placesRepo.read()).places).toMatchObject([{ latitude: 1 }, { id: 'a' }]);
});

test('ignores the selection of a place that is not saved', async () => {
  await savePlaces('a');

  await selectPlace('deleted');

  expect((await placesRepo.read()).selectedPlaceId).toBe('a');
});

test('falls back to the first place when the chosen one is deleted', () => {
  const places = [buildPlace({ id: 'a' }), buildPlace({ id: 'b' })];

  expect(findPlaceOrFirst(places, 'deleted')?.id).toBe('a');
});

test('deletes the forecast with its place', async () => {
  const place = buildPlace();
  await savePlace(place);
  await forecastRepo.save(place, buildForecast());

  await deletePlace(place.id);

  expect(await AsyncStorage.getAllKeys()).toEqual(['skysill/places']);
});

test('drops a damaged place and keeps the valid ones', async () => {
  const places = [buildPlace({ id: 'a' }), { id: 'b', latitude: 'north' }, buildPlace({ id: 'c' })];
  await AsyncStorage.setItem('skysill/places', JSON.stringify({ version: 1, data: { places } }));

  expect(await readIds()).toEqual(['a', 'c']);
});

test('renames a saved city in the new language', async () => {
  const place = buildPlace();
  await savePlace(place);
  stubApi(() => ({
    data: { ...place, id: 2761369, localName: 'Wien', country: null, timezone: null },
  }));

  await translatePlaceNames('de', new AbortController().signal);

  expect((await placesRepo.read()).places).toMatchObject([
    { name: 'Vienna', localName: 'Wien', nameLanguage: 'de' },
  ]);
});

test('renames the other cities when the request for one fails', async () => {
  await savePlaces('1', '2');
  stubApi(({ url }) => {
    if (url === '/v1/places/1') throw new Error('Not found');
    return { data: { ...buildPlace(), id: 2, localName: 'Wien', country: null, timezone: null } };
  });

  await translatePlaceNames('de', new AbortController().signal);

  expect((await placesRepo.read()).places).toMatchObject([
    { localName: 'Vienna' },
    { localName: 'Wien' },
  ]);
});
