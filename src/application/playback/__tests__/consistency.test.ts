import fc from 'fast-check';
import { createFakeClock } from '@dev/fakeClock';
import { createFakePlaybackEngine } from '@dev/fakePlaybackEngine';
import {
  addTracksToPlaylist,
  movePlaylistEntry,
  removePlaylistEntry,
} from '@/application/library/playlistEntries';
import { setEntryTempos } from '@/application/library/tempo';
import { deleteTrack } from '@/application/library/tracks';
import { getAdjacentEntry, getCurrentEntry, getPositionMs } from '@/application/playback/selectors';
import { advanceTime, startPlaylist } from './playbackFixture';

/** Each event can cause a command, whose confirmation is delayed again. */
const MAX_EVENT_CHAIN_LENGTH = 6;

const entryId = fc.constantFrom('a1', 'b1', 'a2', 'c1');
const trackId = fc.constantFrom('a', 'b', 'c');
const tempoPercent = fc.integer({ min: -30, max: 30 });

/** Each action's function, then the arbitraries of its parameters. */
const ACTIONS = {
  sendCommand: [
    ({ playback }, name) => playback[name](),
    fc.constantFrom('play', 'pause', 'skipToNext', 'skipToPrevious'),
  ],
  sendRemoteCommand: [
    ({ engine }, type) => engine.sendRemoteCommand({ type }),
    fc.constantFrom('play', 'pause', 'togglePlayPause', 'next', 'previous'),
  ],
  startPlayback: [
    ({ playback }, id) => playback.startPlayback({ playlistId: 'step', entryId: id }),
    entryId,
  ],
  seekBy: [({ playback }, offsetMs) => playback.seekBy(offsetMs), fc.constantFrom(-10_000, 30_000)],
  seekNearEnd: [
    ({ playback }, remainingMs) => playback.seekTo(60_000 - remainingMs),
    fc.integer({ min: 1, max: 200 }),
  ],
  setTempo: [({ playback }, percent) => playback.setTempoPercent(percent), tempoPercent],
  interruptPlayback: [({ engine }) => engine.interruptPlayback()],
  setEntryTempo: [
    (fixture, id, percent) => setEntryTempos(fixture, 'step', [{ id, tempoPercent: percent }]),
    entryId,
    tempoPercent,
  ],
  moveEntry: [
    (fixture, id, targetId) => movePlaylistEntry(fixture, 'step', id, targetId),
    entryId,
    entryId,
  ],
  removeEntry: [(fixture, id) => removePlaylistEntry(fixture, 'step', id), entryId],
  addTrack: [(fixture, id) => addTracksToPlaylist(fixture, 'step', [id]), trackId],
  deleteTrack: [deleteTrack, fc.constant('b')],
  corruptFile: [({ engine }) => engine.unplayableUris.add('file:///documents/audio/c.mp3')],
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [, ...parameters]]) =>
      fc.tuple(fc.constant(name), ...parameters),
    ),
  ),
  delayMs: fc.nat(300),
});

function describeEntry(resolved) {
  return resolved ? [resolved.track.title, (100 + resolved.entry.tempoPercent) / 100] : null;
}

function describeItem(item) {
  return item ? [item.title, item.playbackRate] : null;
}

beforeEach(() => jest.useFakeTimers());

it('the session and the engine agree after any commands and edits, with delayed events', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 25, size: 'max' }),
    fc.integer({ min: 1, max: 500 }),
    async (steps, eventDelayMs) => {
      jest.clearAllTimers();
      const clock = createFakeClock();
      const fixture = await startPlaylist({
        services: { clock, playbackEngine: createFakePlaybackEngine(clock, eventDelayMs) },
      });

      for (const {
        action: [name, ...parameters],
        delayMs,
      } of steps) {
        ACTIONS[name][0](fixture, ...parameters);
        await advanceTime(delayMs);
      }
      await advanceTime(300 + MAX_EVENT_CHAIN_LENGTH * eventDelayMs);

      const { engine } = fixture;
      const { state } = fixture.getSession();
      if (state === 'idle' || state === 'ended') {
        expect(engine.getState()).toBe('idle');
        return;
      }
      expect(engine.getState()).toBe(state);
      expect(describeItem(engine.getCurrentItem())).toEqual(
        describeEntry(getCurrentEntry(fixture)),
      );
      expect(describeItem(engine.getNextItem())).toEqual(
        describeEntry(getAdjacentEntry(fixture, 1)),
      );
      expect(engine.getPositionMs()).toBeCloseTo(getPositionMs(fixture));
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 300 });
});
