import { insertItem } from '@/domain/arrays';
import { calculateTotalDurationMs, resolveEntries } from '@/domain/playlists/entries';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import type { Track } from '@/domain/tracks/track';
import type { PlaybackSession } from './playbackSession';

type QueueCursor = Pick<PlaybackSession, 'queue' | 'queueIndex'>;

/**
 * Returns the queue for the edited `entries`, with the same entry current. If the edit removed the
 * current entry, it stays in the queue after as many entries as remain of its predecessors.
 */
export function reconcileQueue(
  { queue, queueIndex }: QueueCursor,
  entries: readonly PlaylistTrack[],
): QueueCursor {
  const currentEntry = queue[queueIndex];
  if (currentEntry === undefined) {
    throw new RangeError(
      `queueIndex ${queueIndex} is out of range for queue length ${queue.length}`,
    );
  }

  const currentIndex = entries.findIndex(({ id }) => id === currentEntry.id);
  if (currentIndex !== -1) return { queue: entries, queueIndex: currentIndex };

  const entryIds = new Set(entries.map(({ id }) => id));
  const insertionIndex = queue.slice(0, queueIndex).filter(({ id }) => entryIds.has(id)).length;
  return { queue: insertItem(entries, insertionIndex, currentEntry), queueIndex: insertionIndex };
}

/** Returns the wall-clock duration of the playable entries after the current one. */
export function calculateUpcomingDurationMs(
  { queue, queueIndex }: QueueCursor,
  tracks: ReadonlyMap<string, Track>,
  unavailableTrackIds: ReadonlySet<string>,
): number {
  const entries = queue
    .slice(queueIndex + 1)
    .filter(({ trackId }) => !unavailableTrackIds.has(trackId));
  return calculateTotalDurationMs(resolveEntries(entries, tracks));
}

/** Returns the nearest playable entry after (`step` 1) or before (`step` -1) the current one. */
export function findAdjacentEntry(
  { queue, queueIndex }: QueueCursor,
  step: 1 | -1,
  unavailableTrackIds: ReadonlySet<string>,
): PlaylistTrack | undefined {
  for (let index = queueIndex + step; index >= 0 && index < queue.length; index += step) {
    const entry = queue[index]!;
    if (!unavailableTrackIds.has(entry.trackId)) return entry;
  }
  return undefined;
}
