export const BEATS_PER_BLOCK = 32;
/** The median of five intervals follows a tempo change and ignores two irregular intervals. */
const MEDIAN_RADIUS = 2;

/** A range of constant tempo. Beat numbers count from 0 at the first detected block start. */
type BeatSegment = { startMs: number; startBeat: number; beatMs: number };

/** Maps track time to beat numbers. The first and the last segment extend without limit. */
export type BeatMap = readonly [BeatSegment, ...BeatSegment[]];

/**
 * Returns the duration of 32 beats around `intervalsMs[index]`. The window narrows towards both
 * ends, where analysis always produces a 32-beat interval.
 */
function estimateLocalBlockMs(intervalsMs: number[], index: number): number {
  const radius = Math.min(MEDIAN_RADIUS, index, intervalsMs.length - 1 - index);
  const windowMs = intervalsMs.slice(index - radius, index + radius + 1).sort((a, b) => a - b);
  const medianMs = windowMs[radius];
  if (medianMs === undefined) {
    throw new RangeError(`index ${index} is out of range for ${intervalsMs.length} intervals`);
  }
  return medianMs;
}

/**
 * Divides each interval between two block starts into equal beats. Its neighbours give the beat
 * count, because `originalBpm` can be a tapped value that is a few percent off, and the tempo of a
 * mix can rise. Returns null if `blockStartsMs` is empty.
 */
export function createBeatMap(blockStartsMs: number[], originalBpm: number): BeatMap | null {
  const [firstStartMs, ...laterStartsMs] = blockStartsMs;
  if (firstStartMs === undefined) return null;

  const intervalsMs = laterStartsMs.map((endMs, index) => endMs - (blockStartsMs[index] ?? 0));
  const segments: BeatSegment[] = [];
  let startMs = firstStartMs;
  let startBeat = 0;
  for (const [index, intervalMs] of intervalsMs.entries()) {
    const blockCount = intervalMs / estimateLocalBlockMs(intervalsMs, index);
    const beatCount = Math.round(blockCount * BEATS_PER_BLOCK);
    segments.push({ startMs, startBeat, beatMs: intervalMs / beatCount });
    startMs += intervalMs;
    startBeat += beatCount;
  }

  const nominalSegment = { startMs: firstStartMs, startBeat: 0, beatMs: 60_000 / originalBpm };
  return [segments[0] ?? nominalSegment, ...segments.slice(1)];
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
  return segment.startBeat + (positionMs - segment.startMs) / segment.beatMs;
}

export function convertBeatToPositionMs(beatMap: BeatMap, beat: number): number {
  const segment = findLastSegment(beatMap, ({ startBeat }) => startBeat <= beat);
  return segment.startMs + (beat - segment.startBeat) * segment.beatMs;
}

export function findNearestBeat(beatMap: BeatMap, positionMs: number): number {
  return Math.round(convertPositionToBeat(beatMap, positionMs));
}

export function snapToBeatMs(beatMap: BeatMap, positionMs: number): number {
  return convertBeatToPositionMs(beatMap, findNearestBeat(beatMap, positionMs));
}
