import { insertItem } from '@/domain/arrays';
import { calculatePlaybackDurationMs } from '@/domain/tempo/tempo';
import type { Track } from '@/domain/tracks/track';
import type { PlaylistTrack } from './playlist';

export type ResolvedEntry = { entry: PlaylistTrack; track: Track };

/** Pairs each entry with its track. Omits an entry whose track record is deleted or invalid. */
export function resolveEntries(
  entries: readonly PlaylistTrack[],
  tracks: ReadonlyMap<string, Track>,
): ResolvedEntry[] {
  return entries.flatMap((entry) => {
    const track = tracks.get(entry.trackId);
    return track === undefined ? [] : [{ entry, track }];
  });
}

/** Returns the wall-clock duration of `entries` at their tempos. */
export function calculateTotalDurationMs(entries: readonly ResolvedEntry[]): number {
  return entries.reduce(
    (totalMs, { entry, track }) =>
      totalMs + calculatePlaybackDurationMs(track.durationMs, entry.tempoPercent),
    0,
  );
}

/** Moves the entry `entryId` to the index of the entry `targetEntryId`. */
export function moveEntry(
  entries: PlaylistTrack[],
  entryId: string,
  targetEntryId: string,
): PlaylistTrack[] {
  const entry = entries.find(({ id }) => id === entryId);
  const targetIndex = entries.findIndex(({ id }) => id === targetEntryId);
  if (entry === undefined || targetIndex === -1) return entries;

  const otherEntries = entries.filter((other) => other !== entry);
  return insertItem(otherEntries, targetIndex, entry);
}
