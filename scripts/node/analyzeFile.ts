import { randomUUID } from 'node:crypto';
import { analyzeBeatGrid } from '@/application/analysis/analyzeBeatGrid';
import { detectTrackBpm } from '@/application/analysis/detectTrackBpm';
import { classifyRejection } from '@/application/import/diskSpace';
import { stageFile, type StagedTrack, type StagingServices } from '@/application/import/stageFile';
import { createStagingArea } from '@/application/import/stagingArea';
import type { ImportFailureReason } from '@/domain/import/importFailure';
import type { Track } from '@/domain/tracks/track';
import { createNodeSource } from './nodeFileStorage';

type TrackReport = Pick<
  Track,
  'title' | 'artist' | 'durationMs' | 'beatGridOffsetMs' | 'blockStartsMs'
> & { hasArtwork: boolean; bpm: number | null };

export type FileReport = TrackReport | { failureReason: ImportFailureReason };

async function analyzeStagedTrack(
  { audioDecoder, fileStorage }: StagingServices,
  { audioPath, artworkPath, title, artist, durationMs }: StagedTrack,
): Promise<TrackReport> {
  const fileUri = fileStorage.resolveUri(audioPath);
  const bpm = await detectTrackBpm(audioDecoder, fileUri, durationMs);
  const beatGrid =
    bpm === null
      ? null
      : await analyzeBeatGrid(audioDecoder, fileUri, { bpm, bpmSource: 'detected' });
  return {
    title,
    artist,
    hasArtwork: artworkPath !== null,
    durationMs,
    bpm: beatGrid?.bpm ?? bpm,
    beatGridOffsetMs: beatGrid?.beatGridOffsetMs ?? null,
    blockStartsMs: beatGrid?.blockStartsMs ?? null,
  };
}

/** Resolves to what the app would store for the file at `filePath`, or to why it would refuse it. */
export async function analyzeFile(
  services: StagingServices,
  filePath: string,
): Promise<FileReport> {
  const file = await createNodeSource(filePath);
  if (file.sizeBytes === null) return { failureReason: 'unreadableFile' };

  const stagingArea = createStagingArea(services.fileStorage, randomUUID());
  try {
    const { signal } = new AbortController();
    const staged = await stageFile(services, { file, stagingArea, signal });
    if (!staged.ok) return { failureReason: staged.error };
    return await analyzeStagedTrack(services, staged.value);
  } catch {
    return { failureReason: await classifyRejection(services.fileStorage) };
  } finally {
    await stagingArea.deleteFiles();
  }
}
