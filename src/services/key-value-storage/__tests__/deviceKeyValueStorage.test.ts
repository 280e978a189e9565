import { createMMKV } from 'react-native-mmkv';
import { createDeviceKeyValueStorage } from '@/services/key-value-storage/deviceKeyValueStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

/** Behaves as MMKV does on a full disk and after a CRC failure. */
function mockMmkvFile() {
  const file = { isDiskFull: false, hasCrcFailure: false };
  const values = new Map();

  createMMKV.mockImplementation(({ recoveryStrategy }) => {
    if (file.hasCrcFailure && recoveryStrategy !== 'recover-on-error') values.clear();
    return {
      getAllKeys: () => [...values.keys()],
      getString: (key) => values.get(key),
      contains: (key) => values.has(key),
      set: (key, value) => {
        if (file.isDiskFull) throw new Error(`Failed to set value for key "${key}"!`);
        values.set(key, value);
      },
      remove: (key) => !file.isDiskFull && values.delete(key),
    };
  });
  return file;
}

describe('createDeviceKeyValueStorage', () => {
  let file;
  let storage;

  beforeEach(() => {
    file = mockMmkvFile();
    storage = createDeviceKeyValueStorage();
    storage.setString('settings', '{}');
  });

  it('reads a value after reopening', () => {
    expect(createDeviceKeyValueStorage().getString('settings')).toBe('{}');
  });

  it('keeps the records after a CRC failure', () => {
    file.hasCrcFailure = true;

    expect(createDeviceKeyValueStorage().getAllKeys()).toEqual(['settings']);
  });

  it('removes a key', () => {
    storage.removeKey('settings');

    expect(storage.getAllKeys()).toEqual([]);
  });

  it('accepts the removal of an absent key', () => {
    expect(() => storage.removeKey('absent')).not.toThrow();
  });

  it('throws when a write fails', () => {
    file.isDiskFull = true;

    expect(() => storage.setString('settings', '[]')).toThrow('Failed to set value');
  });

  it('throws when a removal fails', () => {
    file.isDiskFull = true;

    expect(() => storage.removeKey('settings')).toThrow('Failed to remove key settings');
  });
});
