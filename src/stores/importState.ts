import type { ImportFailureReason } from '@/domain/import/importFailure';

export type ImportProgress =
  | { status: 'queued' | 'analysing' | 'skipped' | 'cancelled' }
  /** Waits for the user to select "Skip" or "Keep both". */
  | { status: 'duplicate' }
  /** `isRelinked`: the file replaced the missing file of the existing track `trackId`. */
  | { status: 'done'; trackId: string; isRelinked: boolean }
  /** `isCloudOnly` is true only with the reason `'protectedTrack'`. */
  | { status: 'failed'; reason: ImportFailureReason; isCloudOnly: boolean };

export type ImportItem = ImportProgress & {
  id: string;
  /** The file name, and then the title once it is known. */
  name: string;
};

/** `items` is in queue order. An item keeps its object identity until it changes. */
export type ImportState = { items: readonly ImportItem[] };

export const INITIAL_IMPORT_STATE: ImportState = { items: [] };

export function isImportFinished({ status }: ImportProgress): boolean {
  return status !== 'queued' && status !== 'analysing' && status !== 'duplicate';
}
