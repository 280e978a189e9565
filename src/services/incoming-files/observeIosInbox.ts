import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import {
  deleteIfExists,
  getInboxDirectory,
  getStagingDirectory,
  isTemporaryCopy,
  stageTemporaryCopy,
} from '@/services/file-storage/temporaryCopies';

/**
 * Moves the file at `url` to the staging directory, so that a second report of the same URL finds
 * no file. Returns no files for any other URL.
 */
function stageFile(url: string): SourceFile[] {
  if (!isTemporaryCopy(url)) return [];
  const file = new File(url);
  if (!file.exists) return [];

  const { name, size } = file;
  return [{ uri: stageTemporaryCopy(url), name, sizeBytes: size }];
}

/** Reports the files that launched the app, then each file that is opened in it. */
export async function observeIosInbox(onFiles: (files: SourceFile[]) => void): Promise<void> {
  // Staged files belong to an import that ended with the previous process.
  deleteIfExists(getStagingDirectory());
  Linking.addEventListener('url', ({ url }) => onFiles(stageFile(url)));

  // When several files launch the app, only the first has an initial URL.
  const initialUrl = await Linking.getInitialURL();
  const inbox = getInboxDirectory();
  const urls = inbox.exists ? inbox.list().map((entry) => entry.uri) : [];
  if (initialUrl !== null) urls.push(initialUrl);
  onFiles(urls.flatMap(stageFile));
}
