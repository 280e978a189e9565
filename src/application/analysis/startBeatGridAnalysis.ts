import type { AppContext } from '@/application/AppContext';
import { updateRecord } from '@/application/storage/saveRecords';
import type { FittedBeatGrid } from '@/domain/analysis/fitBeatGrid';
import type { Track } from '@/domain/tracks/track';
import { analyzeBeatGrid } from './analyzeBeatGrid';

type Job = { track: Track; abortController: AbortController; ranInBackground: boolean };
type JobOutcome = 'saved' | 'aborted' | 'interrupted' | 'writeFailed';

/** Returns whether an analysis of `track` still applies to its `currentTrack` record. */
function hasSameInput(track: Track, currentTrack: Track | undefined): boolean {
  return (
    currentTrack?.beatGridStatus === 'pending' &&
    currentTrack.fileUri === track.fileUri &&
    currentTrack.originalBpm === track.originalBpm &&
    currentTrack.bpmSource === track.bpmSource
  );
}

/** The user waits for the grid of the track that plays, and of a track that was just tapped. */
function findNextTrack(
  { stores }: AppContext,
  deferredTracks: Map<string, Track>,
): Track | undefined {
  const { unavailableTrackIds } = stores.storageStatus.getState();
  const { queue, queueIndex } = stores.playback.getState();
  const pendingTracks = [...stores.records.getState().tracks.values()].filter(
    (track) =>
      track.beatGridStatus === 'pending' &&
      !unavailableTrackIds.has(track.id) &&
      !hasSameInput(track, deferredTracks.get(track.id)),
  );
  return (
    pendingTracks.find((track) => track.id === queue[queueIndex]?.trackId) ??
    pendingTracks.find((track) => track.bpmSource === 'tapped') ??
    pendingTracks[0]
  );
}

function getTrackChanges(beatGrid: FittedBeatGrid | null): Partial<Track> {
  if (beatGrid === null)
    return { beatGridStatus: 'failed', beatGridOffsetMs: null, blockStartsMs: null };
  const { bpm, beatGridOffsetMs, blockStartsMs } = beatGrid;
  return { beatGridStatus: 'done', originalBpm: bpm, beatGridOffsetMs, blockStartsMs };
}

async function runJob(context: AppContext, job: Job): Promise<JobOutcome> {
  const { audioDecoder, fileStorage } = context.services;
  const { id, fileUri, originalBpm, bpmSource } = job.track;
  const { signal } = job.abortController;

  let beatGrid = null;
  try {
    const tempo = { bpm: originalBpm, bpmSource };
    beatGrid = await analyzeBeatGrid(audioDecoder, fileStorage.resolveUri(fileUri), tempo, signal);
  } catch {
    // The system can take the decoder from a background app, which says nothing about the file.
    if (job.ranInBackground && !signal.aborted) return 'interrupted';
  }
  if (signal.aborted) return 'aborted';
  const result = updateRecord(context, 'tracks', id, () => getTrackChanges(beatGrid));
  return result.ok ? 'saved' : 'writeFailed';
}

/**
 * Analyses, one at a time, each track whose `beatGridStatus` is `'pending'`. That status is the
 * whole queue, so the work resumes after a restart. A track whose result could not be stored is
 * deferred until its BPM or file changes, or the app returns to the foreground.
 */
export function startBeatGridAnalysis(context: AppContext): void {
  const { services, stores } = context;
  const deferredTracks = new Map<string, Track>();
  let activeJob: Job | null = null;
  let isInBackground = false;

  function startNextJob(): void {
    const track = activeJob === null ? findNextTrack(context, deferredTracks) : undefined;
    if (track === undefined) return;

    activeJob = { track, abortController: new AbortController(), ranInBackground: isInBackground };
    void runJob(context, activeJob).then((outcome) => {
      const isDeferred = outcome === 'writeFailed' || (outcome === 'interrupted' && isInBackground);
      if (isDeferred) deferredTracks.set(track.id, track);
      activeJob = null;
      startNextJob();
    });
  }

  stores.records.subscribe(({ tracks }, previousRecords) => {
    if (tracks === previousRecords.tracks) return;
    if (activeJob === null) startNextJob();
    else if (!hasSameInput(activeJob.track, tracks.get(activeJob.track.id)))
      activeJob.abortController.abort();
  });
  stores.storageStatus.subscribe(startNextJob);
  services.appLifecycle.subscribe((event) => {
    isInBackground = event === 'background';
    if (!isInBackground) {
      deferredTracks.clear();
      startNextJob();
    } else if (activeJob !== null) {
      activeJob.ranInBackground = true;
    }
  });
  startNextJob();
}
