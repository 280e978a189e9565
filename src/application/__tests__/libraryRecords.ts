import { createEntry, createPlaylistRecord, createTrack } from '@/domain/__tests__/recordFactories';

/** Three one-minute tracks at 128 BPM. Playlist "step" has all of them, and track "a" twice. */
export const LIBRARY_RECORDS = {
  tracks: ['a', 'b', 'c'].map((id) =>
    createTrack({ id, title: `Track ${id.toUpperCase()}`, durationMs: 60_000 }),
  ),
  playlists: [
    createPlaylistRecord({
      id: 'step',
      name: 'Step',
      tagIds: ['step'],
      entries: [
        createEntry({ id: 'a1', trackId: 'a' }),
        createEntry({ id: 'b1', trackId: 'b', tempoPercent: 20 }),
        createEntry({ id: 'a2', trackId: 'a', tempoPercent: -10 }),
        createEntry({ id: 'c1', trackId: 'c' }),
      ],
    }),
    createPlaylistRecord({
      id: 'ride',
      name: 'Ride',
      entries: [createEntry({ id: 'a3', trackId: 'a' })],
    }),
  ],
};

export function getPlaylist({ stores }, playlistId = 'step') {
  return stores.records.getState().playlists.get(playlistId);
}

export function listEntryIds(context, playlistId = 'step') {
  return getPlaylist(context, playlistId).entries.map(({ id }) => id);
}

export function listTempoPercents(context, playlistId = 'step') {
  return getPlaylist(context, playlistId).entries.map(({ tempoPercent }) => tempoPercent);
}
