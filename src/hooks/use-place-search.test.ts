import { act, renderHook } from '@testing-library/react-native';

import { stubApi } from '@/test/api-stub';
import { buildPlace } from '@/test/place-builder';

import { usePlaceSearch } from './use-place-search';

function buildReply(name: string) {
  return { data: { results: [{ ...buildPlace({ name }), id: 1, country: null, timezone: null }] } };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('searches once, 400 ms after the last keystroke', async () => {
  const requests = stubApi(({ params }) => buildReply(params.name));
  const { rerender } = await renderHook(usePlaceSearch, { initialProps: 'Vi' });

  await advanceTime(399);
  await rerender('Vie');
  await advanceTime(400);

  expect(requests.map(({ params }) => params.name)).toEqual(['Vie']);
});

test('keeps a newer reply when an older one arrives after it', async () => {
  stubApi(async ({ params }) => {
    if (params.name === 'Ber') await new Promise((resolve) => setTimeout(resolve, 5000));
    return buildReply(params.name);
  });
  const { result, rerender } = await renderHook(usePlaceSearch, { initialProps: 'Ber' });

  await advanceTime(400);
  await rerender('Bern');
  await advanceTime(6000);

  expect(result.current.state).toMatchObject({ status: 'found', results: [{ name: 'Bern' }] });
});
