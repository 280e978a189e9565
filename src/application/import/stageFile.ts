import { ANALYSIS_SAMPLE_RATE } from '@/domain/analysis/detectBpm';
import type { ImportFailureReason } from '@/domain/import/importFailure';
import type { OrderKey } from '@/domain/import/playlistOrder';
import { splitFileName, validateSourceFile } from '@/domain/import/sourceFile';
import { normalizeTagText } from '@/domain/import/tagText';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { RandomAccessReader, SourceFile } from '@/services/file-storage/FileStorage';
import { writeFile } from '@/services/file-storage/writeFile';
import type { Services } from '@/services/Services';
import { hasSpaceFor } from './diskSpace';
import { executeRewrite } from './executeRewrite';
import { readFile } from './fileAccess';
import { inspectContainer } from './inspectContainer';
import { planRewrite } from './planRewrite';
import { readTags, type FileTags } from './readTags';
import type { StagingArea } from './stagingArea';

export type StagingServices = Pick<Services, 'audioDecoder' | 'clock' | 'fileStorage'>;

export type StagingRequest = {
  file: SourceFile;
  stagingArea: StagingArea;
  signal: AbortSignal;
  /** Replace the tags in `file`. */
  tagOverrides?: Partial<FileTags>;
};

/** A playable file and its cover in the temporary directory. */
export type StagedTrack = {
  audioPath: string;
  artworkPath: string | null;
  title: string;
  artist: string | null;
  durationMs: number;
  orderKey: OrderKey;
};

type PreparedAudio = { audioPath: string; isRewritten: boolean; tags: FileTags };

/** Validates the app's copy of `file` and reads its tags. Writes `audioPath` if `isRewritten`. */
async function prepareAudio(
  { fileStorage }: StagingServices,
  { file, stagingArea }: StagingRequest,
  reader: RandomAccessReader,
): Promise<Result<PreparedAudio, ImportFailureReason>> {
  const validation = validateSourceFile(file.name, reader.sizeBytes);
  if (!validation.ok) return validation;
  const containerInfo = await inspectContainer(reader);
  if (!containerInfo.ok) return containerInfo;
  const tags = await readTags(reader, containerInfo.value);
  if (tags.isEncrypted) return createFailure('protectedTrack');

  const plan = await planRewrite(reader, containerInfo.value);
  // iOS selects its parser by the extension, so the extension must name the real container.
  const audioPath = stagingArea.createPath((plan ?? containerInfo.value).container);
  if (plan !== null) {
    if (!(await hasSpaceFor(fileStorage, reader.sizeBytes))) return createFailure('storageFull');
    await writeFile(fileStorage, audioPath, (writer) => executeRewrite(plan, reader, writer));
  }
  return createSuccess({ audioPath, isRewritten: plan !== null, tags });
}

/** Rejects if this device cannot decode the file. */
async function measureDurationMs(
  { audioDecoder, fileStorage }: StagingServices,
  path: string,
): Promise<number> {
  const options = { sampleRate: ANALYSIS_SAMPLE_RATE, startMs: 0 };
  const decoder = await audioDecoder.openDecoder(fileStorage.resolveUri(path), options);
  await audioDecoder.closeDecoder(decoder.decoderId);
  return Math.round(decoder.durationMs);
}

async function stageArtwork(
  { fileStorage }: StagingServices,
  stagingArea: StagingArea,
  { artwork }: FileTags,
): Promise<string | null> {
  if (artwork === null) return null;
  const path = stagingArea.createPath(artwork.extension);
  await writeFile(fileStorage, path, (writer) => writer.writeBytes(artwork.bytes));
  return path;
}

/** Writes only to `stagingArea`. Rejects if a file operation or the decoder fails, or on abort. */
export async function stageFile(
  services: StagingServices,
  request: StagingRequest,
): Promise<Result<StagedTrack, ImportFailureReason>> {
  const { fileStorage } = services;
  const { file, stagingArea, signal, tagOverrides } = request;
  const validation = validateSourceFile(file.name, file.sizeBytes);
  if (!validation.ok) return validation;
  if (!(await hasSpaceFor(fileStorage, file.sizeBytes ?? 0))) return createFailure('storageFull');

  const copyPath = stagingArea.createPath('copy');
  await fileStorage.importFile(file, copyPath);
  const prepared = await readFile(services, copyPath, signal, (reader) =>
    prepareAudio(services, request, reader),
  );
  if (!prepared.ok) return prepared;
  const { audioPath, isRewritten } = prepared.value;
  if (isRewritten) await fileStorage.deleteFile(copyPath);
  else await fileStorage.moveFile(copyPath, audioPath);

  const durationMs = await measureDurationMs(services, audioPath);
  if (durationMs === 0) return createFailure('unreadableFile');

  const tags = { ...prepared.value.tags, ...tagOverrides };
  const { album, discNumber, trackNumber } = tags;
  const baseName = normalizeTagText(splitFileName(file.name).baseName) ?? file.name;
  return createSuccess({
    audioPath,
    artworkPath: await stageArtwork(services, stagingArea, tags),
    title: tags.title ?? baseName,
    artist: tags.artist,
    durationMs,
    orderKey: { fileName: tagOverrides?.title ?? baseName, album, discNumber, trackNumber },
  });
}
