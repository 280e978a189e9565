import {
  LIBRARY_RECORDS,
  getPlaylist,
  listEntryIds,
  listTempoPercents,
} from '@/application/__tests__/libraryRecords';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { addTracksToPlaylist, removePlaylistEntry } from '@/application/library/playlistEntries';
import { createPlaylist, duplicatePlaylist, renamePlaylist } from '@/application/library/playlists';
import { createPlaylistTag, deleteTag } from '@/application/library/tags';
import { setTrackTempo } from '@/application/library/tempo';
import { deleteTrack } from '@/application/library/tracks';
import { createPlaylistRecord } from '@/domain/__tests__/recordFactories';

let context;

beforeEach(() => {
  context = createTestContext(LIBRARY_RECORDS);
});

describe('the free tier', () => {
  function createContextWithPlaylists(playlistCount) {
    return createTestContext({
      playlists: Array.from({ length: playlistCount }, (_, index) =>
        createPlaylistRecord({ id: `p${index}` }),
      ),
    });
  }

  it('allows a fifth playlist', () => {
    expect(createPlaylist(createContextWithPlaylists(4), 'Fifth').ok).toBe(true);
  });

  it('blocks creating a sixth playlist', () => {
    expect(createPlaylist(createContextWithPlaylists(5), 'Sixth').error).toBe(
      'playlistLimitReached',
    );
  });

  it('blocks duplicating to a sixth playlist', () => {
    expect(duplicatePlaylist(createContextWithPlaylists(5), 'p0').error).toBe(
      'playlistLimitReached',
    );
  });

  it('allows edits above the limit', () => {
    expect(renamePlaylist(createContextWithPlaylists(7), 'p6', 'Renamed').ok).toBe(true);
  });
});

describe('renamePlaylist', () => {
  it('accepts a change of case in its own name', () => {
    renamePlaylist(context, 'step', 'STEP');

    expect(getPlaylist(context).name).toBe('STEP');
  });

  it('rejects the name of another playlist', () => {
    expect(renamePlaylist(context, 'step', 'ride').error).toBe('nameDuplicate');
  });
});

describe('duplicatePlaylist', () => {
  it('copies the tags and the tempos under a unique name', () => {
    const { value: copy } = duplicatePlaylist(context, 'step');

    expect(copy).toMatchObject({ name: 'Step (2)', tagIds: ['step'] });
    expect(listTempoPercents(context, copy.id)).toEqual([0, 20, -10, 0]);
  });

  it('gives the copied entries new IDs', () => {
    const { value: copy } = duplicatePlaylist(context, 'step');

    expect(new Set([...listEntryIds(context), ...listEntryIds(context, copy.id)]).size).toBe(8);
  });
});

describe('addTracksToPlaylist', () => {
  it("initialises the new entry with the track's tempo", () => {
    setTrackTempo(context, 'a', 5);

    addTracksToPlaylist(context, 'ride', ['a']);

    expect(listTempoPercents(context, 'ride')).toEqual([0, 5]);
  });
});

describe('removePlaylistEntry', () => {
  it('removes only the given entry of a track that is listed twice', () => {
    removePlaylistEntry(context, 'step', 'a2');

    expect(listEntryIds(context)).toEqual(['a1', 'b1', 'c1']);
  });

  it('keeps later edits when it is undone', () => {
    const { undo } = removePlaylistEntry(context, 'step', 'b1').value;
    removePlaylistEntry(context, 'step', 'c1');

    undo();

    expect(listEntryIds(context)).toEqual(['a1', 'b1', 'a2']);
  });

  it('cannot be undone after the track is deleted', async () => {
    const { undo } = removePlaylistEntry(context, 'step', 'b1').value;

    await deleteTrack(context, 'b');

    expect(undo().error).toBe('recordNotFound');
  });
});

describe('custom tags', () => {
  it('rejects the name of a preset tag', () => {
    expect(createPlaylistTag(context, 'step', 'cardio').error).toBe('nameDuplicate');
  });

  it('removes a deleted tag from its playlists', () => {
    createPlaylistTag(context, 'step', 'Seniors');

    deleteTag(context, getPlaylist(context).tagIds[1]);

    expect(getPlaylist(context).tagIds).toEqual(['step']);
    expect(context.stores.records.getState().tags.size).toBe(0);
  });
});
