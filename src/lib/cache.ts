/** Returns the value stored under `key`, or stores the result of `compute`. */
export type Cache<Value> = (key: string | number, compute: () => Value) => Value;

/** Creates a memoisation cache that empties itself at `maxSize` entries. */
export function createCache<Value extends object | string>(maxSize: number): Cache<Value> {
  const values = new Map<string | number, Value>();
  return (key, compute) => {
    const knownValue = values.get(key);
    if (knownValue !== undefined) return knownValue;
    if (values.size >= maxSize) values.clear();
    const value = compute();
    values.set(key, value);
    return value;
  };
}
