import { detectTrackBpm } from '@/application/analysis/detectTrackBpm';
import type { AppContext } from '@/application/AppContext';
import type { ImportFailureReason } from '@/domain/import/importFailure';
import type { ImportProgress } from '@/stores/importState';
import { classifyRejection } from './diskSpace';
import { findDuplicate } from './findDuplicate';
import { setItemName } from './importItems';
import type { PlaylistTarget } from './playlistTarget';
import { relinkTrack, saveNewTrack } from './saveStagedTrack';
import type { StagedTrack } from './stageFile';
import { stageSource, type ImportSource } from './stageSource';
import type { StagingArea } from './stagingArea';

export type DuplicateAnswer = 'skip' | 'keepBoth';

export type ImportJob = {
  /** Also the ID of the job's item, and of the track that it creates. */
  readonly id: string;
  readonly source: ImportSource;
  readonly playlistTarget: PlaylistTarget | null;
  readonly stagingArea: StagingArea;
  readonly signal: AbortSignal;
  /** Kept while the job waits for `duplicateAnswer`, so that its second run copies nothing. */
  staged: StagedTrack | null;
  duplicateAnswer: DuplicateAnswer | null;
};

function createFailedProgress({ source }: ImportJob, reason: ImportFailureReason): ImportProgress {
  const isCloudOnly = source.type === 'musicLibrary' && source.item.availability === 'cloudOnly';
  return { status: 'failed', reason, isCloudOnly };
}

async function importStagedTrack(
  context: AppContext,
  job: ImportJob,
  staged: StagedTrack,
): Promise<ImportProgress> {
  const { id, signal, source, playlistTarget } = job;
  const request = { importId: id, staged, signal };
  const duplicate = await findDuplicate(context, staged);
  if (signal.aborted) return { status: 'cancelled' };

  if (duplicate && !duplicate.isAvailable) {
    const result = await relinkTrack(context, request, duplicate.track);
    if (!result.ok) return createFailedProgress(job, 'storageFull');
    playlistTarget?.addTrack(duplicate.track.id, staged.orderKey);
    return { status: 'done', trackId: duplicate.track.id, isRelinked: true };
  }
  if (duplicate && job.duplicateAnswer === null) return { status: 'duplicate' };
  if (duplicate && job.duplicateAnswer === 'skip') {
    playlistTarget?.addTrack(duplicate.track.id, staged.orderKey);
    return { status: 'skipped' };
  }

  const { audioDecoder, fileStorage } = context.services;
  const fileUri = fileStorage.resolveUri(staged.audioPath);
  const detectedBpm = await detectTrackBpm(audioDecoder, fileUri, staged.durationMs, signal);
  const result = await saveNewTrack(context, request, source.type, detectedBpm);
  if (!result.ok) return createFailedProgress(job, 'storageFull');
  playlistTarget?.addTrack(id, staged.orderKey);
  return { status: 'done', trackId: id, isRelinked: false };
}

/** Runs `job` until it finishes or needs a `duplicateAnswer`. Never rejects. */
export async function runImportJob(context: AppContext, job: ImportJob): Promise<ImportProgress> {
  try {
    if (job.staged === null) {
      const result = await stageSource(context.services, job.source, job.stagingArea, job.signal);
      if (job.signal.aborted) return { status: 'cancelled' };
      if (!result.ok) return createFailedProgress(job, result.error);
      job.staged = result.value;
      setItemName(context, job.id, job.staged.title);
    }
    return await importStagedTrack(context, job, job.staged);
  } catch {
    if (job.signal.aborted) return { status: 'cancelled' };
    return createFailedProgress(job, await classifyRejection(context.services.fileStorage));
  }
}
