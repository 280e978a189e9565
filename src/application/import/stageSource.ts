import { selectArtwork } from '@/domain/import/artwork';
import type { ImportFailureReason } from '@/domain/import/importFailure';
import { normalizeTagText } from '@/domain/import/tagText';
import { createFailure, type Result } from '@/domain/result';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import type { MusicLibraryItem, MusicLibraryTags } from '@/services/music-library/MusicLibrary';
import type { Services } from '@/services/Services';
import type { FileTags } from './readTags';
import { stageFile, type StagedTrack } from './stageFile';
import type { StagingArea } from './stagingArea';

export type ImportSource =
  { type: 'files'; file: SourceFile } | { type: 'musicLibrary'; item: MusicLibraryItem };

function convertLibraryTags(tags: MusicLibraryTags | null): Partial<FileTags> {
  if (tags === null) return {};
  return {
    ...tags,
    title: normalizeTagText(tags.title),
    artist: normalizeTagText(tags.artist),
    artwork: tags.artwork && selectArtwork([{ data: tags.artwork }]),
  };
}

/** Never rejects: a source that cannot be deleted is in a cache that the system empties. */
export async function releaseFile({ fileStorage }: Services, file: SourceFile): Promise<void> {
  await Promise.allSettled([fileStorage.releaseSource(file)]);
}

/** Stages the file of `source` and then releases it. Rejects like `stageFile`. */
export async function stageSource(
  services: Services,
  source: ImportSource,
  stagingArea: StagingArea,
  signal: AbortSignal,
): Promise<Result<StagedTrack, ImportFailureReason>> {
  if (source.type === 'musicLibrary' && source.item.availability !== 'available') {
    return createFailure('protectedTrack');
  }
  const { file, tags } =
    source.type === 'files'
      ? { file: source.file, tags: null }
      : await services.musicLibrary.exportItem(source.item);
  try {
    const tagOverrides = convertLibraryTags(tags);
    return await stageFile(services, { file, stagingArea, signal, tagOverrides });
  } finally {
    await releaseFile(services, file);
  }
}
