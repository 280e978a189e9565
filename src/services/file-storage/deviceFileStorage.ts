import { requireContentResolverModule } from '@modules/content-resolver';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage, RandomAccessReader, SequentialWriter, SourceFile } from './FileStorage';
import { runAsync } from './runAsync';
import { createParentDirectory, deleteIfExists, isTemporaryCopy } from './temporaryCopies';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function transferFile(sourceUri: string, destination: File): Promise<void> {
  if (sourceUri.startsWith('content://')) {
    // File.copy writes zero bytes and resolves when a cloud provider serves the file through a pipe.
    return requireContentResolverModule().copyToFile(sourceUri, destination.uri);
  }
  const source = new File(sourceUri);
  return isTemporaryCopy(sourceUri)
    ? source.move(destination, { overwrite: true })
    : source.copy(destination, { overwrite: true });
}

async function importFile({ uri, sizeBytes }: SourceFile, path: string): Promise<void> {
  const destination = getFile(path);
  createParentDirectory(destination);
  await transferFile(uri, destination);
  // A pipe reports a normal end of file when the provider's download fails.
  if (sizeBytes !== null && destination.size < sizeBytes) {
    throw new Error(`Copied ${destination.size} of ${sizeBytes} bytes from ${uri}`);
  }
}

function releaseSource({ uri }: SourceFile): void {
  if (isTemporaryCopy(uri)) deleteIfExists(new File(uri));
}

function openReader(path: string): RandomAccessReader {
  const file = getFile(path);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    readBytes: (offset, byteCount) =>
      runAsync(() => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    close: () => runAsync(() => handle.close()),
  };
}

function openWriter(path: string): SequentialWriter {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) => runAsync(() => handle.writeBytes(bytes)),
    close: () => runAsync(() => handle.close()),
  };
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  const source = getFile(sourcePath);
  // File.move deletes the destination before it finds that the source is missing.
  if (!source.exists) throw new Error(`File ${sourcePath} does not exist`);
  const destination = getFile(destinationPath);
  createParentDirectory(destination);
  await source.move(destination, { overwrite: true });
}

function listFiles(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => `${directoryPath}/${file.name}`);
}

export function createDeviceFileStorage(): FileStorage {
  return {
    resolveUri: (path) => Paths.join(Paths.document, path),
    importFile,
    releaseSource: (source) => runAsync(() => releaseSource(source)),
    openReader: (path) => runAsync(() => openReader(path)),
    openWriter: (path) => runAsync(() => openWriter(path)),
    moveFile,
    deleteFile: (path) => runAsync(() => deleteIfExists(getFile(path))),
    listFiles: (directory) => runAsync(() => listFiles(directory)),
    getAvailableBytes: () => runAsync(() => Paths.availableDiskSpace),
  };
}
