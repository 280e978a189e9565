import type { AppContext } from '@/application/AppContext';
import { attemptWrite } from '@/data/attemptWrite';
import { createRecordKey } from '@/data/storageKeys';
import type {
  CollectionName,
  CollectionRecords,
  Collections,
  SingletonName,
  Singletons,
} from '@/domain/records';
import { createFailure, SUCCESS, type Result } from '@/domain/result';
import type { Settings } from '@/domain/settings/settings';
import { prepareWrite } from './prepareWrite';

export type WriteError = 'writeFailed' | 'recordNotFound';
export type WriteResult = Result<undefined, WriteError>;

/** Writes `value` as JSON. Null is the tombstone of a deleted record. */
export function writeValue(context: AppContext, key: string, value: unknown): WriteResult {
  if (!prepareWrite(context)) return createFailure('writeFailed');
  return attemptWrite(() => context.services.keyValueStorage.setString(key, JSON.stringify(value)));
}

function getCollection<Name extends CollectionName>(
  { stores }: AppContext,
  name: Name,
): Collections[Name] {
  const collections: Collections = stores.records.getState();
  return collections[name];
}

export function saveRecord<Name extends CollectionName>(
  context: AppContext,
  name: Name,
  record: CollectionRecords[Name],
): WriteResult {
  const result = writeValue(context, createRecordKey(name, record.id), record);
  if (!result.ok) return result;

  const collection = new Map(getCollection(context, name)).set(record.id, record);
  context.stores.records.setState({ [name]: collection });
  return SUCCESS;
}

export function updateRecord<Name extends CollectionName>(
  context: AppContext,
  name: Name,
  recordId: string,
  getChanges: (record: CollectionRecords[Name]) => Partial<CollectionRecords[Name]>,
): WriteResult {
  const record = getCollection(context, name).get(recordId);
  if (record === undefined) return createFailure('recordNotFound');
  return saveRecord(context, name, { ...record, ...getChanges(record) });
}

export function deleteRecord<Name extends CollectionName>(
  context: AppContext,
  name: Name,
  recordId: string,
): WriteResult {
  const result = writeValue(context, createRecordKey(name, recordId), null);
  if (!result.ok) return result;

  const collection = new Map(getCollection(context, name));
  collection.delete(recordId);
  context.stores.records.setState({ [name]: collection });
  return SUCCESS;
}

export function saveSingleton<Name extends SingletonName>(
  context: AppContext,
  name: Name,
  value: Singletons[Name],
): WriteResult {
  const result = writeValue(context, name, value);
  if (result.ok) context.stores.records.setState({ [name]: value });
  return result;
}

export function updateSettings(context: AppContext, changes: Partial<Settings>): WriteResult {
  const { settings } = context.stores.records.getState();
  return saveSingleton(context, 'settings', { ...settings, ...changes });
}
