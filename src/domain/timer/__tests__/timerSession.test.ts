import { getTimerStatus, pauseSession, skipSessionPhase } from '@/domain/timer/timerSession';
import { createSession } from './createSession';

describe('getTimerStatus', () => {
  it.each([
    [0, 'prepare', 1, 10_000],
    [9999, 'prepare', 1, 1],
    [10_000, 'work', 1, 20_000],
    [34_000, 'rest', 1, 6000],
    [40_000, 'work', 2, 20_000],
    [89_999, 'work', 3, 1],
    [90_000, 'finished', 3, 0],
  ])('at %d ms returns %s in round %d', (monotonicMs, phase, round, remainingMs) => {
    const status = getTimerStatus(createSession(), monotonicMs);

    expect(status).toEqual({ phase, round, remainingMs, isPaused: false });
  });

  it('does not advance before resumeTimeMs', () => {
    const status = getTimerStatus(createSession({ resumeTimeMs: 500 }), 200);

    expect(status).toMatchObject({ remainingMs: 10_000, isPaused: false });
  });
});

describe('pauseSession', () => {
  it('keeps the remaining time of the pause', () => {
    const session = pauseSession(createSession(), 16_000);

    expect(getTimerStatus(session, 500_000)).toMatchObject({ remainingMs: 14_000, isPaused: true });
  });

  it('returns a finished session unchanged', () => {
    const session = createSession();

    expect(pauseSession(session, 91_000)).toBe(session);
  });
});

describe('skipSessionPhase', () => {
  it('starts the next phase after delayMs', () => {
    const session = skipSessionPhase(createSession(), 16_000, 500);

    expect(getTimerStatus(session, 17_500)).toMatchObject({ phase: 'rest', remainingMs: 9000 });
  });

  it('keeps a paused session paused', () => {
    const session = skipSessionPhase(createSession({ resumeTimeMs: null }), 1000, 500);

    expect(getTimerStatus(session, 9000)).toMatchObject({ remainingMs: 20_000, isPaused: true });
  });

  it('finishes the session in its last phase', () => {
    const session = skipSessionPhase(createSession(), 75_000, 500);

    expect(getTimerStatus(session, 75_000).phase).toBe('finished');
  });
});
