import { extrapolatePositionMs, type PositionSnapshot } from '@/domain/playback/positionSnapshot';

/** Eight reports reduce the jitter to a third, and span too little time for the clocks to drift. */
const MAX_REPORT_COUNT = 8;
/** Two reports with ±15 ms of jitter differ by up to 39 ms of track time at +30%. */
const DISCONTINUITY_THRESHOLD_MS = 50;
/** Exceeds the correction that follows a tempo change which the engine applies late. */
const MIN_BACKWARD_SEEK_MS = 400;

/** The latest reports of uninterrupted playback at one rate, newest first. */
export type PositionHistory = readonly [PositionSnapshot, ...PositionSnapshot[]];

/** Returns the mean of `history`, at the time of its newest report. */
export function estimatePosition(history: PositionHistory): PositionSnapshot {
  const [newestReport] = history;
  const sumMs = history.reduce(
    (sum, report) => sum + extrapolatePositionMs(report, newestReport.timestampMs),
    0,
  );
  return { ...newestReport, positionMs: sumMs / history.length };
}

/**
 * Starts a new history if `report` follows a seek, a pause or a tempo change. Ignores a report
 * that was taken before such a command and delivered after it.
 */
export function addPositionReport(
  history: PositionHistory,
  report: PositionSnapshot,
): PositionHistory {
  const estimate = estimatePosition(history);
  if (report.timestampMs < estimate.timestampMs) return history;

  const errorMs = report.positionMs - extrapolatePositionMs(estimate, report.timestampMs);
  if (Math.abs(errorMs) > DISCONTINUITY_THRESHOLD_MS) return [report];

  // Only jitter can put a report before an earlier position, such as the target of a seek.
  const newestReport = { ...report, positionMs: Math.max(report.positionMs, estimate.positionMs) };
  if (report.playbackRate !== estimate.playbackRate) return [newestReport];
  return [newestReport, ...history.slice(0, MAX_REPORT_COUNT - 1)];
}

/** Returns whether playback repeats audio between `previousHistory` and `history`. */
export function isBackwardSeek(
  previousHistory: PositionHistory,
  history: PositionHistory,
): boolean {
  const { positionMs, timestampMs } = estimatePosition(history);
  const expectedPositionMs = extrapolatePositionMs(estimatePosition(previousHistory), timestampMs);
  return expectedPositionMs - positionMs >= MIN_BACKWARD_SEEK_MS;
}

/** Predicts the effect of a tempo command, because a JS stall can delay the engine's report of it. */
export function applyRateChange(
  history: PositionHistory,
  playbackRate: number,
  timestampMs: number,
): PositionHistory {
  const estimate = estimatePosition(history);
  if (estimate.playbackRate === 0) return history;
  return [{ positionMs: extrapolatePositionMs(estimate, timestampMs), timestampMs, playbackRate }];
}
