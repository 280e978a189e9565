import {
  resetBlockStarts,
  setBlockStart,
  setCountdownEnabled,
} from '@/application/countdown/countdownControls';
import { createCueContext, formatPlayedCues } from '@/application/cues/__tests__/createCueContext';
import { loadRecords } from '@/application/storage/loadRecords';
import { createGridTrack } from '@/domain/countdown/__tests__/createGridTrack';

/** Plays a track for 10.1 s, which is 100 ms after a beat. */
function createPlayingContext({ track = {}, ...options } = {}) {
  const context = createCueContext({
    tracks: [createGridTrack({ id: 'track', ...track })],
    ...options,
  });
  context.startMusic();
  jest.advanceTimersByTime(10_100);
  return context;
}

describe('setCountdownEnabled', () => {
  it('starts the count at the next block', () => {
    const context = createPlayingContext();

    setCountdownEnabled(context, true);
    jest.advanceTimersByTime(8000);

    expect(formatPlayedCues(context)).toBe('four@18');
  });

  it('fails when the countdown is not owned', () => {
    const context = createCueContext({ productIds: ['timer'] });

    expect(setCountdownEnabled(context, true)).toEqual({ ok: false, error: 'notOwned' });
  });
});

describe('setBlockStart', () => {
  it('stores the nearest beat', () => {
    const context = createPlayingContext();

    setBlockStart(context);

    loadRecords(context);
    expect(context.stores.records.getState().tracks.get('track').blockAnchorsMs).toEqual([10_000]);
  });

  it('moves the next count to beats 29 to 32 after the tap', () => {
    const context = createPlayingContext();
    setCountdownEnabled(context, true);

    setBlockStart(context);
    jest.advanceTimersByTime(17_000);

    expect(formatPlayedCues(context)).toBe('four@24 three@24.5 two@25 one@25.5');
  });

  it.each([
    ['noBeatGrid', { track: { bpmSource: 'fallback' } }],
    ['notOwned', { productIds: [] }],
  ])('fails with %s', (error, options) => {
    expect(setBlockStart(createPlayingContext(options))).toEqual({ ok: false, error });
  });
});

describe('resetBlockStarts', () => {
  it('restores the detected blocks', () => {
    const context = createPlayingContext({ track: { blockAnchorsMs: [10_000] } });
    setCountdownEnabled(context, true);

    resetBlockStarts(context, 'track');
    jest.advanceTimersByTime(17_000);

    expect(formatPlayedCues(context)).toBe('four@18 three@18.5 two@19 one@19.5');
  });
});
