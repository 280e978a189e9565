import type { AppContext } from '@/application/AppContext';
import { isCountdownOwned } from '@/application/countdown/countdownControls';
import { getAdjacentEntry, getCurrentEntry } from '@/application/playback/selectors';
import { getCountdownGrid } from '@/domain/countdown/countdownGrid';
import type { CountdownEntry, CountdownSource } from '@/domain/cues/countdownCues';
import type { PositionSnapshot } from '@/domain/playback/positionSnapshot';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { calculatePlaybackRate } from '@/domain/tempo/tempo';

function createCountdownEntry(
  { entry, track }: ResolvedEntry,
  sequenceNumber: number,
): CountdownEntry {
  return {
    id: `${entry.id}/${sequenceNumber}`,
    grid: getCountdownGrid(track),
    durationMs: track.durationMs,
    playbackRate: calculatePlaybackRate(entry.tempoPercent),
  };
}

/**
 * Returns null unless the countdown is owned and enabled, and a track is loaded. `sequenceNumber`
 * must rise by 1 at each track change and backward seek. Repeated beats then get new cue IDs, and
 * a count across two tracks keeps its IDs.
 */
export function getCountdownSource(
  context: AppContext,
  position: PositionSnapshot,
  sequenceNumber: number,
): CountdownSource | null {
  const { countdownEnabled } = context.stores.records.getState().settings;
  const current = getCurrentEntry(context);
  if (!countdownEnabled || !isCountdownOwned(context) || current === undefined) return null;

  const previous = getAdjacentEntry(context, -1);
  const next = getAdjacentEntry(context, 1);
  return {
    position,
    previous: previous === undefined ? null : createCountdownEntry(previous, sequenceNumber - 1),
    current: createCountdownEntry(current, sequenceNumber),
    next: next === undefined ? null : createCountdownEntry(next, sequenceNumber + 1),
  };
}
