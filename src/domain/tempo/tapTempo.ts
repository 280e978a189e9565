const MIN_TAP_COUNT = 4;
const MAX_TAP_COUNT = 8;
const MAX_TAP_INTERVAL_MS = 2000;

/** Returns the last 8 tap times. A gap of more than 2 s starts a new sequence. */
export function addTap(tapTimesMs: readonly number[], tapTimeMs: number): number[] {
  const previousTapTimeMs = tapTimesMs.at(-1) ?? -Infinity;
  if (tapTimeMs - previousTapTimeMs > MAX_TAP_INTERVAL_MS) return [tapTimeMs];
  return [...tapTimesMs, tapTimeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the original BPM of a track heard at `playbackRate`, or null before the fourth tap. */
export function calculateTappedBpm(
  tapTimesMs: readonly number[],
  playbackRate: number,
): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) return null;

  const meanIntervalMs = (tapTimesMs.at(-1)! - tapTimesMs[0]!) / (tapTimesMs.length - 1);
  return 60_000 / meanIntervalMs / playbackRate;
}
