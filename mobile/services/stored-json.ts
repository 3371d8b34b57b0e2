import type { TextStore } from './device';

/** One JSON value in a text store. */
export function storedJson<Value>(store: TextStore, key: string) {
  return {
    read: async () => JSON.parse((await store.getItem(key)) ?? 'null') as Value | null,
    write: (value: Value | null) =>
      value === null ? store.removeItem(key) : store.setItem(key, JSON.stringify(value)),
  };
}
