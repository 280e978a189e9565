/** One text file outside the key-value storage. Synchronous, so that recovery precedes any edit. */
export type BackupFile = {
  /** Returns null if the file does not exist. Throws if it cannot be read. */
  readText: () => string | null;
  /** If this throws or the process is killed, the previous content stays readable. */
  writeText: (text: string) => void;
};
