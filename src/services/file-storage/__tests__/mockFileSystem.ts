import { Directory, File, Paths } from 'expo-file-system';

/** The parent of the document directory in the in-memory mock that expo-file-system provides. */
export const CONTAINER_URI = 'file:///mock/';

export function writeFile(uri: string, content = 'audio'): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

export function readFile(uri: string): string | null {
  const file = new File(uri);
  return file.exists ? file.textSync() : null;
}

export function resetFileSystem(): void {
  for (const directory of [Paths.document, Paths.cache, new Directory(CONTAINER_URI, 'tmp')]) {
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
  }
}
