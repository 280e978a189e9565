import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStorage, SourceFile } from '@/services/file-storage/FileStorage';

type StoredFile = { blob: Blob; objectUrl: string };

/** Browsers detect every image format from its content except SVG, which the demo covers use. */
function getMediaType(path: string): string {
  return path.endsWith('.svg') ? 'image/svg+xml' : '';
}

/** An empty resource, which fails to load as audio and as an image. */
const MISSING_FILE_URI = 'data:,';

/** `FileStorage.releaseSource` revokes the object URL of the result. */
export function createBrowserSource(file: File): SourceFile {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

/** Keeps files in IndexedDB, and an object URL for each so that `resolveUri` is synchronous. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const database = createStore('fourcount', 'files');
  const files = new Map<string, StoredFile>();

  function unregisterFile(path: string): void {
    const file = files.get(path);
    if (file !== undefined) URL.revokeObjectURL(file.objectUrl);
    files.delete(path);
  }

  function registerFile(path: string, blob: Blob): void {
    unregisterFile(path);
    files.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  function readFile(path: string): Promise<Blob> {
    const file = files.get(path);
    if (file === undefined) return Promise.reject(new Error(`File ${path} does not exist`));
    return Promise.resolve(file.blob);
  }

  async function writeFile(path: string, content: BlobPart[]): Promise<void> {
    const blob = new Blob(content, { type: getMediaType(path) });
    await set(path, blob, database);
    registerFile(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    await del(path, database);
    unregisterFile(path);
  }

  for (const [path, blob] of await entries<string, Blob>(database)) registerFile(path, blob);

  return {
    resolveUri: (path) => files.get(path)?.objectUrl ?? MISSING_FILE_URI,
    importFile: async (source, path) => {
      const response = await fetch(source.uri);
      // response.blob() would refer to the user's file, and fail once that file changes.
      await writeFile(path, [await response.arrayBuffer()]);
    },
    releaseSource: (source) => Promise.resolve(URL.revokeObjectURL(source.uri)),
    openReader: async (path) => {
      const blob = await readFile(path);
      return {
        sizeBytes: blob.size,
        readBytes: async (offset, byteCount) =>
          new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
        close: () => Promise.resolve(),
      };
    },
    openWriter: async (path) => {
      const chunks: BlobPart[] = [];
      await writeFile(path, chunks);
      return {
        writeBytes: (bytes) => Promise.resolve(void chunks.push(new Uint8Array(bytes))),
        close: () => writeFile(path, chunks),
      };
    },
    moveFile: async (sourcePath, destinationPath) => {
      await writeFile(destinationPath, [await readFile(sourcePath)]);
      await deleteFile(sourcePath);
    },
    deleteFile,
    listFiles: (directory) =>
      Promise.resolve([...files.keys()].filter((path) => path.startsWith(`${directory}/`))),
    getAvailableBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
