import { createFakeServices } from '@dev/createFakeServices';

/** Returns what the next process would find if this one were killed now. */
export function copyStorage(services) {
  const { fileStorage, keyValueStorage, backupFile } = createFakeServices();
  services.fileStorage.files.forEach((bytes, path) => fileStorage.files.set(path, bytes));
  for (const key of services.keyValueStorage.getAllKeys()) {
    keyValueStorage.setString(key, services.keyValueStorage.getString(key));
  }
  const backupText = services.backupFile.readText();
  if (backupText !== null) backupFile.writeText(backupText);
  return { fileStorage, keyValueStorage, backupFile };
}

/** Calls `beforeWrite` with the service before each change to the files, records or backup. */
function interceptWrites({ fileStorage, keyValueStorage, backupFile }, beforeWrite) {
  function interceptMethods(target, methodNames, { isAsync }) {
    for (const methodName of methodNames) {
      const method = target[methodName];
      const callMethod = (...values) => {
        beforeWrite(target);
        return method(...values);
      };
      target[methodName] = isAsync ? async (...values) => callMethod(...values) : callMethod;
    }
    return target;
  }

  const { openWriter } = fileStorage;
  fileStorage.openWriter = async (path) =>
    interceptMethods(await openWriter(path), ['writeBytes', 'close'], { isAsync: true });
  interceptMethods(
    fileStorage,
    ['importFile', 'releaseSource', 'openWriter', 'moveFile', 'deleteFile'],
    { isAsync: true },
  );
  interceptMethods(keyValueStorage, ['setString', 'removeKey'], { isAsync: false });
  interceptMethods(backupFile, ['writeText'], { isAsync: false });
}

/**
 * Applies `fault` at the write with index `faultIndex`: `'failure'` fails that write, `'fullDisk'`
 * fails it and every later one, and `'kill'` saves the storage before it as `storageAtKill`.
 */
export function injectWriteFault(services, fault, faultIndex) {
  const injection = { writeCount: 0, storageAtKill: null };
  interceptWrites(services, (service) => {
    const writeIndex = injection.writeCount++;
    if (fault === 'fullDisk' && writeIndex >= faultIndex) {
      services.fileStorage.setCapacityBytes(0);
      services.keyValueStorage.setWritesFailing(true);
      if (service === services.backupFile) throw new Error('No space left to write the backup');
    }
    if (writeIndex !== faultIndex) return;
    if (fault === 'failure') throw new Error(`Simulated failure at write ${faultIndex}`);
    if (fault === 'kill') injection.storageAtKill = copyStorage(services);
  });
  return injection;
}
