import { createNameKey } from '@/domain/text/normalizeText';
import type { Track } from '@/domain/tracks/track';

type TrackIdentity = Pick<Track, 'title' | 'durationMs'>;

const MAX_DURATION_DIFFERENCE_MS = 1000;

export function isDuplicateTrack(first: TrackIdentity, second: TrackIdentity): boolean {
  return (
    Math.abs(first.durationMs - second.durationMs) <= MAX_DURATION_DIFFERENCE_MS &&
    createNameKey(first.title) === createNameKey(second.title)
  );
}
