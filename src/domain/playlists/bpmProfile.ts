import {
  calculateActualBpm,
  calculatePlaybackDurationMs,
  type BpmRange,
} from '@/domain/tempo/tempo';
import type { ResolvedEntry } from './entries';

/** The axis starts this far below the slowest entry, so that a 1 BPM difference stays small. */
const AXIS_MARGIN_BPM = 12;

type BpmProfile = BpmRange & {
  /** `heightFraction` is 1 for the fastest entry. */
  bars: { durationMs: number; heightFraction: number }[];
};

/** `entries` must not be empty. */
export function createBpmProfile(entries: readonly ResolvedEntry[]): BpmProfile {
  const actualBpms = entries.map(({ entry, track }) =>
    calculateActualBpm(track.originalBpm, entry.tempoPercent),
  );
  const minimumBpm = Math.min(...actualBpms);
  const maximumBpm = Math.max(...actualBpms);
  const axisStartBpm = minimumBpm - AXIS_MARGIN_BPM;

  const bars = entries.map(({ entry, track }, index) => ({
    durationMs: calculatePlaybackDurationMs(track.durationMs, entry.tempoPercent),
    heightFraction: (actualBpms[index]! - axisStartBpm) / (maximumBpm - axisStartBpm),
  }));
  return { minimumBpm, maximumBpm, bars };
}
