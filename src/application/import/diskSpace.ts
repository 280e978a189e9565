import type { FileStorage } from '@/services/file-storage/FileStorage';

/** An import leaves this much free, so that playlists and markers can still be saved. */
const RESERVED_BYTES = 16 * 1024 * 1024;

export async function hasSpaceFor(fileStorage: FileStorage, sizeBytes: number): Promise<boolean> {
  return (await fileStorage.getAvailableBytes()) >= sizeBytes + RESERVED_BYTES;
}

/**
 * Returns the reason to report for a rejected file or decoder operation. The platforms have no
 * error code for a full disk, so call this before the partial files are deleted.
 */
export async function classifyRejection(
  fileStorage: FileStorage,
): Promise<'unreadableFile' | 'storageFull'> {
  const hasSpace = await hasSpaceFor(fileStorage, 0).catch(() => true);
  return hasSpace ? 'unreadableFile' : 'storageFull';
}
