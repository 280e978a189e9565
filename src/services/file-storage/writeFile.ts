import type { FileStorage, SequentialWriter } from './FileStorage';

/** Passes a writer of `path` to `write`, and closes it afterwards. */
export async function writeFile(
  fileStorage: FileStorage,
  path: string,
  write: (writer: SequentialWriter) => Promise<void>,
): Promise<void> {
  const writer = await fileStorage.openWriter(path);
  try {
    await write(writer);
  } finally {
    await writer.close();
  }
}
