import { listTempoPercents } from '@/application/__tests__/libraryRecords';
import { advanceTime, startPlaylist } from './playbackFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('tempo', () => {
  it.each([
    ['a pause', (playback) => [playback.pause(), playback.play()]],
    ['a seek', (playback) => playback.seekTo(20_000)],
    ['a track change and back', (playback) => [playback.skipToNext(), playback.skipToPrevious()]],
  ])('survives %s', async (_, runCommands) => {
    const { playback, engine } = await startPlaylist();
    playback.setTempoPercent(6);

    runCommands(playback);
    await advanceTime();

    expect(engine.getCurrentItem().playbackRate).toBe(1.06);
  });

  it('does not start playback when it changes during a pause', async () => {
    const { playback, engine } = await startPlaylist();
    playback.pause();

    playback.setTempoPercent(6);
    await advanceTime();

    expect(engine.getState()).toBe('paused');
  });

  it('is stored on the entry while a playlist plays', async () => {
    const fixture = await startPlaylist();

    fixture.playback.setTempoPercent(6);

    expect(listTempoPercents(fixture)).toEqual([6, 20, -10, 0]);
    expect(fixture.stores.records.getState().tracks.get('a').tempoPercent).toBe(0);
  });

  it('is stored on the track during playback from Tracks', async () => {
    const fixture = await startPlaylist();
    fixture.playback.startPlayback({ playlistId: null, trackIds: ['a', 'b'] });

    fixture.playback.setTempoPercent(6);

    expect(listTempoPercents(fixture)).toEqual([0, 20, -10, 0]);
    expect(fixture.stores.records.getState().tracks.get('a').tempoPercent).toBe(6);
  });
});

describe('the end of a track', () => {
  it('continues with the preloaded entry at its own rate, without a load', async () => {
    const { engine, getSession } = await startPlaylist();
    const loadItem = jest.spyOn(engine, 'loadItem');

    await advanceTime(60_000);

    expect(getSession()).toEqual({ state: 'playing', entryId: 'b1' });
    expect(engine.getCurrentItem().playbackRate).toBe(1.2);
    expect(loadItem).not.toHaveBeenCalled();
  });

  it('does not replay the last track', async () => {
    const { engine, getSession } = await startPlaylist({ entryId: 'c1' });

    await advanceTime(90_000);

    expect(getSession()).toEqual({ state: 'ended', entryId: 'c1' });
    expect(engine.getState()).toBe('idle');
  });

  it('restarts an ended session from its first entry on play', async () => {
    const { playback, getSession } = await startPlaylist({ entryId: 'c1' });
    playback.skipToNext();

    playback.play();
    await advanceTime();

    expect(getSession()).toEqual({ state: 'playing', entryId: 'a1' });
  });
});

describe('seeking', () => {
  it('advances on +30 s with 5 s remaining', async () => {
    const { playback, getSession } = await startPlaylist();
    await advanceTime(55_000);

    playback.seekBy(30_000);

    expect(getSession()).toEqual({ state: 'playing', entryId: 'b1' });
  });

  it('adds up two skips that precede the first confirmation', async () => {
    const { playback, engine } = await startPlaylist();
    playback.seekTo(50_000);

    playback.seekBy(-10_000);
    playback.seekBy(-10_000);

    expect(engine.getPositionMs()).toBe(30_000);
  });

  it.each([
    [2900, 'a1'],
    [3100, 'b1'],
  ])('Previous at %d ms starts entry %s', async (positionMs, expectedEntryId) => {
    const { playback, engine, getSession } = await startPlaylist({ entryId: 'b1' });
    playback.seekTo(positionMs);

    playback.skipToPrevious();

    expect([getSession().entryId, engine.getPositionMs()]).toEqual([expectedEntryId, 0]);
  });
});

