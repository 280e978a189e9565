import fc from 'fast-check';
import { getMaxDurationMs } from '@/domain/cues/cueVariants';
import { createTimerCues } from '@/domain/cues/timerCues';
import { createSession } from '@/domain/timer/__tests__/createSession';

/** Returns each cue as "phrase@second". */
function formatCues(options) {
  return createTimerCues(createSession(options))
    .map(({ phrase, startTimeMs }) => `${phrase}@${startTimeMs / 1000}`)
    .join(' ');
}

describe('createTimerCues', () => {
  it('announces 20/10 × 3', () => {
    expect(formatCues({})).toBe(
      'three@7 two@8 one@9 go@10 rest@30 three@37 two@38 one@39 go@40 rest@60 ' +
        'lastRound@65 three@67 two@68 one@69 go@70 finish@90',
    );
  });

  it('counts at the end of work and omits "rest" when the rest is 0 s', () => {
    expect(formatCues({ prepareSec: 0, restSec: 0, rounds: 2 })).toBe(
      'go@0 lastRound@15 three@17 two@18 one@19 go@20 finish@40',
    );
  });

  it('omits "last round" when there is one round', () => {
    expect(formatCues({ prepareSec: 3, rounds: 1 })).toBe('three@0 two@1 one@2 go@3 finish@23');
  });

  it('shortens the count in a preparation of 2 s', () => {
    expect(formatCues({ prepareSec: 2, rounds: 1 })).toBe('two@0 one@1 go@2 finish@22');
  });

  it.each([
    [5, 'rest@20 lastRound@21 two@23 one@24 go@25'],
    [3, 'rest@20 lastRound@21 go@23'],
    [2, 'lastRound@18 rest@20 one@21 go@22'],
    [1, 'lastRound@18 rest@20 go@21'],
  ])('shortens the last count in a rest of %d s', (restSec, expectedCues) => {
    expect(formatCues({ prepareSec: 0, restSec, rounds: 2 })).toContain(
      `go@0 ${expectedCues} finish`,
    );
  });

  it('continues from the elapsed time after a resume', () => {
    expect(formatCues({ elapsedMs: 68_500, resumeTimeMs: 200_500 })).toBe(
      'one@201 go@202 finish@222',
    );
  });

  it('returns no cue while paused', () => {
    expect(createTimerCues(createSession({ resumeTimeMs: null }))).toEqual([]);
  });

  it('uses beeps when the voice is off', () => {
    const cues = createTimerCues(createSession({ voice: false }));

    expect(new Set(cues.map(({ variant }) => variant))).toEqual(new Set(['beep']));
  });

  it('starts each cue after the previous one has ended, in any configuration', () => {
    const configArbitrary = fc.record({
      workSec: fc.integer({ min: 5, max: 9 }),
      restSec: fc.integer({ min: 0, max: 8 }),
      rounds: fc.integer({ min: 1, max: 4 }),
      prepareSec: fc.integer({ min: 0, max: 6 }),
    });

    fc.assert(
      fc.property(configArbitrary, (config) => {
        const cues = createTimerCues(createSession(config));
        return cues
          .slice(1)
          .every(
            (cue, index) =>
              cue.startTimeMs > cues[index].startTimeMs + getMaxDurationMs(cues[index]),
          );
      }),
      { seed: 8, numRuns: 1000 },
    );
  });
});
