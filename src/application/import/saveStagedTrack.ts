import type { AppContext } from '@/application/AppContext';
import { addJournalEntry, settleJournalEntry } from '@/application/storage/fileJournal';
import { saveRecord, updateRecord, type WriteResult } from '@/application/storage/saveRecords';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import { ARTWORK_DIRECTORY, AUDIO_DIRECTORY, TEMPORARY_DIRECTORY } from '@/data/filePaths';
import { FALLBACK_BPM } from '@/domain/tempo/tempo';
import { INITIAL_TRACK_FIELDS, type Track } from '@/domain/tracks/track';
import type { StagedTrack } from './stageFile';

type TrackFiles = Pick<Track, 'fileUri' | 'artworkUri'>;

type SaveRequest = { importId: string; staged: StagedTrack; signal: AbortSignal };

/**
 * Moves the staged files into place and calls `writeRecord`, which is the commit point. After a
 * failure or a kill, the journal entry deletes the new files. After the commit it deletes those of
 * `replacedFiles` that are no longer used.
 */
async function commitFiles(
  context: AppContext,
  { importId, staged: { audioPath, artworkPath }, signal }: SaveRequest,
  replacedFiles: TrackFiles[],
  writeRecord: (files: TrackFiles) => WriteResult,
): Promise<WriteResult> {
  const { fileStorage } = context.services;
  const fileUri = audioPath.replace(TEMPORARY_DIRECTORY, AUDIO_DIRECTORY);
  const artworkUri = artworkPath?.replace(TEMPORARY_DIRECTORY, ARTWORK_DIRECTORY) ?? null;
  const journalPaths = [{ fileUri, artworkUri }, ...replacedFiles]
    .flatMap((files) => [files.fileUri, files.artworkUri])
    .filter((path) => path !== null);

  const journalResult = addJournalEntry(context, importId, journalPaths);
  if (!journalResult.ok) return journalResult;
  try {
    await fileStorage.moveFile(audioPath, fileUri);
    if (artworkPath && artworkUri) await fileStorage.moveFile(artworkPath, artworkUri);
    if (signal.aborted) throw new Error(`Import ${importId} was aborted`);
    return writeRecord({ fileUri, artworkUri });
  } finally {
    await settleJournalEntry(context, importId);
  }
}

/** The new track's ID is `request.importId`. Rejects if a file cannot be moved, or on abort. */
export function saveNewTrack(
  context: AppContext,
  request: SaveRequest,
  source: Track['source'],
  detectedBpm: number | null,
): Promise<WriteResult> {
  const { title, artist, durationMs } = request.staged;
  return commitFiles(context, request, [], (files) =>
    saveRecord(context, 'tracks', {
      ...INITIAL_TRACK_FIELDS,
      ...files,
      id: request.importId,
      source,
      title,
      artist,
      durationMs,
      originalBpm: detectedBpm ?? FALLBACK_BPM,
      bpmSource: detectedBpm === null ? 'fallback' : 'detected',
      addedAt: context.services.clock.getEpochMs(),
    }),
  );
}

/** Gives `track` the staged files and keeps the user's edits. Rejects like `saveNewTrack`. */
export async function relinkTrack(
  context: AppContext,
  request: SaveRequest,
  track: Track,
): Promise<WriteResult> {
  const result = await commitFiles(context, request, [track], ({ fileUri, artworkUri }) =>
    updateRecord(context, 'tracks', track.id, () => ({
      fileUri,
      artworkUri: artworkUri ?? track.artworkUri,
      durationMs: request.staged.durationMs,
      // Another encoding of the same recording can start at another offset.
      beatGridStatus: 'pending' as const,
    })),
  );
  if (result.ok) setTrackAvailability(context, track.id, true);
  return result;
}
