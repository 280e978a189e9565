import { z } from 'zod';
import { COLLECTION_NAMES, type Records } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { BackupFile } from '@/services/backup-file/BackupFile';
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';
import { parseJson } from './json';
import { BACKUP_REVISION_KEY, createRecordKey, FORMAT_VERSION, TOMBSTONE } from './storageKeys';

const versionSchema = z.object({ formatVersion: z.int() });
const backupSchema = z.object({ revision: z.int(), records: z.record(z.string(), z.unknown()) });

/** `records` maps storage keys to records that are not validated yet. */
export type Backup = z.infer<typeof backupSchema>;

export const EMPTY_BACKUP: Backup = { revision: 0, records: {} };

type BackupFileContent =
  | { status: 'valid'; backup: Backup }
  | { status: 'invalid'; text: string }
  | { status: 'unreadable' | 'newerFormat' };

function parseBackup(text: string): BackupFileContent {
  const content = parseJson(text);
  const version = versionSchema.safeParse(content).data?.formatVersion ?? 0;
  if (version > FORMAT_VERSION) return { status: 'newerFormat' };

  const backup = backupSchema.safeParse(content).data;
  return backup === undefined ? { status: 'invalid', text } : { status: 'valid', backup };
}

export function readBackup(file: BackupFile): BackupFileContent {
  try {
    const text = file.readText();
    return text === null ? { status: 'valid', backup: EMPTY_BACKUP } : parseBackup(text);
  } catch {
    return { status: 'unreadable' };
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
  const recordsByKey: Backup['records'] = entitlementCache === null ? {} : { entitlementCache };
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
