import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createRecordRepo, StorageWriteError } from './record.repo';

function createCounterRepo() {
  return createRecordRepo({ name: 'counter', schema: z.number(), defaultValue: 0 });
}

beforeEach(() => AsyncStorage.clear());

test('stores a value with its format version', async () => {
  await createCounterRepo().update(() => 7);

  expect(await AsyncStorage.getItem('skysill/counter')).toBe('{"version":1,"data":7}');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a value of the wrong type', '{"version":1,"data":"seven"}'],
  ['no envelope', '7'],
])('reads a record with %s as the default', async (_, text) => {
  await AsyncStorage.setItem('skysill/counter', text);

  expect(await createCounterRepo().read()).toBe(0);
});

test('applies every one of many concurrent updates', async () => {
  const repos = [createCounterRepo(), createCounterRepo()];

  await Promise.all([...repos, ...repos].map((repo) => repo.update((count) => count + 1)));

  expect(await createCounterRepo().read()).toBe(4);
});

test('rejects a failed write and keeps the stored value', async () => {
  const repo = createCounterRepo();
  await repo.update(() => 1);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(repo.update(() => 2)).rejects.toThrow(StorageWriteError);
  expect(await repo.read()).toBe(1);
});

test('does not overwrite a record that it failed to read', async () => {
  const repo = createCounterRepo();
  await repo.update(() => 5);
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('database locked'));

  await expect(repo.update((count) => count + 1)).rejects.toThrow('database locked');
  expect(await repo.read()).toBe(5);
});

test('notifies a subscriber only of writes that change the value', async () => {
  const repo = createCounterRepo();
  const listener = jest.fn();
  repo.subscribe(listener);

  await repo.update(() => 3);
  await repo.update((count) => count);

  expect(listener.mock.calls).toEqual([[3]]);
});
