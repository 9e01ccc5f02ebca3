const completedKeys = new WeakMap<object, string>();

/** Runs `action` unless the last one that succeeded for `target` in this process had the same `key`. */
export async function runIfChanged(
  target: object,
  key: string,
  action: () => Promise<void>,
): Promise<void> {
  if (completedKeys.get(target) === key) return;
  await action();
  completedKeys.set(target, key);
}
