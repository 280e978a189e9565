export type StorageStatus = {
  /** Tracks whose audio file is missing or failed to play. */
  unavailableTrackIds: ReadonlySet<string>;
};

export const INITIAL_STORAGE_STATUS: StorageStatus = { unavailableTrackIds: new Set() };
