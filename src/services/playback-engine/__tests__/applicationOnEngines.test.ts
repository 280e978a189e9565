import fc from 'fast-check';
import { createTestApplication } from '@/application/__tests__/createTestContext';
import { movePlaylistEntry } from '@/application/library/playlistEntries';
import { getCurrentEntry, getPositionMs } from '@/application/playback/selectors';
import { createEntry, createPlaylistRecord, createTrack } from '@/domain/__tests__/recordFactories';
import { calculatePlaybackRate } from '@/domain/tempo/tempo';
import { advanceTime, createEngineHarness, PHONE_SIMULATORS } from './engineTestHarness';

const ENTRY_IDS = ['a', 'b', 'c', 'd', 'e'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PHONE_SIMULATORS)('the application on the %s engine', (_name, createSimulator) => {
  /** The entries last 10 s and have the tempos 0%, +5%, +10% and so on. */
  async function startPlaylist() {
    const harness = createEngineHarness(createSimulator);
    const application = createTestApplication({
      services: { playbackEngine: harness.engine },
      tracks: ENTRY_IDS.map((id) => createTrack({ id, durationMs: 10_000 })),
      playlists: [
        createPlaylistRecord({
          id: 'playlist',
          entries: ENTRY_IDS.map((id, index) =>
            createEntry({ id, trackId: id, tempoPercent: index * 5 }),
          ),
        }),
      ],
    });
    application.playback.startPlayback({ playlistId: 'playlist' });
    await advanceTime();
    return { harness, application };
  }

  it('acceptance check 8: one lock-screen press pauses at a changed tempo', async () => {
    const { harness, application } = await startPlaylist();
    application.playback.setTempoPercent(30);

    harness.sendRemoteCommand({ type: 'togglePlayPause' });
    await advanceTime();

    expect(harness.getOutput().playbackRate).toBe(0);
  });

  it('acceptance check 8: the lock screen skips to the next entry at its tempo', async () => {
    const { harness, application } = await startPlaylist();

    harness.sendRemoteCommand({ type: 'next' });
    await advanceTime();

    expect(getCurrentEntry(application)?.entry.id).toBe('b');
    expect(harness.getOutput().playbackRate).toBe(1.05);
  });

  it('acceptance check 9: a playlist reaches its last entry without a reload', async () => {
    const { harness } = await startPlaylist();
    const { bufferingCount } = harness.getOutput();

    await advanceTime(40_000);

    expect(harness.getOutput()).toMatchObject({ playbackRate: 1.2, bufferingCount });
  });

  it('continues past an unplayable entry', async () => {
    const { harness, application } = await startPlaylist();
    harness.markUnplayable(application.services.fileStorage.resolveUri('audio/b.mp3'));

    await harness.advanceToBoundary(200);

    expect(harness.getOutput().playbackRate).toBe(1.1);
  });

  it('agrees with the native player after any commands, edits and stalls', async () => {
    type Playback = Awaited<ReturnType<typeof startPlaylist>>;
    const actionArbitrary = fc.oneof(
      fc
        .constantFrom('play', 'pause', 'togglePlayPause', 'next', 'previous')
        .map((type) => (playback: Playback) => playback.harness.sendRemoteCommand({ type })),
      fc
        .integer({ min: 9500, max: 10_000 })
        .map(
          (positionMs) => (playback: Playback) => playback.application.playback.seekTo(positionMs),
        ),
      fc
        .integer({ min: -30, max: 30 })
        .map(
          (percent) => (playback: Playback) =>
            playback.application.playback.setTempoPercent(percent),
        ),
      fc
        .tuple(fc.constantFrom(...ENTRY_IDS), fc.constantFrom(...ENTRY_IDS))
        .map(
          (move) => (playback: Playback) =>
            movePlaylistEntry(playback.application, 'playlist', ...move),
        ),
      fc.nat(500).map((stallMs) => (playback: Playback) => playback.harness.stallJs(stallMs)),
      fc.nat(200).map((durationMs) => () => advanceTime(durationMs)),
      fc.constant((playback: Playback) => playback.harness.disconnectOutput()),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(actionArbitrary, { maxLength: 30, size: 'max' }),
        async (actions) => {
          jest.clearAllTimers();
          const { harness, application } = await startPlaylist();

          for (const runAction of actions) await runAction({ harness, application });
          await advanceTime(2000);

          const { state } = application.stores.playback.getState();
          const entryRate = calculatePlaybackRate(getCurrentEntry(application)!.entry.tempoPercent);
          const output = harness.getOutput();
          expect(output.playbackRate).toBe(state === 'playing' ? entryRate : 0);
          expect(output.positionMs).toBeCloseTo(state === 'ended' ? 0 : getPositionMs(application));
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
