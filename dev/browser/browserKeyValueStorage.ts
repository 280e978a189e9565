import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';

/** Returns the part of localStorage whose keys start with `namespace` and a colon. */
export function createBrowserKeyValueStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
  };
}
