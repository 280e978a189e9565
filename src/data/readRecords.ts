import type { z } from 'zod';
import {
  EMPTY_RECORDS,
  type CollectionName,
  type CollectionRecords,
  type Records,
  type SingletonName,
  type Singletons,
} from '@/domain/records';
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';
import type { Backup } from './backup';
import { parseJson } from './json';
import { COLLECTION_SCHEMAS, SINGLETON_SCHEMAS } from './schemas';
import { BACKUP_REVISION_KEY, createRecordKey, TOMBSTONE } from './storageKeys';

/** A key whose stored value is missing, outdated or invalid. */
export type RecordRepair = {
  key: string;
  /** The stored value, if it failed validation. */
  invalidJson: string | undefined;
  /** The value from the backup, if that has a valid one. */
  restoredJson: string | undefined;
};

/** Validates every record, and substitutes the backup's copy for each lost one. Writes nothing. */
export function readRecords(
  storage: KeyValueStorage,
  backup: Backup,
): { records: Records; repairs: RecordRepair[] } {
  const keys = [...new Set([...storage.getAllKeys(), ...Object.keys(backup.records)])];
  const isOlderThanBackup = Number(storage.getString(BACKUP_REVISION_KEY)) < backup.revision;
  const repairs: RecordRepair[] = [];

  function readRecord<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const json = storage.getString(key);
    const isOutdated = isOlderThanBackup && key in backup.records;
    if (json === TOMBSTONE && !isOutdated) return undefined;

    const stored = schema.safeParse(parseJson(json));
    if (stored.success && !isOutdated) return stored.data;

    const backupJson = key in backup.records ? JSON.stringify(backup.records[key]) : undefined;
    const restored = schema.safeParse(backup.records[key]);
    const invalidStoredJson = stored.success || json === TOMBSTONE ? undefined : json;
    const invalidJson = invalidStoredJson ?? (restored.success ? undefined : backupJson);
    const record = restored.data ?? stored.data;
    if (invalidJson !== undefined || record !== undefined) {
      repairs.push({
        key,
        invalidJson,
        restoredJson: record === undefined ? undefined : JSON.stringify(record),
      });
    }
    return record;
  }

  function readCollection<Name extends CollectionName>(
    name: Name,
  ): Map<string, CollectionRecords[Name]> {
    const keyPrefix = createRecordKey(name, '');
    const collection = new Map<string, CollectionRecords[Name]>();
    for (const key of keys.filter((candidate) => candidate.startsWith(keyPrefix))) {
      const record = readRecord<CollectionRecords[Name]>(key, COLLECTION_SCHEMAS[name]);
      if (record !== undefined) collection.set(record.id, record);
    }
    return collection;
  }

  function readSingleton<Name extends SingletonName>(name: Name): Singletons[Name] {
    return readRecord<Singletons[Name]>(name, SINGLETON_SCHEMAS[name]) ?? EMPTY_RECORDS[name];
  }

  const records: Records = {
    tracks: readCollection('tracks'),
    playlists: readCollection('playlists'),
    tags: readCollection('tags'),
    timerPresets: readCollection('timerPresets'),
    settings: readSingleton('settings'),
    entitlementCache: readSingleton('entitlementCache'),
    playbackCheckpoint: readSingleton('playbackCheckpoint'),
  };
  return { records, repairs };
}
