import type { Track } from '@/domain/tracks/track';
import {
  BEATS_PER_BLOCK,
  createBeatMap,
  findNearestBeat,
  snapToBeatMs,
  type BeatMap,
} from './beatMap';

/** Of two block starts that are closer than one 8-count, only one can be right. */
const MIN_BLOCK_BEAT_COUNT = 8;

export type CountdownGrid = {
  beatMap: BeatMap;
  /** The beat number of each block start in ascending order, with the user's anchors applied. */
  blockStartBeats: number[];
};

/** Keeps the detected starts before the first anchor, and starts a block every 32 beats after each. */
function calculateBlockStartBeats(track: Track, beatMap: BeatMap): number[] {
  const findBeat = (positionMs: number): number => findNearestBeat(beatMap, positionMs);
  const endBeat = findBeat(track.durationMs);
  const anchorBeats = track.blockAnchorsMs.map(findBeat);
  const detectedBeats = (track.blockStartsMs ?? []).map(findBeat);
  // A mix can be cut just after a block start, which analysis then finds in neither track.
  if (findBeat(0) === -BEATS_PER_BLOCK) detectedBeats.unshift(-BEATS_PER_BLOCK);

  const startBeats = detectedBeats.filter((beat) => beat < (anchorBeats[0] ?? Infinity));
  anchorBeats.forEach((anchorBeat, index) => {
    const limitBeat = anchorBeats[index + 1] ?? endBeat;
    for (let beat = anchorBeat; beat < limitBeat; beat += BEATS_PER_BLOCK) startBeats.push(beat);
  });
  return startBeats.filter(
    (beat, index) => (startBeats[index + 1] ?? Infinity) - beat >= MIN_BLOCK_BEAT_COUNT,
  );
}

function createCountdownGrid(track: Track): CountdownGrid | null {
  if (track.bpmSource === 'fallback') return null;
  const beatMap = createBeatMap(track.blockStartsMs ?? [], track.originalBpm);
  if (beatMap === null) return null;
  return { beatMap, blockStartBeats: calculateBlockStartBeats(track, beatMap) };
}

/** Records are immutable, so an edited track is a new key. */
const gridCache = new WeakMap<Track, CountdownGrid | null>();

/** Returns null if `track` has no countdown: its BPM is unknown or it has no detected blocks. */
export function getCountdownGrid(track: Track): CountdownGrid | null {
  const grid = gridCache.get(track) ?? createCountdownGrid(track);
  gridCache.set(track, grid);
  return grid;
}

/** Adds the beat nearest to `positionMs` to `anchorsMs`, in place of any anchor within 7 beats. */
export function addBlockAnchor(
  { beatMap }: CountdownGrid,
  anchorsMs: number[],
  positionMs: number,
): number[] {
  const newBeat = findNearestBeat(beatMap, positionMs);
  const keptAnchorsMs = anchorsMs.filter(
    (anchorMs) => Math.abs(findNearestBeat(beatMap, anchorMs) - newBeat) >= MIN_BLOCK_BEAT_COUNT,
  );
  return [...keptAnchorsMs, Math.round(snapToBeatMs(beatMap, positionMs))].sort((a, b) => a - b);
}
