import { createTrack } from '@/domain/__tests__/recordFactories';
import { EMPTY_TRACK_FILTER, filterTracks, sortTracks } from '@/domain/tracks/queryTracks';

const TRACKS = [
  createTrack({ title: 'C', addedAt: 2, lastPlayedAt: 5, originalBpm: 140, favourite: true }),
  createTrack({ title: 'D', addedAt: 4, originalBpm: 100 }),
  createTrack({ title: 'A', addedAt: 3, originalBpm: 120, bpmSource: 'fallback' }),
  createTrack({ title: 'B', addedAt: 1, lastPlayedAt: 9, originalBpm: 128.02 }),
];

function joinTitles(tracks) {
  return tracks.map(({ title }) => title).join('');
}

describe('sortTracks', () => {
  it.each([
    ['name', 'ABCD'],
    ['dateAdded', 'DACB'],
    ['lastPlayed', 'BCAD'],
    ['bpm', 'DBCA'],
  ])('sorts by %s', (sortKey, expectedTitles) => {
    expect(joinTitles(sortTracks(TRACKS, sortKey, 'en'))).toBe(expectedTitles);
  });
});

describe('filterTracks', () => {
  it('keeps only favourites', () => {
    expect(joinTitles(filterTracks(TRACKS, { ...EMPTY_TRACK_FILTER, favouritesOnly: true }))).toBe(
      'C',
    );
  });

  it('keeps the tracks whose known BPM rounds into the range', () => {
    const bpmRange = { minimumBpm: 118, maximumBpm: 128 };

    expect(joinTitles(filterTracks(TRACKS, { ...EMPTY_TRACK_FILTER, bpmRange }))).toBe('B');
  });
});
