import type { CollectionName } from '@/domain/records';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** The key of a singleton is its name. */
export function createRecordKey(collectionName: CollectionName, recordId: string): string {
  return `${collectionName}/${recordId}`;
}