describe('remote commands', () => {
  it.each([-30, 0, 30])('one press pauses at %d%%', async (tempoPercent) => {
    const { playback, engine } = await startPlaylist();
    playback.setTempoPercent(tempoPercent);

    engine.sendRemoteCommand({ type: 'togglePlayPause' });
    await advanceTime();

    expect(engine.getState()).toBe('paused');
  });

  it('two presses before the first confirmation resume playback', async () => {
    const { engine } = await startPlaylist();

    engine.sendRemoteCommand({ type: 'togglePlayPause' });
    engine.sendRemoteCommand({ type: 'togglePlayPause' });
    await advanceTime();

    expect(engine.getState()).toBe('playing');
  });

  it('do not restart an ended session', async () => {
    const { playback, engine, getSession } = await startPlaylist({ entryId: 'c1' });
    playback.skipToNext();

    engine.sendRemoteCommand({ type: 'play' });
    await advanceTime();

    expect(getSession().state).toBe('ended');
  });
});

describe('after an interruption', () => {
  it('a skip does not resume playback', async () => {
    const { playback, engine, getSession } = await startPlaylist();
    engine.interruptPlayback();
    await advanceTime();

    playback.skipToNext();
    await advanceTime(60_000);

    expect(getSession()).toEqual({ state: 'paused', entryId: 'b1' });
  });
});

describe('engine faults', () => {
  async function failAudioOutput({ engine }) {
    ['a', 'b', 'c'].forEach((id) => engine.unplayableUris.add(`file:///documents/audio/${id}.mp3`));
    await engine.loadItem(engine.getCurrentItem(), { positionMs: 0, shouldPlay: true });
    await advanceTime();
    engine.unplayableUris.clear();
  }

  it('an output failure pauses at the entry that was audible', async () => {
    const fixture = await startPlaylist({ entryId: 'b1' });

    await failAudioOutput(fixture);

    expect(fixture.getSession()).toEqual({ state: 'paused', entryId: 'b1' });
    expect(fixture.getToastMessage()).toMatch(/^The music could not start/);
  });

  it('play continues from the last position after an output failure, with the whole queue', async () => {
    const fixture = await startPlaylist();
    await advanceTime(20_000);
    await failAudioOutput(fixture);

    fixture.playback.play();
    await advanceTime();

    expect(fixture.engine.getPositionMs()).toBeCloseTo(20_000, -2);
    expect(fixture.engine.getNextItem().title).toBe('Track B');
  });

  it('a listener that throws does not stop the queue', async () => {
    const { stores, getSession } = await startPlaylist();
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    stores.playback.subscribe(() => {
      throw new Error('Simulated listener failure');
    });

    await advanceTime(115_000);
    logError.mockRestore();

    expect(getSession()).toEqual({ state: 'playing', entryId: 'a2' });
  });

  it('a rejected load pauses with a message', async () => {
    const { playback, engine, getSession, getToastMessage } = await startPlaylist();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(engine, 'loadItem').mockRejectedValueOnce(new Error('Simulated setup failure'));

    playback.skipToNext();
    await advanceTime();

    expect(getSession()).toEqual({ state: 'paused', entryId: 'b1' });
    expect(getToastMessage()).toMatch(/^The music could not start/);
  });
});

describe('the offline rule', () => {
  async function startPlaylistAndExpireVerification() {
    const fixture = await startPlaylist();
    fixture.services.networkMonitor.setOnline(false);
    fixture.services.clock.shiftEpoch(8 * 86_400_000);
    return fixture;
  }

  it('does not block a change of session', async () => {
    const { playback } = await startPlaylistAndExpireVerification();

    expect(playback.startPlayback({ playlistId: 'ride' }).ok).toBe(true);
  });

  it('blocks a start from idle', async () => {
    const { playback } = await startPlaylistAndExpireVerification();
    playback.stop();

    expect(playback.startPlayback({ playlistId: 'ride' }).error).toBe(
      'offlineVerificationRequired',
    );
  });
});
