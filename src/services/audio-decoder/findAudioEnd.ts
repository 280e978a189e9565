/** A complete file has audio this long before its estimated end. */
const ESTIMATE_TOLERANCE_MS = 1000;

/** Exceeds the tolerance plus Android's longest packet, which is 2048 ms of 8 kHz mono WAV. */
export const PROBE_DURATION_MS = 5000;

/**
 * Resolves to the track time at which the decodable audio ends. `probeAudio` resolves to the
 * milliseconds of audio after `startMs`, up to `PROBE_DURATION_MS`.
 */
export async function findAudioEndMs(
  estimateMs: number,
  probeAudio: (startMs: number) => Promise<number>,
): Promise<number> {
  const tailStartMs = Math.max(0, estimateMs - ESTIMATE_TOLERANCE_MS);
  const tailDurationMs = await probeAudio(tailStartMs);
  if (tailDurationMs > 0) return tailStartMs + tailDurationMs;

  // The file is truncated, so a binary search finds its last second.
  let lowerBoundMs = 0;
  let upperBoundMs = tailStartMs;
  while (upperBoundMs - lowerBoundMs > ESTIMATE_TOLERANCE_MS) {
    const startMs = (lowerBoundMs + upperBoundMs) / 2;
    if ((await probeAudio(startMs)) > 0) lowerBoundMs = startMs;
    else upperBoundMs = startMs;
  }
  return lowerBoundMs + (await probeAudio(lowerBoundMs));
}
