import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** iOS copies the files that other apps open in this one here. */
export function getInboxDirectory(): Directory {
  return new Directory(Paths.document, 'Inbox/');
}

/** Holds the app's own copies of sources until their import. */
export function getStagingDirectory(): Directory {
  return new Directory(Paths.cache, 'staging');
}

/** Returns a unique file that does not exist yet, in a directory that does. */
export function allocateStagingFile(extension = ''): File {
  const file = new File(getStagingDirectory(), randomUUID() + extension);
  createParentDirectory(file);
  return file;
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** On iOS, /var links to /private/var, and the system returns URIs of both forms. */
function getCanonicalUri(entry: File | Directory): string {
  return entry.uri.replace(/^file:\/\/\/private\//, 'file:///');
}

export function isTemporaryCopy(uri: string): boolean {
  if (!uri.startsWith('file://')) return false;
  const fileUri = getCanonicalUri(new File(uri));
  const iosPickerDirectory = new Directory(Paths.document.parentDirectory, 'tmp/');
  return [Paths.cache, getInboxDirectory(), iosPickerDirectory].some((directory) =>
    fileUri.startsWith(getCanonicalUri(directory)),
  );
}

/**
 * Moves the app's own copy at `uri` to the staging directory and returns its new URI. Returns any
 * other URI unchanged.
 */
export function stageTemporaryCopy(uri: string): string {
  if (!isTemporaryCopy(uri)) return uri;
  try {
    const stagingFile = allocateStagingFile();
    new File(uri).moveSync(stagingFile);
    return stagingFile.uri;
  } catch {
    // The disk is full or the file is missing. The import of `uri` reports that to the user.
    return uri;
  }
}
