export type PositionSnapshot = {
  /** Track time at `timestampMs`. */
  positionMs: number;
  /** On the time base of `Clock.getMonotonicMs`. */
  timestampMs: number;
  /** Track milliseconds per wall-clock millisecond: 0 while the audio does not advance. */
  playbackRate: number;
};

export function extrapolatePositionMs(snapshot: PositionSnapshot, monotonicMs: number): number {
  return snapshot.positionMs + (monotonicMs - snapshot.timestampMs) * snapshot.playbackRate;
}
