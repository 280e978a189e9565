import { listTempoPercents } from '@/application/__tests__/classRecords';
import { advanceTime, startClass } from './playbackFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('tempo', () => {
  it.each([
    ['a pause', (playback) => [playback.pause(), playback.play()]],
    ['a seek', (playback) => playback.seekTo(20_000)],
    ['a track change and back', (playback) => [playback.skipToNext(), playback.skipToPrevious()]],
  ])('survives %s', async (_, runCommands) => {
    const { playback, engine } = await startClass();
    playback.setTempoPercent(6);

    runCommands(playback);
    await advanceTime();

    expect(engine.getCurrentItem().playbackRate).toBe(1.06);
  });

  it('does not start playback when it changes during a pause', async () => {
    const { playback, engine } = await startClass();
    playback.pause();

    playback.setTempoPercent(6);
    await advanceTime();

    expect(engine.getState()).toBe('paused');
  });

  it('is stored on the entry while a playlist plays', async () => {
    const fixture = await startClass();

    fixture.playback.setTempoPercent(6);

    expect(listTempoPercents(fixture)).toEqual([6, 20, -10, 0]);
    expect(fixture.stores.records.getState().tracks.get('a').tempoPercent).toBe(0);
  });

  it('is stored on the track during playback from Tracks', async () => {
    const fixture = await startClass();
    fixture.playback.startPlayback({ playlistId: null, trackIds: ['a', 'b'] });

    fixture.playback.setTempoPercent(6);

    expect(listTempoPercents(fixture)).toEqual([0, 20, -10, 0]);
    expect(fixture.stores.records.getState().tracks.get('a').tempoPercent).toBe(6);
  });
});

describe('the end of a track', () => {
  it('continues with the preloaded entry at its own rate, without a load', async () => {
    const { engine, getSession } = await startClass();
    const loadItem = jest.spyOn(engine, 'loadItem');

    await advanceTime(60_000);

    expect(getSession()).toEqual({ state: 'playing', entryId: 'b1' });
    expect(engine.getCurrentItem().playbackRate).toBe(1.2);
    expect(loadItem).not.toHaveBeenCalled();
  });

  it('does not replay the last track', async () => {
    const { engine, getSession } = await startClass({ entryId: 'c1' });

    await advanceTime(90_000);

    expect(getSession()).toEqual({ state: 'ended', entryId: 'c1' });
    expect(engine.getState()).toBe('idle');
  });

  it('restarts an ended class from its first entry on play', async () => {
    const { playback, getSession } = await startClass({ entryId: 'c1' });
    playback.skipToNext();

    playback.play();
    await advanceTime();

    expect(getSession()).toEqual({ state: 'playing', entryId: 'a1' });
  });
});

describe('seeking', () => {
  it('advances on +30 s with 5 s remaining', async () => {
    const { playback, getSession } = await startClass();
    await advanceTime(55_000);

    playback.seekBy(30_000);

    expect(getSession()).toEqual({ state: 'playing', entryId: 'b1' });
  });

  it('adds up two skips that precede the first confirmation', async () => {
    const { playback, engine } = await startClass();
    playback.seekTo(50_000);

    playback.seekBy(-10_000);
    playback.seekBy(-10_000);

    expect(engine.getPositionMs()).toBe(30_000);
  });

  it.each([
    [2900, 'a1'],
    [3100, 'b1'],
  ])('Previous at %d ms starts entry %s', async (positionMs, expectedEntryId) => {
    const { playback, engine, getSession } = await startClass({ entryId: 'b1' });
    playback.seekTo(positionMs);

    playback.skipToPrevious();

    expect([getSession().entryId, engine.getPositionMs()]).toEqual([expectedEntryId, 0]);
  });
});

describe('remote commands', () => {
  it.each([-30, 0, 30])('one press pauses at %d%%', async (tempoPercent) => {
    const { playback, engine } = await startClass();
    playback.setTempoPercent(tempoPercent);

    engine.sendRemoteCommand({ type: 'togglePlayPause' });
    await advanceTime();

    expect(engine.getState()).toBe('paused');
  });

  it('two presses before the first confirmation resume playback', async () => {
    const { engine } = await startClass();

    engine.sendRemoteCommand({ type: 'togglePlayPause' });
    engine.sendRemoteCommand({ type: 'togglePlayPause' });
    await advanceTime();

    expect(engine.getState()).toBe('playing');
  });

  it('do not restart an ended class', async () => {
    const { playback, engine, getSession } = await startClass({ entryId: 'c1' });
    playback.skipToNext();

    engine.sendRemoteCommand({ type: 'play' });
    await advanceTime();

    expect(getSession().state).toBe('ended');
  });
});

describe('after an interruption', () => {
  it('a skip does not resume playback', async () => {
    const { playback, engine, getSession } = await startClass();
    engine.interruptPlayback();
    await advanceTime();

    playback.skipToNext();
    await advanceTime(60_000);

    expect(getSession()).toEqual({ state: 'paused', entryId: 'b1' });
  });
});

describe('engine faults', () => {
  it('play reloads at the last position after the system stopped the engine', async () => {
    const { playback, engine } = await startClass();
    await advanceTime(20_000);
    await engine.stop();
    await advanceTime(5000);

    playback.play();

    expect([engine.getState(), engine.getPositionMs()]).toEqual([
      'playing',
      expect.closeTo(20_000, -2),
    ]);
  });

  it('a rejected load pauses with a message', async () => {
    const { playback, engine, getSession, getToastMessage } = await startClass();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(engine, 'loadItem').mockRejectedValueOnce(new Error('Simulated setup failure'));

    playback.skipToNext();
    await advanceTime();

    expect(getSession()).toEqual({ state: 'paused', entryId: 'b1' });
    expect(getToastMessage()).toMatch(/^The music could not start/);
  });
});

describe('the offline rule', () => {
  async function startClassAndExpireVerification() {
    const fixture = await startClass();
    fixture.services.networkMonitor.setOnline(false);
    fixture.services.clock.shiftEpoch(8 * 86_400_000);
    return fixture;
  }

  it('does not block a change of class', async () => {
    const { playback } = await startClassAndExpireVerification();

    expect(playback.startPlayback({ playlistId: 'ride' }).ok).toBe(true);
  });

  it('blocks a start from idle', async () => {
    const { playback } = await startClassAndExpireVerification();
    playback.stop();

    expect(playback.startPlayback({ playlistId: 'ride' }).error).toBe(
      'offlineVerificationRequired',
    );
  });
});
