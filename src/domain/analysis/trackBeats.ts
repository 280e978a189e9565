import { calculateMedian } from '@/domain/statistics';
import { foldOnsets, PHASE_BIN_COUNT } from './foldOnsets';
import type { Onsets } from './pickOnsets';
import type { Task } from './task';
import type { TempoCurve } from './trackTempo';
import { findBestPath, type TransitionModel } from './viterbi';
import { weightRows, type ScoreRow } from './weightRows';

type Segment = ScoreRow & { startFrame: number; period: number };

/** Two bars hold a whole rhythmic pattern. The count is even, so the centre is on a beat. */
const SEGMENT_BEAT_COUNT = 8;
/** Offbeats count almost as much as beats, so a passage that accents them keeps the phase. */
const OFFBEAT_WEIGHT = 0.8;
/** A jump, as at a cut in a mix, needs the full score of four segments. */
const PHASE_TRANSITIONS: TransitionModel = { maxDrift: 3, driftPenalty: 0.2, jumpPenalty: 4 };
/** In a passage without drums, soft attacks peak up to 56 ms after a steady beat. */
const MAX_ATTACK_DELAY_FRAMES = 7;

function* scoreSegments(onsets: Onsets, tempo: TempoCurve, frameCount: number): Task<Segment[]> {
  const segments = [];
  let startFrame = 0;
  while (startFrame < frameCount) {
    const centreFrame = startFrame + (SEGMENT_BEAT_COUNT / 2) * tempo.getLocalPeriod(startFrame);
    const period = tempo.getLocalPeriod(centreFrame);
    const endFrame = startFrame + SEGMENT_BEAT_COUNT * period;
    const bins = yield* foldOnsets(onsets, { startFrame, endFrame }, period);
    const strengths = bins.map(
      (value, bin) => value + OFFBEAT_WEIGHT * bins.at(bin - PHASE_BIN_COUNT / 2)!,
    );
    const onsetStrength = Math.max(...strengths, Number.MIN_VALUE);
    const scores = strengths.map((strength) => strength / onsetStrength);
    segments.push({ startFrame, period, scores, onsetStrength });
    startFrame = endFrame;
  }
  return segments;
}

/** Spaces `beatFrames` by exactly `period`, unless that moves one of them too far. */
function* regularizeBeats(beatFrames: number[], period: number): Task<number[]> {
  const offsets = beatFrames.map((frame, beat) => frame - beat * period);
  const medianOffset = calculateMedian(offsets);
  yield;
  const isSteady = offsets.every(
    (offset) => Math.abs(offset - medianOffset) <= MAX_ATTACK_DELAY_FRAMES,
  );
  return isSteady ? beatFrames.map((_, beat) => medianOffset + beat * period) : beatFrames;
}

/** Returns the fractional frame of each beat, from just before frame 0 to about `frameCount`. */
export function* trackBeats(onsets: Onsets, tempo: TempoCurve, frameCount: number): Task<number[]> {
  const segments = yield* scoreSegments(onsets, tempo, frameCount);
  const { states } = yield* findBestPath(yield* weightRows(segments), PHASE_TRANSITIONS);

  const beatFrames: number[] = [];
  for (const [index, { startFrame, period }] of segments.entries()) {
    // Where the phase wraps around, a segment gains or loses a beat.
    for (let beat = -1; beat < SEGMENT_BEAT_COUNT; beat++) {
      const frame = startFrame + (beat + states[index]! / PHASE_BIN_COUNT) * period;
      if (frame > (beatFrames.at(-1) ?? -Infinity) + period / 2) beatFrames.push(frame);
    }
    yield;
  }
  return yield* regularizeBeats(beatFrames, tempo.period);
}
