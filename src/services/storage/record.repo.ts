import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { z } from 'zod';

import { createEmitter } from '@/lib/emitter';

const KEY_PREFIX = 'skysill/';
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** The screens and the background task share one runtime, so one lock orders all their writes. */
const withWriteLock = pLimit(1);

export class StorageWriteError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Could not write the record with key "${key}"`, { cause });
    this.name = 'StorageWriteError';
  }
}

export interface RecordRepo<Value> {
  defaultValue: Value;
  /** Returns `defaultValue` if the record is missing or damaged. Rejects if storage is unreadable. */
  read(): Promise<Value>;
  /** Applies `change` to the stored value atomically. Returning the same value writes nothing. */
  update(change: (current: Value) => Value | Promise<Value>): Promise<Value>;
  clear(): Promise<void>;
  /** Calls `listener` after each write. Returns the function that unsubscribes it. */
  subscribe(listener: (value: Value) => void): () => void;
}

interface RecordOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Creates the repository of one versioned, validated AsyncStorage record. */
export function createRecordRepo<Value>(options: RecordOptions<Value>): RecordRepo<Value> {
  const { name, schema, defaultValue } = options;
  const key = KEY_PREFIX + name;
  const changes = createEmitter<Value>();
  // Unchanged text yields the same object, which skips validation and keeps React's memoisation valid.
  let parsed: { text: string | null; value: Value } = { text: null, value: defaultValue };

  function parseRecord(text: string): Value {
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
      return defaultValue;
    }
  }

  async function read(): Promise<Value> {
    const text = await AsyncStorage.getItem(key);
    if (text !== parsed.text) {
      parsed = { text, value: text === null ? defaultValue : parseRecord(text) };
    }
    return parsed.value;
  }

  async function writeText(text: string | null, value: Value): Promise<void> {
    try {
      await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    } catch (error) {
      throw new StorageWriteError(key, error);
    }
    parsed = { text, value };
    changes.emit(value);
  }

  return {
    defaultValue,
    read,
    update: (change) =>
      withWriteLock(async () => {
        const current = await read();
        const value = await change(current);
        if (value !== current) {
          await writeText(JSON.stringify({ version: FORMAT_VERSION, data: value }), value);
        }
        return value;
      }),
    clear: () => withWriteLock(() => writeText(null, defaultValue)),
    subscribe: changes.subscribe,
  };
}

/** Returns the names of the stored records that start with `namePrefix`. */
export async function listRecordNames(namePrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX + namePrefix))
    .map((key) => key.slice(KEY_PREFIX.length));
}
