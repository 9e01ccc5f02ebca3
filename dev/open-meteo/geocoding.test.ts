import { CITIES } from './cities';
import { buildLocationReply, buildSearchReply } from './geocoding';

test.each([
  ['two characters of a longer name', '서울', 'ko'],
  ['a name in another language', '서울특별시', 'en'],
  ['the middle of a name', 'York', 'en'],
  ['a regional language tag', '上海', 'zh-CN'],
  ['an unknown qualifier', 'Paris, Atlantis', 'en'],
])('omits results for %s', (_, name, language) => {
  expect(buildSearchReply(CITIES, { name, language })).not.toHaveProperty('results');
});

test.each([
  ['the start of the official name', '서울특', 'ko', '서울특별시'],
  ['the canonical name without its accent', 'koln', 'en', 'Cologne'],
  ['a name and its country', 'Paris, France', 'en', 'Paris'],
])('finds a city by %s', (_, name, language, expectedName) => {
  const reply = buildSearchReply(CITIES, { name, language });

  expect(reply).toMatchObject({ results: [{ name: expectedName }] });
});

test('finds only the village for the two characters of Busan', () => {
  const reply = buildSearchReply(CITIES, { name: '부산', language: 'ko' });

  expect(reply).toMatchObject({ results: [{ admin1: 'Jeollanam-do' }] });
});

test('omits the country of a territory', () => {
  expect(buildLocationReply(CITIES, { id: 1819729 })).not.toHaveProperty('country');
});

test('omits a longitude of zero', () => {
  expect(buildLocationReply(CITIES, { id: 800_000_005 })).not.toHaveProperty('longitude');
});
