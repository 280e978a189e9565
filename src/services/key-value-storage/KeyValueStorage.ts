/** Synchronous string storage. Each write is atomic. */
export type KeyValueStorage = {
  getAllKeys: () => string[];
  getString: (key: string) => string | undefined;
  /** Throws when the write fails, for example on a full disk. */
  setString: (key: string, value: string) => void;
  /** Throws when the write fails. */
  removeKey: (key: string) => void;
};
