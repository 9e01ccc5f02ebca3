import { createRefreshQueue } from './refresh-queue';

const startRefresh = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  startRefresh.mockClear();
  globalThis.requestIdleCallback = jest.fn().mockImplementation((callback) => callback());
});

test('coalesces requests into one refresh of the widest scope', () => {
  const queue = createRefreshQueue(startRefresh);

  queue.request('fetch');
  queue.request('publish');
  jest.runAllTimers();

  expect(startRefresh.mock.calls).toEqual([['fetch']]);
});

test('postponing restarts the pause', () => {
  const queue = createRefreshQueue(startRefresh);
  queue.request('publish');
  jest.advanceTimersByTime(900);

  queue.postpone();
  jest.advanceTimersByTime(900);

  expect(startRefresh).not.toHaveBeenCalled();
});
