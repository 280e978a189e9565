import type { Records } from '@/domain/records';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Services } from '@/services/Services';
import { attemptWrite } from './attemptWrite';
import { EMPTY_BACKUP, readBackup, readStoredRevision } from './backup';
import { readRecords, type RecordRepair } from './readRecords';
import {
  BACKUP_REVISION_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  INVALID_RECORD_PREFIX,
  TOMBSTONE,
} from './storageKeys';

type StorageServices = Pick<Services, 'keyValueStorage' | 'backupFile' | 'createId'>;

type OpenedStorage = {
  records: Records;
  restoredRecordCount: number;
  /** Records that failed validation and have no valid copy in the backup. */
  invalidRecordCount: number;
  /** `records` is complete, but a repair could not be written. */
  hasPendingRepairs: boolean;
  /** False if the backup could not be read and may be the only copy of the records. */
  canReplaceBackup: boolean;
};

/** Each invalid value is preserved before its key is overwritten. Throws if a write fails. */
function writeRepairs(
  { keyValueStorage: storage, createId }: StorageServices,
  repairs: RecordRepair[],
  backupRevision: number,
): void {
  for (const { key, invalidJson, restoredJson } of repairs) {
    if (invalidJson !== undefined) {
      storage.setString(`${INVALID_RECORD_PREFIX}${key}/${createId()}`, invalidJson);
    }
    storage.setString(key, restoredJson ?? TOMBSTONE);
  }
  const revision = Math.max(backupRevision, readStoredRevision(storage));
  storage.setString(BACKUP_REVISION_KEY, String(revision));
  storage.setString(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
}

/** Reads and repairs the stored records. Writes nothing if a newer release has written them. */
export function openStorage(services: StorageServices): Result<OpenedStorage, 'newerFormat'> {
  const storedVersion = Number(services.keyValueStorage.getString(FORMAT_VERSION_KEY));
  const backupFile = readBackup(services.backupFile);
  if (storedVersion > FORMAT_VERSION || backupFile.status === 'newerFormat')
    return createFailure('newerFormat');

  const isStorageEmpty = Number.isNaN(storedVersion);
  const backup = backupFile.status === 'valid' ? backupFile.backup : EMPTY_BACKUP;
  const { records, repairs } = readRecords(services.keyValueStorage, backup);
  if (isStorageEmpty && backupFile.status === 'invalid') {
    repairs.push({ key: 'backup', invalidJson: backupFile.text, restoredJson: undefined });
  }
  const repairResult = attemptWrite(() => writeRepairs(services, repairs, backup.revision));

  const restoredRecordCount = repairs.filter((repair) => repair.restoredJson !== undefined).length;
  return createSuccess({
    records,
    restoredRecordCount,
    invalidRecordCount: repairs.length - restoredRecordCount,
    hasPendingRepairs: !repairResult.ok && repairs.length > 0,
    canReplaceBackup: !isStorageEmpty || backupFile.status !== 'unreadable',
  });
}
