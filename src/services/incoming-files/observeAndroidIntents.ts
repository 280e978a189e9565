import { requireContentResolverModule } from '@modules/content-resolver';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import { queryContentSource } from '@/services/file-storage/sourceFiles';

/** Reports the files of the intents received so far, then those of each later intent. */
export async function observeAndroidIntents(onFiles: (files: SourceFile[]) => void): Promise<void> {
  const nativeModule = requireContentResolverModule();

  async function reportQueuedFiles(): Promise<void> {
    const contentUris = nativeModule
      .takeIntents()
      .filter((intent) => !intent.isFromHistory)
      .flatMap((intent) => intent.uris)
      .filter((uri) => uri.startsWith('content://'));
    onFiles(await Promise.all(contentUris.map(queryContentSource)));
  }

  nativeModule.addListener('onIntent', () => void reportQueuedFiles());
  await reportQueuedFiles();
}
