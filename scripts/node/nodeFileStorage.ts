import { readSync, writeFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStorage, SourceFile } from '@/services/file-storage/FileStorage';

/** `sizeBytes` is null if `filePath` is not a regular file. */
export async function createNodeSource(filePath: string): Promise<SourceFile> {
  const stats = await fs.stat(filePath).catch(() => null);
  return {
    uri: pathToFileURL(filePath).href,
    name: nodePath.basename(filePath),
    sizeBytes: stats?.isFile() ? stats.size : null,
  };
}

/** Stores files under `documentDirectory`. Readers and writers block, as they do on a phone. */
export function createNodeFileStorage(documentDirectory: string): FileStorage {
  const resolvePath = (path: string): string => nodePath.join(documentDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    resolveUri: (path) => pathToFileURL(resolvePath(path)).href,
    importFile: async (source, path) =>
      fs.copyFile(fileURLToPath(source.uri), await prepareDestination(path)),
    releaseSource: () => Promise.resolve(),
    openReader: async (path) => {
      const handle = await fs.open(resolvePath(path));
      return {
        sizeBytes: (await handle.stat()).size,
        readBytes: (offset, byteCount) => {
          const bytes = new Uint8Array(byteCount);
          const readCount = readSync(handle.fd, bytes, 0, byteCount, offset);
          return Promise.resolve(bytes.subarray(0, readCount));
        },
        close: () => handle.close(),
      };
    },
    openWriter: async (path) => {
      const handle = await fs.open(await prepareDestination(path), 'w');
      return {
        writeBytes: (bytes) => Promise.resolve(writeFileSync(handle.fd, bytes)),
        close: () => handle.close(),
      };
    },
    moveFile: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    deleteFile: (path) => fs.rm(resolvePath(path), { force: true }),
    listFiles: async (directory) => {
      await fs.mkdir(resolvePath(directory), { recursive: true });
      const names = await fs.readdir(resolvePath(directory));
      return names.map((name) => `${directory}/${name}`);
    },
    getAvailableBytes: async () => {
      const { bavail, bsize } = await fs.statfs(documentDirectory);
      return bavail * bsize;
    },
  };
}
