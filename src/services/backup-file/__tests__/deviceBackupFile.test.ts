import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceBackupFile } from '@/services/backup-file/deviceBackupFile';
import { resetFileSystem } from '@/services/file-storage/__tests__/mockFileSystem';

const backupFile = createDeviceBackupFile();

/** Makes the call with index `failingCallIndex` of the File method `methodName` throw. */
function failFileCall(methodName, failingCallIndex) {
  const method = File.prototype[methodName];
  let callCount = 0;
  jest.spyOn(File.prototype, methodName).mockImplementation(function (...values) {
    if (callCount++ === failingCallIndex) throw new Error(`Simulated ${methodName} failure`);
    return method.apply(this, values);
  });
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('deviceBackupFile', () => {
  it('reads null before the first write', () => {
    expect(backupFile.readText()).toBeNull();
  });

  it('reads the last text that was written', () => {
    backupFile.writeText('a longer first text');
    backupFile.writeText('Προθέρμανση');

    expect(backupFile.readText()).toBe('Προθέρμανση');
  });

  it('leaves one file', () => {
    backupFile.writeText('first');
    backupFile.writeText('second');

    expect(new Directory(Paths.document, 'backup').list().map(({ name }) => name)).toEqual([
      'records.json',
    ]);
  });

  it.each([
    ['create', 0],
    ['write', 0],
    ['moveSync', 0],
    ['moveSync', 1],
  ])('keeps the previous text when %s fails at call %d', (methodName, callIndex) => {
    backupFile.writeText('first');
    failFileCall(methodName, callIndex);

    expect(() => backupFile.writeText('second')).toThrow('Simulated');
    expect(backupFile.readText()).toBe('first');
  });
});
