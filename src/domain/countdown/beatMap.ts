import { calculateMedian } from '@/domain/statistics';

export const BEATS_PER_BLOCK = 32;
/** The median of five intervals follows a tempo change and ignores two irregular intervals. */
const MEDIAN_RADIUS = 2;

/** Beat numbers count from 0 at the first detected block start. */
type BeatSegment = {
  startMs: number;
  startBeat: number;
  /** The duration of a beat at `startMs`. */
  beatMs: number;
  /** The change of that duration from one beat to the next. */
  beatSlopeMs: number;
};

/** The interval between two detected block starts. */
type Block = { startMs: number; startBeat: number; beatCount: number; meanBeatMs: number };

/** Maps track time to beat numbers. The first and the last segment extend without limit. */
export type BeatMap = readonly [BeatSegment, ...BeatSegment[]];

/**
 * Returns the duration of 32 beats around `intervalsMs[index]`. The window narrows towards both
 * ends, where analysis always produces a 32-beat interval.
 */
function estimateLocalBlockMs(intervalsMs: number[], index: number): number {
  const radius = Math.min(MEDIAN_RADIUS, index, intervalsMs.length - 1 - index);
  const windowMs = intervalsMs.slice(index - radius, index + radius + 1);
  if (radius < 0) {
    throw new RangeError(`index ${index} is out of range for ${intervalsMs.length} intervals`);
  }
  return calculateMedian(windowMs);
}

/**
 * The neighbours of a block give its beat count, because `originalBpm` can be a tapped value that
 * is a few percent off, and the tempo of a mix can rise.
 */
function createBlocks(blockStartsMs: number[]): Block[] {
  const intervalsMs = blockStartsMs.slice(1).map((endMs, index) => endMs - blockStartsMs[index]!);
  const blocks: Block[] = [];
  let startBeat = 0;
  for (const [index, intervalMs] of intervalsMs.entries()) {
    const blockCount = intervalMs / estimateLocalBlockMs(intervalsMs, index);
    const beatCount = Math.round(blockCount * BEATS_PER_BLOCK);
    const startMs = blockStartsMs[index]!;
    blocks.push({ startMs, startBeat, beatCount, meanBeatMs: intervalMs / beatCount });
    startBeat += beatCount;
  }
  return blocks;
}

/**
 * Returns the median of the five slopes between the blocks nearest to `blocks[index]`, with 0 for
 * any that a short track lacks. A steady ramp survives it. A tempo step or a misplaced start does not.
 */
function estimateBeatSlopeMs(blocks: Block[], index: number): number {
  const slopeCount = 2 * MEDIAN_RADIUS + 1;
  const firstIndex = Math.max(0, Math.min(index - MEDIAN_RADIUS, blocks.length - 1 - slopeCount));
  const slopesMs = Array.from({ length: slopeCount }, (_, offset) => {
    const block = blocks[firstIndex + offset];
    const nextBlock = blocks[firstIndex + offset + 1];
    if (block === undefined || nextBlock === undefined) return 0;
    const distanceBeats = (block.beatCount + nextBlock.beatCount) / 2;
    return (nextBlock.meanBeatMs - block.meanBeatMs) / distanceBeats;
  });
  return calculateMedian(slopesMs);
}

/**
 * Divides each interval between two block starts into beats that follow the tempo ramp of the
 * blocks around it. Returns null if `blockStartsMs` is empty.
 */
export function createBeatMap(blockStartsMs: number[], originalBpm: number): BeatMap | null {
  const [firstStartMs] = blockStartsMs;
  if (firstStartMs === undefined) return null;

  const blocks = createBlocks(blockStartsMs);
  const [firstSegment, ...laterSegments] = blocks.map((block, index) => {
    const beatSlopeMs = estimateBeatSlopeMs(blocks, index);
    const beatMs = block.meanBeatMs - (beatSlopeMs * block.beatCount) / 2;
    return { startMs: block.startMs, startBeat: block.startBeat, beatMs, beatSlopeMs };
  });
  if (firstSegment !== undefined) return [firstSegment, ...laterSegments];
  return [{ startMs: firstStartMs, startBeat: 0, beatMs: 60_000 / originalBpm, beatSlopeMs: 0 }];
}

function findLastSegment(
  beatMap: BeatMap,
  hasStarted: (segment: BeatSegment) => boolean,
): BeatSegment {
  return beatMap.reduce((lastMatch, segment) => (hasStarted(segment) ? segment : lastMatch));
}

/** Returns the fractional beat number at `positionMs`. */
export function convertPositionToBeat(beatMap: BeatMap, positionMs: number): number {
  const segment = findLastSegment(beatMap, ({ startMs }) => startMs <= positionMs);
  const { startBeat, beatMs, beatSlopeMs } = segment;
  const offsetMs = positionMs - segment.startMs;
  // The duration of a beat at positionMs. A ramp takes it to 0 only far outside the track.
  const endBeatMs = Math.sqrt(Math.max(0, beatMs ** 2 + 2 * beatSlopeMs * offsetMs));
  return startBeat + offsetMs / ((beatMs + endBeatMs) / 2);
}

export function convertBeatToPositionMs(beatMap: BeatMap, beat: number): number {
  const segment = findLastSegment(beatMap, ({ startBeat }) => startBeat <= beat);
  const { startMs, beatMs, beatSlopeMs } = segment;
  const offsetBeats = beat - segment.startBeat;
  return startMs + offsetBeats * (beatMs + (beatSlopeMs * offsetBeats) / 2);
}

export function findNearestBeat(beatMap: BeatMap, positionMs: number): number {
  return Math.round(convertPositionToBeat(beatMap, positionMs));
}

export function snapToBeatMs(beatMap: BeatMap, positionMs: number): number {
  return convertBeatToPositionMs(beatMap, findNearestBeat(beatMap, positionMs));
}
