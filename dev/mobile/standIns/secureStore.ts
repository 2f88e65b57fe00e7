import type { SecureStore } from '@halflight/mobile/src/services/secureStore';

export function createMemorySecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
    deleteItem(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
