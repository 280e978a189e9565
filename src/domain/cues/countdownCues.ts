import { convertBeatToPositionMs, findNearestBeat, snapToBeatMs } from '@/domain/countdown/beatMap';
import type { CountdownGrid } from '@/domain/countdown/countdownGrid';
import type { PositionSnapshot } from '@/domain/playback/positionSnapshot';
import { NUMBER_PHRASES, type Cue } from './cue';
import { selectSpeechVariant } from './cueVariants';

/** Counts are scheduled this far beyond the last position report, so they outlast a JS stall. */
const SCHEDULE_HORIZON_MS = 60_000;
/** Covers the MP3 encoder delay of about 25 ms, and a grid that is extrapolated for one block. */
const BEAT_CONTINUITY_TOLERANCE_MS = 80;

export type CountdownEntry = {
  /** Differs each time that playback passes through the track, because a cue ID plays only once. */
  id: string;
  grid: CountdownGrid | null;
  durationMs: number;
  playbackRate: number;
};

export type CountdownSource = {
  /** Position in `current`. Its rate takes precedence over that of the entry. */
  position: PositionSnapshot;
  previous: CountdownEntry | null;
  current: CountdownEntry;
  next: CountdownEntry | null;
};

/** One "4, 3, 2, 1". */
export type Count = { id: string; cues: Cue[] };

/** A negative `positionMs` is in `previous`, where it is a beat only in a continuous mix. */
function isAudibleBeat(positionMs: number, previous: CountdownEntry | null): boolean {
  if (positionMs >= 0) return true;
  if (!previous?.grid) return false;
  const previousPositionMs = previous.durationMs + positionMs;
  const errorMs = snapToBeatMs(previous.grid.beatMap, previousPositionMs) - previousPositionMs;
  return Math.abs(errorMs) <= BEAT_CONTINUITY_TOLERANCE_MS;
}

/**
 * Returns the counts into the blocks of `entry` that start within the horizon of `fromTimeMs`.
 * `startTimeMs` is the monotonic time of its position 0.
 */
function createEntryCounts(
  entry: CountdownEntry,
  previous: CountdownEntry | null,
  startTimeMs: number,
  fromTimeMs: number,
): Count[] {
  const { grid } = entry;
  if (grid === null) return [];

  const findBeatAt = (timeMs: number): number =>
    findNearestBeat(grid.beatMap, (timeMs - startTimeMs) * entry.playbackRate);
  const getBeatTimeMs = (beat: number): number => {
    const positionMs = convertBeatToPositionMs(grid.beatMap, beat);
    const { playbackRate } = positionMs < 0 && previous !== null ? previous : entry;
    return startTimeMs + positionMs / playbackRate;
  };
  const hasAudibleBeats = (firstBeat: number): boolean =>
    NUMBER_PHRASES.every((_, index) =>
      isAudibleBeat(convertBeatToPositionMs(grid.beatMap, firstBeat + index), previous),
    );
  const createCount = (firstBeat: number): Count => {
    const id = `countdown/${entry.id}/${firstBeat}`;
    const cues = NUMBER_PHRASES.map((phrase, index) => {
      const timeMs = getBeatTimeMs(firstBeat + index);
      const variant = selectSpeechVariant(phrase, getBeatTimeMs(firstBeat + index + 1) - timeMs);
      return { id: `${id}/${phrase}`, phrase, variant, startTimeMs: timeMs };
    });
    return { id, cues };
  };

  // With a positive cue offset, the end of a count is still due after its block has started.
  const minimumBeat = findBeatAt(fromTimeMs) - NUMBER_PHRASES.length;
  const maximumBeat = findBeatAt(fromTimeMs + SCHEDULE_HORIZON_MS);
  return grid.blockStartBeats
    .filter((blockStartBeat) => blockStartBeat >= minimumBeat && blockStartBeat <= maximumBeat)
    .map((blockStartBeat) => blockStartBeat - NUMBER_PHRASES.length)
    .filter(hasAudibleBeats)
    .map(createCount);
}

/** Returns the counts of the current track, then those of the next, which follows without a gap. */
export function createCounts({ position, previous, current, next }: CountdownSource): Count[] {
  const { positionMs, timestampMs, playbackRate } = position;
  if (playbackRate === 0) return [];

  const playingEntry = { ...current, playbackRate };
  const startTimeMs = timestampMs - positionMs / playbackRate;
  const endTimeMs = startTimeMs + current.durationMs / playbackRate;
  return [
    ...createEntryCounts(playingEntry, previous, startTimeMs, timestampMs),
    ...(next === null ? [] : createEntryCounts(next, playingEntry, endTimeMs, timestampMs)),
  ];
}
