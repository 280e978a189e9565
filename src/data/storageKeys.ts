import type { CollectionName } from '@/domain/records';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
export const BACKUP_REVISION_KEY = 'backupRevision';
export const INVALID_RECORD_PREFIX = 'invalidRecord/';
export const JOURNAL_PREFIX = 'fileJournal/';

/** Marks a deleted record until the next backup, so that recovery does not take it for a lost one. */
export const TOMBSTONE = 'null';

/** The key of a singleton is its name. */
export function createRecordKey(collectionName: CollectionName, recordId: string): string {
  return `${collectionName}/${recordId}`;
}
