import { FRAME_RATE } from './frames';

export type Fold = { bpm: number; phaseMs: number; contrast: number };

function foldEnvelope(envelope: number[], bpm: number): Fold {
  const period = (60 * FRAME_RATE) / bpm;
  const bins = new Float64Array(Math.ceil(period));
  envelope.forEach((value, index) => (bins[(index % period) | 0]! += value));
  const peak = Math.max(...bins);
  const mean = bins.reduce((sum, value) => sum + value, 0) / period;
  return { bpm, phaseMs: (bins.indexOf(peak) * 1000) / FRAME_RATE, contrast: peak / mean };
}

/** Returns the tempo within `radius` of `centreBpm` whose folded envelope has the highest peak. */
export function searchFolds(envelope: number[], centreBpm: number, radius: number): Fold | null {
  let best: Fold | null = null;
  for (let step = -400; step <= 400; step++) {
    const fold = foldEnvelope(envelope, centreBpm + (radius * step) / 400);
    if (fold.contrast > (best?.contrast ?? 4)) best = fold;
  }
  return best;
}
