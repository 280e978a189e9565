import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './KeyValueStorage';

export function createDeviceKeyValueStorage(): KeyValueStorage {
  // By default, MMKV discards every record after a CRC failure.
  const mmkv = createMMKV({ id: 'fourcount', recoveryStrategy: 'recover-on-error' });

  return {
    getAllKeys: () => mmkv.getAllKeys(),
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => {
      // `remove` returns false both for an absent key and for a failed write.
      if (mmkv.contains(key) && !mmkv.remove(key)) throw new Error(`Failed to remove key ${key}`);
    },
  };
}
