import { createFakePlaybackEngine } from '@dev/fakePlaybackEngine';
import { getPlaylist } from '@/application/__tests__/libraryRecords';
import { createApplication } from '@/application/createApplication';
import { getResumeOffer } from '@/application/playback/checkpoints';
import { advanceTime, startPlaylist } from './playbackFixture';

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.clearAllTimers());

function restartAfterKill({ services }) {
  jest.clearAllTimers();
  return createApplication({
    ...services,
    playbackEngine: createFakePlaybackEngine(services.clock),
  });
}

describe('after a kill', () => {
  it('the session is idle and offers the interrupted entry', async () => {
    const application = restartAfterKill(await startPlaylist({ entryId: 'b1' }));

    expect(application.stores.playback.getState().state).toBe('idle');
    expect(getResumeOffer(application)).toMatchObject({
      playlistName: 'Step',
      trackTitle: 'Track B',
    });
  });

  it.each([2990, 20_500, 41_990])(
    'restores paused within 5 s after %d ms at +30%%',
    async (elapsedMs) => {
      const fixture = await startPlaylist();
      fixture.playback.setTempoPercent(30);
      await advanceTime(elapsedMs);
      const { playback, services } = restartAfterKill(fixture);

      playback.restorePlayback();

      const engine = services.playbackEngine;
      expect([engine.getState(), engine.getCurrentItem().playbackRate]).toEqual(['paused', 1.3]);
      expect(Math.abs(engine.getPositionMs() - elapsedMs * 1.3)).toBeLessThan(5000);
    },
  );

  it.each(['skipToNext', 'stop'])(
    'there is no offer if %s had finished the session',
    async (command) => {
      const fixture = await startPlaylist({ entryId: 'c1' });

      fixture.playback[command]();

      expect(getResumeOffer(restartAfterKill(fixture))).toBeNull();
    },
  );
});

describe('play history', () => {
  it('sets lastPlayedAt on the playlist and on the audible track only', async () => {
    const fixture = await startPlaylist();

    const { tracks } = fixture.stores.records.getState();
    const times = [getPlaylist(fixture), tracks.get('a'), tracks.get('b')].map(
      ({ lastPlayedAt }) => lastPlayedAt,
    );
    expect(times).toEqual([1_000_011, 1_000_011, null]);
  });
});

describe('a full disk', () => {
  it('does not stop the session', async () => {
    const { services, getSession } = await startPlaylist();
    services.keyValueStorage.setWritesFailing(true);

    await advanceTime(115_000);

    expect(getSession()).toEqual({ state: 'playing', entryId: 'a2' });
  });
});
