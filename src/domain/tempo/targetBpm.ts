import { clamp } from '@/domain/clamp';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { calculateMedian } from '@/domain/statistics';
import type { Track } from '@/domain/tracks/track';
import { clampTempoPercent, FALLBACK_BPM, type BpmRange } from './tempo';

export const TARGET_BPM_RANGE: BpmRange = { minimumBpm: 60, maximumBpm: 200 };

/** The track's actual BPM as a multiple of the target. Their ±30% ranges do not overlap. */
const BPM_RATIOS = [
  { meter: 'normal', ratio: 1 },
  { meter: 'halfTime', ratio: 0.5 },
  { meter: 'doubleTime', ratio: 2 },
] as const;

type TrackTempo = Pick<Track, 'originalBpm' | 'bpmSource'>;

export type TargetBpmMatch = Result<
  { tempoPercent: number; meter: (typeof BPM_RATIOS)[number]['meter'] },
  'outOfRange' | 'unknownBpm'
>;

/** Returns the 1% step at which `track` is nearest to `targetBpm`, or to half or double of it. */
export function matchTargetBpm(track: TrackTempo, targetBpm: number): TargetBpmMatch {
  if (track.bpmSource === 'fallback') return createFailure('unknownBpm');

  for (const { meter, ratio } of BPM_RATIOS) {
    const requiredPercent = Math.round(((targetBpm * ratio) / track.originalBpm - 1) * 100);
    const tempoPercent = clampTempoPercent(requiredPercent);
    if (tempoPercent === requiredPercent) return createSuccess({ tempoPercent, meter });
  }
  return createFailure('outOfRange');
}

/** Returns the median of `actualBpms` as an integer, clamped to `usualRange` if there is one. */
export function suggestTargetBpm(actualBpms: number[], usualRange: BpmRange | undefined): number {
  const medianBpm =
    actualBpms.length === 0 ? FALLBACK_BPM : Math.round(calculateMedian(actualBpms));
  const { minimumBpm, maximumBpm } = usualRange ?? TARGET_BPM_RANGE;
  return clamp(medianBpm, minimumBpm, maximumBpm);
}
