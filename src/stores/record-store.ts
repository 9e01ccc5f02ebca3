import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { RecordRepo } from '@/services/storage/record.repo';

export type RecordStore<Value> = UseBoundStore<StoreApi<Value>> & { load(): Promise<void> };

/** Creates a store that mirrors `repo`, whether a screen or the background task writes to it. */
export function createRecordStore<Value>(repo: RecordRepo<Value>): RecordStore<Value> {
  const store = create<Value>(() => repo.defaultValue);
  repo.subscribe((value) => store.setState(value, true));
  return Object.assign(store, {
    load: async (): Promise<void> => store.setState(await repo.read(), true),
  });
}
