export type StorageStatus = {
  /** A newer release wrote the stored data, so this one neither reads nor writes it. */
  hasNewerFormat: boolean;
  hasPendingRepairs: boolean;
  canReplaceBackup: boolean;
  /** Counted at start, and reset when the user dismisses the report. */
  restoredRecordCount: number;
  invalidRecordCount: number;
  /** Tracks whose audio file is missing or failed to play. */
  unavailableTrackIds: ReadonlySet<string>;
};

export const INITIAL_STORAGE_STATUS: StorageStatus = {
  hasNewerFormat: false,
  hasPendingRepairs: false,
  canReplaceBackup: false,
  restoredRecordCount: 0,
  invalidRecordCount: 0,
  unavailableTrackIds: new Set(),
};
