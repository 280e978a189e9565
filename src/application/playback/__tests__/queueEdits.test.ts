import {
  addTracksToPlaylist,
  movePlaylistEntry,
  removePlaylistEntry,
} from '@/application/library/playlistEntries';
import { setEntryTempos } from '@/application/library/tempo';
import { deleteTrack } from '@/application/library/tracks';
import { deleteRecord } from '@/application/storage/saveRecords';
import { advanceTime, startPlaylist } from './playbackFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('edits to the playing playlist', () => {
  it('keep the same entry loaded when another entry of its track moves across it', async () => {
    const fixture = await startPlaylist({ entryId: 'a2' });
    const { key } = fixture.engine.getCurrentItem();

    movePlaylistEntry(fixture, 'step', 'a1', 'c1');
    await advanceTime();

    expect(fixture.getSession()).toEqual({ state: 'playing', entryId: 'a2' });
    expect(fixture.engine.getCurrentItem()).toMatchObject({ key, playbackRate: 0.9 });
  });

  it('replace the preloaded item after a move', async () => {
    const fixture = await startPlaylist();

    movePlaylistEntry(fixture, 'step', 'c1', 'b1');

    expect(fixture.engine.getNextItem().title).toBe('Track C');
  });

  it('change the rate of the preloaded item', async () => {
    const fixture = await startPlaylist();

    setEntryTempos(fixture, 'step', [{ id: 'b1', tempoPercent: -5 }]);

    expect(fixture.engine.getNextItem().playbackRate).toBe(0.95);
  });

  it('preload a track that is appended during the last entry', async () => {
    const fixture = await startPlaylist({ entryId: 'c1' });

    addTracksToPlaylist(fixture, 'step', ['b']);

    expect(fixture.engine.getNextItem().title).toBe('Track B');
  });

  it('stop playback when the playlist is deleted', async () => {
    const fixture = await startPlaylist();

    deleteRecord(fixture, 'playlists', 'step');

    expect([fixture.getSession().state, fixture.engine.getState()]).toEqual(['idle', 'idle']);
  });
});

describe('an entry that is removed while it plays', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await startPlaylist();
    removePlaylistEntry(fixture, 'step', 'a1');
  });

  it('keeps playing', async () => {
    await advanceTime(59_000);

    expect(fixture.getSession()).toEqual({ state: 'playing', entryId: 'a1' });
  });

  it('still follows a tempo change', () => {
    fixture.playback.setTempoPercent(6);

    expect(fixture.engine.getCurrentItem().playbackRate).toBe(1.06);
  });

  it('keeps its index when its successor moves to the end', () => {
    movePlaylistEntry(fixture, 'step', 'b1', 'c1');

    expect(fixture.stores.playback.getState().queue.map(({ id }) => id)).toEqual([
      'a1',
      'a2',
      'c1',
      'b1',
    ]);
  });

  it('is replaced by its successor in the checkpoint', () => {
    expect(fixture.stores.records.getState().playbackCheckpoint).toMatchObject({
      entryId: 'b1',
      positionMs: 0,
    });
  });

  it('leaves the queue when it ends', async () => {
    await advanceTime(60_000);

    expect(fixture.stores.playback.getState().queue.map(({ id }) => id)).toEqual([
      'b1',
      'a2',
      'c1',
    ]);
  });
});

describe('deleting the playing track', () => {
  it('skips to the next entry', async () => {
    const fixture = await startPlaylist({ entryId: 'a2' });

    await deleteTrack(fixture, 'a');
    await advanceTime();

    expect(fixture.getSession()).toEqual({ state: 'playing', entryId: 'c1' });
  });

  it('ends the session on the last entry', async () => {
    const fixture = await startPlaylist({ entryId: 'c1' });

    await deleteTrack(fixture, 'c');

    expect([fixture.getSession().state, fixture.engine.getState()]).toEqual(['ended', 'idle']);
  });

  it('does not load an appended track after the session has ended', async () => {
    const fixture = await startPlaylist({ entryId: 'c1' });
    fixture.playback.skipToNext();
    addTracksToPlaylist(fixture, 'step', ['b']);

    await deleteTrack(fixture, 'c');

    expect(fixture.getSession().state).toBe('ended');
  });
});

describe('unplayable files', () => {
  it('skips the current entry with a message', async () => {
    const { getSession, getToastMessage } = await startPlaylist({ unplayableTrackIds: ['a'] });

    expect(getSession()).toEqual({ state: 'playing', entryId: 'b1' });
    expect(getToastMessage()).toMatch(/^Skipped “Track A”/);
  });

  it('skips the next entry with a message at the boundary', async () => {
    const { getSession, getToastMessage } = await startPlaylist({ unplayableTrackIds: ['b'] });

    await advanceTime(60_000);

    expect(getSession()).toEqual({ state: 'playing', entryId: 'a2' });
    expect(getToastMessage()).toMatch(/^Skipped “Track B”/);
  });

  it('stops with a message and does not loop when every file fails', async () => {
    const { engine, getSession, getToastMessage } = await startPlaylist({
      unplayableTrackIds: ['a', 'b', 'c'],
    });
    const loadItem = jest.spyOn(engine, 'loadItem');

    await advanceTime(60_000);

    expect(getSession().state).toBe('idle');
    expect(getToastMessage()).toMatch(/^Nothing here can be played/);
    expect(loadItem).not.toHaveBeenCalled();
  });

  it('retries the failed files at the next start', async () => {
    const { playback, engine, stores } = await startPlaylist({
      unplayableTrackIds: ['a', 'b', 'c'],
    });
    engine.unplayableUris.clear();

    playback.startPlayback({ playlistId: 'step' });
    await advanceTime();

    expect(stores.storageStatus.getState().unavailableTrackIds).toEqual(new Set());
  });
});
