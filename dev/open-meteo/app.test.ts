/** @jest-environment node */
import { createStandInApp } from './app';

const FORECAST_URL = '/v1/forecast?latitude=37.57&longitude=126.98';
const AIR_QUALITY_URL = '/v1/air-quality?latitude=37.57&longitude=126.98';

function startStandIn() {
  const onBehaviorChange = jest.fn(() => Promise.resolve());
  const app = createStandInApp(onBehaviorChange);
  const setBehavior = (behavior: object) =>
    app.request('/control', { method: 'PATCH', body: JSON.stringify(behavior) });
  return { app, setBehavior, onBehaviorChange };
}

test.each([
  ['overloaded', FORECAST_URL, 503],
  ['rate-limited', FORECAST_URL, 429],
  ['air-quality', FORECAST_URL, 200],
  ['air-quality', AIR_QUALITY_URL, 503],
])('with failure %s, answers %s with status %d', async (failure, url, expectedStatus) => {
  const { app, setBehavior } = startStandIn();
  await setBehavior({ failure });

  expect((await app.request(url)).status).toBe(expectedStatus);
});

test('null ends a failure', async () => {
  const { app, setBehavior } = startStandIn();
  await setBehavior({ failure: 'overloaded' });
  await setBehavior({ failure: null });

  expect((await app.request(FORECAST_URL)).status).toBe(200);
});

test('reports a change of behaviour, so that the cache can be cleared', async () => {
  const { setBehavior, onBehaviorChange } = startStandIn();

  await setBehavior({ delayMs: 10 });

  expect(onBehaviorChange).toHaveBeenCalledTimes(1);
});

test('rejects an unknown control', async () => {
  const { setBehavior } = startStandIn();

  expect((await setBehavior({ delay: 10 })).status).toBe(400);
});

test('gives the reason by which the server recognises an unknown id', async () => {
  const response = await startStandIn().app.request('/v1/get?id=5');

  expect(await response.text()).toContain('Location ID not found');
});
