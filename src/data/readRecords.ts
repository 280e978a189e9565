import {
  EMPTY_RECORDS,
  type CollectionName,
  type CollectionRecords,
  type Records,
  type SingletonName,
  type Singletons,
} from '@/domain/records';
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';
import { COLLECTION_SCHEMAS, SINGLETON_SCHEMAS } from './schemas';
import { createRecordKey } from './storageKeys';

export function readRecords(storage: KeyValueStorage): Records {
  const keys = storage.getAllKeys();

  function readCollection<Name extends CollectionName>(
    name: Name,
  ): Map<string, CollectionRecords[Name]> {
    const records = keys
      .filter((key) => key.startsWith(createRecordKey(name, '')))
      .map((key) => COLLECTION_SCHEMAS[name].parse(JSON.parse(storage.getString(key) ?? '')));
    return new Map(records.map((record) => [record.id, record]));
  }

  function readSingleton<Name extends SingletonName>(name: Name): Singletons[Name] {
    const json = storage.getString(name);
    return json === undefined
      ? EMPTY_RECORDS[name]
      : SINGLETON_SCHEMAS[name].parse(JSON.parse(json));
  }

  return {
    tracks: readCollection('tracks'),
    playlists: readCollection('playlists'),
    tags: readCollection('tags'),
    timerPresets: readCollection('timerPresets'),
    settings: readSingleton('settings'),
    entitlementCache: readSingleton('entitlementCache'),
    playbackCheckpoint: readSingleton('playbackCheckpoint'),
  };
}
