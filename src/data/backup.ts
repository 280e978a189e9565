import { z } from 'zod';
import { COLLECTION_NAMES, type Records } from '@/domain/records';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { BackupFile } from '@/services/backup-file/BackupFile';
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';
import { BACKUP_REVISION_KEY, createRecordKey, FORMAT_VERSION, TOMBSTONE } from './storageKeys';

const versionSchema = z.object({ formatVersion: z.int() });
const backupSchema = z.object({ revision: z.int(), records: z.record(z.string(), z.unknown()) });

/** `records` maps storage keys to records that are not validated yet. */
export type Backup = z.infer<typeof backupSchema>;

export const EMPTY_BACKUP: Backup = { revision: 0, records: {} };

export function readBackup(file: BackupFile): Result<Backup, 'unreadable' | 'newerFormat'> {
  try {
    const json = file.readText();
    if (json === null) return createSuccess(EMPTY_BACKUP);

    const content: unknown = JSON.parse(json);
    if (versionSchema.parse(content).formatVersion > FORMAT_VERSION) {
      return createFailure('newerFormat');
    }
    return createSuccess(backupSchema.parse(content));
  } catch {
    return createFailure('unreadable');
  }
}

export function readStoredRevision(storage: KeyValueStorage): number {
  return Number(storage.getString(BACKUP_REVISION_KEY)) || 0;
}

/**
 * Throws if a write fails. `storage` receives the new revision before the file does, so a lower revision
 * in `storage` proves that it has lost writes.
 */
export function writeBackup(file: BackupFile, storage: KeyValueStorage, records: Records): void {
  const revision = readStoredRevision(storage) + 1;
  const { settings, entitlementCache } = records;
  const recordsByKey: Backup['records'] = { entitlementCache };
  // The defaults are not stored, so a copy of them would be taken for a lost record.
  if (settings !== DEFAULT_SETTINGS) recordsByKey.settings = settings;
  for (const name of COLLECTION_NAMES) {
    for (const [id, record] of records[name]) recordsByKey[createRecordKey(name, id)] = record;
  }

  storage.setString(BACKUP_REVISION_KEY, String(revision));
  file.writeText(
    JSON.stringify({ formatVersion: FORMAT_VERSION, revision, records: recordsByKey }),
  );

  for (const key of storage.getAllKeys()) {
    if (!(key in recordsByKey) && storage.getString(key) === TOMBSTONE) storage.removeKey(key);
  }
}
