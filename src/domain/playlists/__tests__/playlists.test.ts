import { createEntry, createPlaylistRecord, createTrack } from '@/domain/__tests__/recordFactories';
import { createBpmProfile } from '@/domain/playlists/bpmProfile';
import { calculateTotalDurationMs, moveEntry, resolveEntries } from '@/domain/playlists/entries';
import { filterPlaylists, sortPlaylists } from '@/domain/playlists/queryPlaylists';

const PLAYLISTS = [
  createPlaylistRecord({
    id: 'b',
    createdAt: 1,
    lastPlayedAt: 7,
    tagIds: ['step'],
    favourite: true,
  }),
  createPlaylistRecord({ id: 'c', createdAt: 3, tagIds: ['cardio'] }),
  createPlaylistRecord({ id: 'a', createdAt: 2, favourite: true }),
];
const ENTRIES = [
  { entry: createEntry(), track: createTrack({ originalBpm: 113, durationMs: 60_000 }) },
  {
    entry: createEntry({ tempoPercent: 25 }),
    track: createTrack({ originalBpm: 100, durationMs: 250_000 }),
  },
];

function joinIds(items) {
  return items.map(({ id }) => id).join('');
}

describe('sortPlaylists', () => {
  it.each([
    ['name', 'abc'],
    ['dateAdded', 'cab'],
    ['lastPlayed', 'bac'],
  ])('sorts by %s', (sortKey, expectedIds) => {
    expect(joinIds(sortPlaylists(PLAYLISTS, sortKey, 'en'))).toBe(expectedIds);
  });
});

describe('filterPlaylists', () => {
  it('matches any of the selected tags', () => {
    expect(
      joinIds(filterPlaylists(PLAYLISTS, { favouritesOnly: false, tagIds: ['step', 'cardio'] })),
    ).toBe('bc');
  });

  it('combines tags with favourites', () => {
    expect(
      joinIds(filterPlaylists(PLAYLISTS, { favouritesOnly: true, tagIds: ['step', 'cardio'] })),
    ).toBe('b');
  });
});

describe('moveEntry', () => {
  it.each([
    ['c', 'a', 'cab'],
    ['a', 'c', 'bca'],
    ['a', 'removed', 'abc'],
  ])('moves %s to the index of %s', (entryId, targetEntryId, expectedIds) => {
    const entries = [...'abc'].map((id) => createEntry({ id }));

    expect(joinIds(moveEntry(entries, entryId, targetEntryId))).toBe(expectedIds);
  });
});

describe('resolveEntries', () => {
  it('omits an entry without a track', () => {
    expect(resolveEntries([createEntry()], new Map())).toEqual([]);
  });
});

describe('calculateTotalDurationMs', () => {
  it('sums wall-clock time at each tempo', () => {
    expect(calculateTotalDurationMs(ENTRIES)).toBe(260_000);
  });
});

describe('createBpmProfile', () => {
  it('sizes each bar by wall-clock duration and actual BPM', () => {
    expect(createBpmProfile(ENTRIES).bars).toEqual([
      { durationMs: 60_000, heightFraction: 0.5 },
      { durationMs: 200_000, heightFraction: 1 },
    ]);
  });
});
