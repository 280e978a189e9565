import { createCueContext, formatPlayedCues } from '@/application/cues/__tests__/createCueContext';
import {
  pauseTimer,
  resumeTimer,
  skipTimerPhase,
  startTimer,
  stopTimer,
} from '@/application/timer/timerControls';
import { getTimerStatus } from '@/domain/timer/timerSession';

const CONFIG = { workSec: 20, restSec: 10, rounds: 3, prepareSec: 0, voice: true };

/** The timer runs from 0.5 s to 80.5 s. */
function createRunningTimer(options = {}) {
  const context = createCueContext(options);
  startTimer(context, CONFIG);
  return context;
}

function getStatus({ services, stores }) {
  const { session } = stores.timer.getState();
  return session && getTimerStatus(session, services.clock.getMonotonicMs());
}

describe('startTimer', () => {
  it('plays every cue without music and without any JS timer', () => {
    const context = createRunningTimer();

    context.services.clock.advanceMonotonic(90_000);

    expect(formatPlayedCues(context)).toBe(
      'go@0.5 rest@20.5 three@27.5 two@28.5 one@29.5 go@30.5 rest@50.5 ' +
        'lastRound@55.5 three@57.5 two@58.5 one@59.5 go@60.5 finish@80.5',
    );
  });

  it('has the right status after JS was suspended for 40 s', () => {
    const context = createRunningTimer();

    context.services.clock.advanceMonotonic(40_000);

    expect(getStatus(context)).toMatchObject({ phase: 'work', round: 2, remainingMs: 10_500 });
  });

  it('plays no stale cue after JS was suspended for 40 s', () => {
    const context = createRunningTimer();
    context.startMusic();
    context.services.clock.advanceMonotonic(40_000);

    jest.advanceTimersByTime(5000);

    expect(formatPlayedCues(context)).toBe('go@0.5 rest@20.5 three@27.5 two@28.5 one@29.5 go@30.5');
  });

  it('plays the first cue at the most negative cue offset', () => {
    const context = createRunningTimer({ settings: { cueOffsetMs: -500 } });

    jest.advanceTimersByTime(1000);

    expect(formatPlayedCues(context)).toBe('go@0.5');
  });

  it('ignores the tempo and a pause of the music', () => {
    const context = createRunningTimer();
    context.startMusic();
    context.playback.setTempoPercent(30);
    jest.advanceTimersByTime(10_000);

    context.playback.pause();
    jest.advanceTimersByTime(11_000);

    expect(formatPlayedCues(context)).toBe('go@0.5 rest@20.5');
  });

  it('stores the clamped configuration for the next setup', () => {
    const context = createCueContext();

    startTimer(context, { ...CONFIG, rounds: 99, id: 'preset', name: 'Monday' });

    expect(context.stores.records.getState().settings.timerConfig).toEqual({
      ...CONFIG,
      rounds: 50,
    });
  });

  it('starts although the configuration cannot be stored', () => {
    const context = createCueContext();
    context.services.keyValueStorage.setWritesFailing(true);

    startTimer(context, CONFIG);

    expect(getStatus(context).phase).toBe('work');
  });

  it('fails when the timer is not owned', () => {
    const context = createCueContext({ productIds: ['countdown'] });

    expect(startTimer(context, CONFIG)).toEqual({ ok: false, error: 'notOwned' });
    expect(getStatus(context)).toBeNull();
  });
});

describe('timer commands', () => {
  it('does not repeat a cue that was committed when its phase was skipped to', () => {
    const context = createRunningTimer();
    jest.advanceTimersByTime(20_480);

    skipTimerPhase(context);
    jest.advanceTimersByTime(2000);

    expect(formatPlayedCues(context)).toBe('go@0.5 rest@20.5');
  });

  it('delays the remaining cues by the length of a pause', () => {
    const context = createRunningTimer();
    jest.advanceTimersByTime(10_500);

    pauseTimer(context);
    jest.advanceTimersByTime(89_000);
    resumeTimer(context);
    jest.advanceTimersByTime(11_000);

    expect(formatPlayedCues(context)).toBe('go@0.5 rest@110');
  });

  it('announces the next phase after a skip', () => {
    const context = createRunningTimer();
    jest.advanceTimersByTime(4500);

    skipTimerPhase(context);
    jest.advanceTimersByTime(8000);

    expect(formatPlayedCues(context)).toBe('go@0.5 rest@5 three@12');
  });

  it('cancels the remaining cues at a stop', () => {
    const context = createRunningTimer();
    jest.advanceTimersByTime(5000);

    stopTimer(context);
    jest.advanceTimersByTime(90_000);

    expect(formatPlayedCues(context)).toBe('go@0.5');
  });
});

describe('startTimerLifecycle', () => {
  it('ends the session 3 s after the last round', () => {
    const context = createRunningTimer();

    jest.advanceTimersByTime(83_499);
    expect(getStatus(context).phase).toBe('finished');
    jest.advanceTimersByTime(1);
    expect(getStatus(context)).toBeNull();
  });

  it('ends the session after the last phase is skipped while paused', () => {
    const context = createRunningTimer();
    jest.advanceTimersByTime(70_000);
    pauseTimer(context);

    skipTimerPhase(context);
    jest.advanceTimersByTime(3000);

    expect(getStatus(context)).toBeNull();
  });

  it('pauses when the engine reports an interruption', () => {
    const context = createRunningTimer();
    context.startMusic();
    jest.advanceTimersByTime(5500);

    context.services.playbackEngine.interruptPlayback();
    jest.advanceTimersByTime(90_000);

    expect(getStatus(context)).toMatchObject({ phase: 'work', round: 1, isPaused: true });
  });

  it('pauses on a call while no music plays', () => {
    const context = createRunningTimer();
    jest.advanceTimersByTime(5500);

    context.services.cuePlayer.interruptOutput();

    expect(getStatus(context)).toMatchObject({ remainingMs: 15_000, isPaused: true });
  });

  it('holds the foreground service until the finish cue has ended', () => {
    const context = createRunningTimer();

    expect(context.services.cuePlayer.getTimerService()).toMatchObject({
      title: 'Timer running',
      stopTimeMs: 83_500,
    });
  });

  it.each([
    ['pause', pauseTimer],
    ['stop', stopTimer],
  ])('releases the foreground service at a %s', (_description, runCommand) => {
    const context = createRunningTimer();

    runCommand(context);

    expect(context.services.cuePlayer.getTimerService()).toBeNull();
  });
});
