import type { AppContext } from '@/application/AppContext';
import { updateRecord, type WriteError } from '@/application/storage/saveRecords';
import { resolveEntries } from '@/domain/playlists/entries';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { matchTargetBpm } from '@/domain/tempo/targetBpm';
import { clampTempoPercent, isValidOriginalBpm } from '@/domain/tempo/tempo';
import { updateEntries } from './playlistEntries';

type TempoError = 'tempoLocked' | WriteError;
export type TempoResult = Result<undefined, TempoError>;

export type TargetBpmResult = Result<
  { matchedCount: number; skippedCount: number; undo: () => TempoResult },
  TempoError
>;

/** Every change of a tempo or a BPM passes through here, so the lock holds from every screen. */
function runUnlessTempoLocked(context: AppContext, change: () => TempoResult): TempoResult {
  const { tempoLocked } = context.stores.records.getState().settings;
  return tempoLocked ? createFailure('tempoLocked') : change();
}

export function setTrackTempo(
  context: AppContext,
  trackId: string,
  tempoPercent: number,
): TempoResult {
  return runUnlessTempoLocked(context, () =>
    updateRecord(context, 'tracks', trackId, () => ({
      tempoPercent: clampTempoPercent(tempoPercent),
    })),
  );
}

export function setEntryTempos(
  context: AppContext,
  playlistId: string,
  changes: readonly Pick<PlaylistTrack, 'id' | 'tempoPercent'>[],
): TempoResult {
  const tempoByEntryId = new Map(changes.map(({ id, tempoPercent }) => [id, tempoPercent]));

  function applyChange(entry: PlaylistTrack): PlaylistTrack {
    const tempoPercent = clampTempoPercent(tempoByEntryId.get(entry.id) ?? entry.tempoPercent);
    return tempoPercent === entry.tempoPercent ? entry : { ...entry, tempoPercent };
  }

  return runUnlessTempoLocked(context, () =>
    updateEntries(context, playlistId, (entries) => entries.map(applyChange)),
  );
}

/** Sets each of the entries `entryIds` that can reach `targetBpm`, and leaves the others alone. */
export function applyTargetBpm(
  context: AppContext,
  playlistId: string,
  entryIds: readonly string[],
  targetBpm: number,
): TargetBpmResult {
  const { playlists, tracks } = context.stores.records.getState();
  const selectedIds = new Set(entryIds);
  const entries = (playlists.get(playlistId)?.entries ?? []).filter(({ id }) =>
    selectedIds.has(id),
  );
  const changes = resolveEntries(entries, tracks).flatMap(({ entry, track }) => {
    const match = matchTargetBpm(track, targetBpm);
    return match.ok ? [{ entry, id: entry.id, tempoPercent: match.value.tempoPercent }] : [];
  });

  const result = setEntryTempos(context, playlistId, changes);
  if (!result.ok) return result;
  return createSuccess({
    matchedCount: changes.length,
    skippedCount: entries.length - changes.length,
    undo: () =>
      setEntryTempos(
        context,
        playlistId,
        changes.map(({ entry }) => entry),
      ),
  });
}

/** Stores the user's BPM and discards the beat grid, which analysis then fits near that BPM. */
export function setTappedBpm(context: AppContext, trackId: string, bpm: number): TempoResult {
  if (!isValidOriginalBpm(bpm)) throw new RangeError(`bpm ${bpm} is not a valid originalBpm`);

  return runUnlessTempoLocked(context, () =>
    updateRecord(context, 'tracks', trackId, () => ({
      originalBpm: bpm,
      bpmSource: 'tapped' as const,
      beatGridStatus: 'pending' as const,
      beatGridOffsetMs: null,
      blockStartsMs: null,
    })),
  );
}
