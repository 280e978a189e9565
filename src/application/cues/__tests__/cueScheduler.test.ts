import fc from 'fast-check';
import { updateSettings } from '@/application/storage/saveRecords';
import { createGridTrack } from '@/domain/countdown/__tests__/createGridTrack';
import { createCueContext, formatPlayedCues } from './createCueContext';

function startCountdown(options = {}) {
  const context = createCueContext({ settings: { countdownEnabled: true }, ...options });
  context.startMusic();
  jest.advanceTimersByTime(1);
  return context;
}

describe('startCueScheduler', () => {
  it('plays each cue of a count once', () => {
    const context = startCountdown();

    jest.advanceTimersByTime(21_000);

    expect(formatPlayedCues(context)).toBe(
      'four@2 three@2.5 two@3 one@3.5 four@18 three@18.5 two@19 one@19.5',
    );
  });

  it.each([
    ['disabled', { settings: { countdownEnabled: false } }],
    ['not owned', { productIds: ['timer'] }],
  ])('plays no count while the countdown is %s', (_description, options) => {
    const context = startCountdown(options);

    jest.advanceTimersByTime(21_000);

    expect(formatPlayedCues(context)).toBe('');
  });

  it('applies a tempo change although JS stalls before the engine reports it', () => {
    const context = startCountdown();

    context.playback.setTempoPercent(25);
    context.services.clock.advanceMonotonic(3000);

    expect(formatPlayedCues(context)).toBe('four@1.6 three@2 two@2.4 one@2.8');
  });

  it('keeps a tempo change when a report with the previous rate follows it', () => {
    const context = startCountdown();
    context.playback.setTempoPercent(25);

    context.stores.playback.setState({
      position: { positionMs: 1, timestampMs: 1, playbackRate: 1 },
    });
    context.services.clock.advanceMonotonic(1800);

    expect(formatPlayedCues(context)).toBe('four@1.6');
  });

  it('cancels the count at a seek although JS stalls before the engine reports it', () => {
    const context = startCountdown();

    context.playback.seekTo(10_000);
    context.services.clock.advanceMonotonic(4000);

    expect(formatPlayedCues(context)).toBe('');
  });

  it('repeats a count after a backward seek', () => {
    const context = startCountdown();
    jest.advanceTimersByTime(5000);

    context.playback.seekTo(2700);
    jest.advanceTimersByTime(2000);

    expect(formatPlayedCues(context)).toBe('four@2 three@2.5 two@3 one@3.5 two@5.3 one@5.8');
  });

  it('continues a count after a pause', () => {
    const context = startCountdown();
    jest.advanceTimersByTime(2700);

    context.playback.pause();
    jest.advanceTimersByTime(10_000);
    context.playback.play();
    jest.advanceTimersByTime(2000);

    expect(formatPlayedCues(context)).toBe('four@2 three@2.5 two@13 one@13.5');
  });

  it('does not repeat a number that was committed when the music paused', () => {
    const context = startCountdown();
    jest.advanceTimersByTime(2980);

    context.playback.pause();
    jest.advanceTimersByTime(10_000);
    context.playback.play();
    jest.advanceTimersByTime(2000);

    expect(formatPlayedCues(context)).toBe('four@2 three@2.5 two@3 one@13.5');
  });

  it('repeats a count when playback returns to a track', () => {
    const context = startCountdown({ tracks: [createGridTrack(), createGridTrack()] });
    jest.advanceTimersByTime(2199);
    context.playback.skipToNext();
    jest.advanceTimersByTime(800);

    context.playback.skipToPrevious();
    jest.advanceTimersByTime(2200);

    expect(formatPlayedCues(context)).toBe('four@2 four@5');
  });

  it('counts across a gapless track change', () => {
    const tracks = [createGridTrack(), createGridTrack({ blockStartsMs: [1000, 17_000] })];
    const context = startCountdown({ tracks });

    context.playback.seekTo(70_000);
    jest.advanceTimersByTime(12_000);

    expect(formatPlayedCues(context)).toBe('four@9 three@9.5 two@10 one@10.5');
  });

  it('applies a new volume and offset to the cues that are already scheduled', () => {
    const context = startCountdown();

    updateSettings(context, { cueVolume: 0.4, cueOffsetMs: -150 });
    context.services.clock.advanceMonotonic(2000);

    expect(context.services.cuePlayer.getPlayedCues()).toMatchObject([
      { startTimeMs: 1850, volume: 0.4 },
    ]);
  });

  it('plays exactly the counted beats that playback passes, under any seeks and tempo changes', () => {
    const countedBeats = createGridTrack().blockStartsMs.flatMap((startMs) =>
      ['four', 'three', 'two', 'one'].map((phrase, index) => ({
        phrase,
        positionMs: startMs - 2000 + index * 500,
      })),
    );
    const segmentArbitrary = fc.record({
      // Each segment starts and ends between two beats, so no cue is ambiguous.
      startMs: fc.integer({ min: 0, max: 110 }).map((beat) => beat * 500 + 250),
      lengthMs: fc.integer({ min: 3, max: 40 }).map((beatCount) => beatCount * 500),
      tempoPercent: fc.integer({ min: -30, max: 30 }),
    });

    fc.assert(
      fc.property(fc.array(segmentArbitrary, { minLength: 1, maxLength: 8 }), (segments) => {
        const { playback, services } = startCountdown();
        const expectedCues = [];

        for (const { startMs, lengthMs, tempoPercent } of segments) {
          const playbackRate = 1 + tempoPercent / 100;
          for (const { phrase, positionMs } of countedBeats) {
            if (positionMs < startMs || positionMs > startMs + lengthMs) continue;
            const timeMs = services.clock.getMonotonicMs() + (positionMs - startMs) / playbackRate;
            expectedCues.push({
              clipId: expect.stringContaining(phrase),
              startTimeMs: expect.closeTo(timeMs, 0),
            });
          }
          playback.setTempoPercent(tempoPercent);
          playback.seekTo(startMs);
          jest.advanceTimersByTime(Math.round(lengthMs / playbackRate));
        }

        expect(services.cuePlayer.getPlayedCues()).toMatchObject(expectedCues);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});
