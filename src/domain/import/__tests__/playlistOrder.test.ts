import { sortForPlaylist } from '@/domain/import/playlistOrder';

function sortFileNames(keys) {
  const items = keys.map((key) => ({ album: null, discNumber: null, trackNumber: null, ...key }));
  return sortForPlaylist(items, 'en').map(({ fileName }) => fileName);
}

describe('sortForPlaylist', () => {
  it('sorts an album by disc and then by track number', () => {
    const fileNames = sortFileNames([
      { fileName: 'a', album: 'Mix', discNumber: 2, trackNumber: 1 },
      { fileName: 'b', album: 'Mix', discNumber: 1, trackNumber: 10 },
      { fileName: 'c', album: 'Mix', trackNumber: 2 },
    ]);

    expect(fileNames).toEqual(['c', 'b', 'a']);
  });

  it('sorts the numbers in file names by value', () => {
    const fileNames = sortFileNames([{ fileName: 'Part 10' }, { fileName: 'part 2' }]);

    expect(fileNames).toEqual(['part 2', 'Part 10']);
  });

  it('ignores the track numbers of different albums', () => {
    const fileNames = sortFileNames([
      { fileName: '2 Climb', album: 'First', trackNumber: 1 },
      { fileName: '1 Warm-up', album: 'Second', trackNumber: 9 },
    ]);

    expect(fileNames).toEqual(['1 Warm-up', '2 Climb']);
  });

  it('ignores track numbers when one file has none', () => {
    const fileNames = sortFileNames([{ fileName: 'b' }, { fileName: 'a', trackNumber: 5 }]);

    expect(fileNames).toEqual(['a', 'b']);
  });
});
