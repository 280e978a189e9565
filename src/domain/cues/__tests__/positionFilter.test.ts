import {
  addPositionReport,
  applyRateChange,
  estimatePosition,
  isBackwardSeek,
} from '@/domain/cues/positionFilter';

const FIRST_REPORT = { positionMs: 15, timestampMs: 0, playbackRate: 1 };

describe('addPositionReport', () => {
  it('averages the jitter of consecutive reports', () => {
    const report = { positionMs: 985, timestampMs: 1000, playbackRate: 1 };

    const history = addPositionReport([FIRST_REPORT], report);

    expect(estimatePosition(history)).toEqual({ ...report, positionMs: 1000 });
  });

  it.each([
    ['seek', { positionMs: 1100, timestampMs: 1000, playbackRate: 1 }],
    ['tempo step', { positionMs: 1000, timestampMs: 1000, playbackRate: 1.01 }],
    ['pause', { positionMs: 1000, timestampMs: 1000, playbackRate: 0 }],
  ])('discards the history after a %s', (_description, report) => {
    expect(estimatePosition(addPositionReport([FIRST_REPORT], report))).toEqual(report);
  });

  it('ignores a report that is older than the newest one', () => {
    const seekTarget = { positionMs: 60_000, timestampMs: 200, playbackRate: 0 };

    expect(addPositionReport([seekTarget], FIRST_REPORT)).toEqual([seekTarget]);
  });

  it('does not move before the position from which playback started', () => {
    const seekTarget = { positionMs: 60_000, timestampMs: 0, playbackRate: 0 };
    const report = { positionMs: 59_990, timestampMs: 40, playbackRate: 1 };

    expect(estimatePosition(addPositionReport([seekTarget], report)).positionMs).toBe(60_000);
  });

  it('follows an audio clock that is 100 ppm fast to within 1 ms', () => {
    let history = [FIRST_REPORT];

    for (let timestampMs = 1000; timestampMs <= 600_000; timestampMs += 1000) {
      history = addPositionReport(history, {
        positionMs: timestampMs * 1.0001,
        timestampMs,
        playbackRate: 1,
      });
    }

    expect(estimatePosition(history).positionMs).toBeCloseTo(600_060, 0);
  });
});

describe('isBackwardSeek', () => {
  it.each([
    ['a correction of 300 ms', 715, false],
    ['a seek to a position after the last report', 100, true],
    ['a forward seek', 30_000, false],
  ])('classifies %s', (_description, positionMs, expected) => {
    const report = { positionMs, timestampMs: 1000, playbackRate: 1 };

    expect(isBackwardSeek([FIRST_REPORT], [report])).toBe(expected);
  });
});

describe('applyRateChange', () => {
  it('continues from the estimated position at the new rate', () => {
    const history = applyRateChange([FIRST_REPORT], 1.1, 400);

    expect(estimatePosition(history)).toEqual({
      positionMs: 415,
      timestampMs: 400,
      playbackRate: 1.1,
    });
  });

  it('keeps a paused position stationary', () => {
    const history = applyRateChange([{ ...FIRST_REPORT, playbackRate: 0 }], 1.1, 400);

    expect(estimatePosition(history).playbackRate).toBe(0);
  });
});
