import type { FileStorage, SourceFile } from '@/services/file-storage/FileStorage';
import { runAsync } from '@/services/file-storage/runAsync';

export type FakeFileStorage = FileStorage & {
  /** The content of each file in the document directory, by relative path. */
  files: Map<string, Uint8Array>;
  /** The content of each source that is not yet released, by URI. */
  sources: Map<string, Uint8Array>;
  addSource: (name: string, bytes: Uint8Array) => SourceFile;
  setCapacityBytes: (capacityBytes: number) => void;
  setDocumentUri: (documentUri: string) => void;
};

function getBytes(contents: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = contents.get(key);
  if (bytes === undefined) throw new Error(`File ${key} does not exist`);
  return bytes;
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>();
  const sources = new Map<string, Uint8Array>();
  const disk = { capacityBytes: 64e9, documentUri: 'file:///documents/' };
  let sourceCount = 0;

  function getAvailableBytes(): number {
    const usedBytes = [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return Math.max(0, disk.capacityBytes - usedBytes);
  }

  /** Keeps the bytes that fit before it throws, as a full disk does. */
  function appendBytes(path: string, bytes: Uint8Array): void {
    const existingBytes = getBytes(files, path);
    const writtenBytes = bytes.subarray(0, getAvailableBytes());
    const content = new Uint8Array(existingBytes.length + writtenBytes.length);
    content.set(existingBytes);
    content.set(writtenBytes, existingBytes.length);
    files.set(path, content);
    if (writtenBytes.length < bytes.length) throw new Error(`No space left to write ${path}`);
  }

  return {
    files,
    sources,
    addSource: (name, bytes) => {
      const uri = `file:///sources/${++sourceCount}`;
      sources.set(uri, bytes);
      return { uri, name, sizeBytes: bytes.length };
    },
    setCapacityBytes: (capacityBytes) => void Object.assign(disk, { capacityBytes }),
    setDocumentUri: (documentUri) => void Object.assign(disk, { documentUri }),
    resolveUri: (path) => disk.documentUri + path,
    importFile: (source, path) =>
      runAsync(() => {
        files.set(path, new Uint8Array());
        appendBytes(path, getBytes(sources, source.uri));
      }),
    releaseSource: (source) => runAsync(() => void sources.delete(source.uri)),
    openReader: (path) =>
      runAsync(() => {
        const bytes = getBytes(files, path);
        return {
          sizeBytes: bytes.length,
          readBytes: (offset, byteCount) => runAsync(() => bytes.slice(offset, offset + byteCount)),
          close: () => Promise.resolve(),
        };
      }),
    openWriter: (path) =>
      runAsync(() => {
        files.set(path, new Uint8Array());
        return {
          writeBytes: (bytes) => runAsync(() => appendBytes(path, bytes)),
          close: () => Promise.resolve(),
        };
      }),
    moveFile: (sourcePath, destinationPath) =>
      runAsync(() => {
        files.set(destinationPath, getBytes(files, sourcePath));
        files.delete(sourcePath);
      }),
    deleteFile: (path) => runAsync(() => void files.delete(path)),
    listFiles: (directory) =>
      runAsync(() => [...files.keys()].filter((path) => path.startsWith(`${directory}/`))),
    getAvailableBytes: () => runAsync(getAvailableBytes),
  };
}
