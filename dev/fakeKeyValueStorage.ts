import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';

export type FakeKeyValueStorage = KeyValueStorage & {
  /** Makes every write throw, as MMKV does on a full disk. */
  setWritesFailing: (isFailing: boolean) => void;
};

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  let areWritesFailing = false;

  function assertWritable(key: string): void {
    if (areWritesFailing) throw new Error(`Simulated write failure for key ${key}`);
  }

  return {
    getAllKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    setString: (key, value) => {
      assertWritable(key);
      values.set(key, value);
    },
    removeKey: (key) => {
      assertWritable(key);
      values.delete(key);
    },
    setWritesFailing: (isFailing) => {
      areWritesFailing = isFailing;
    },
  };
}
