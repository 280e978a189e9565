import { deleteRecord } from '@/application/storage/saveRecords';
import { createPlaylistRecord } from '@/domain/__tests__/recordFactories';
import { createImportFixture, createTaggedMp3 } from './importFixtures';

describe('importing into a playlist', () => {
  const playlist = createPlaylistRecord();
  let fixture;

  function getEntryTitles() {
    const { playlists, tracks } = fixture.context.stores.records.getState();
    return playlists.get(playlist.id).entries.map(({ trackId }) => tracks.get(trackId).title);
  }

  beforeEach(() => {
    fixture = createImportFixture({ playlists: [playlist] });
  });

  it('appends a batch in natural file-name order', async () => {
    await fixture.importFiles(['Warm-up.mp3'], playlist.id);

    await fixture.importFiles(['Part 10.mp3', 'Part 3.ogg', 'Part 2.mp3'], playlist.id);

    expect(getEntryTitles()).toEqual(['Warm-up', 'Part 2', 'Part 10']);
  });

  it('orders by file name once a file is not from the album', async () => {
    const files = [
      fixture.addSource('a.mp3', createTaggedMp3({ TALB: 'Mix', TRCK: '2' })),
      fixture.addSource('c.mp3', createTaggedMp3({ TALB: 'Mix', TRCK: '1' })),
      fixture.addSource('b.mp3', createTaggedMp3({ TALB: 'Other', TRCK: '1' })),
    ];

    await fixture.importFiles(files, playlist.id);

    expect(getEntryTitles()).toEqual(['a', 'b', 'c']);
  });

  it('saves the entry of each file before it reports the file as done', async () => {
    const missingEntryCounts = [];
    fixture.context.stores.imports.subscribe(({ items }) => {
      missingEntryCounts.push(
        items.filter(({ status }) => status === 'done').length - getEntryTitles().length,
      );
    });

    await fixture.importFiles(['Part 1.mp3', 'Part 2.mp3'], playlist.id);

    expect(Math.max(...missingEntryCounts)).toBe(0);
  });

  it('appends an album in disc and track order', async () => {
    const files = [
      fixture.addSource('a.mp3', createTaggedMp3({ TALB: 'Mix', TPOS: '2/2', TRCK: '1/9' })),
      fixture.addSource('b.mp3', createTaggedMp3({ TALB: 'Mix', TPOS: '1/2', TRCK: '10' })),
      fixture.addSource('c.mp3', createTaggedMp3({ TALB: 'Mix', TPOS: '1/2', TRCK: '02' })),
    ];

    await fixture.importFiles(files, playlist.id);

    expect(getEntryTitles()).toEqual(['c', 'b', 'a']);
  });

  it('adds the other tracks while a duplicate is unanswered', async () => {
    await fixture.importFiles(['2.mp3']);

    await fixture.importFiles(['1.mp3', '2.mp3', '3.mp3'], playlist.id);

    expect(getEntryTitles()).toEqual(['1', '3']);
  });

  it.each(['skip', 'keepBoth'])(
    'inserts a duplicate in order after the answer %s',
    async (answer) => {
      await fixture.importFiles(['2.mp3']);
      await fixture.importFiles(['1.mp3', '2.mp3', '3.mp3'], playlist.id);

      await fixture.answerFirstDuplicate(answer);

      expect(getEntryTitles()).toEqual(['1', '2', '3']);
    },
  );

  it('adds no second entry for a skipped duplicate', async () => {
    await fixture.importFiles(['1.mp3', '1.mp3'], playlist.id);

    await fixture.answerFirstDuplicate('skip');

    expect(getEntryTitles()).toEqual(['1']);
  });

  it('adds the tracks that finished before a cancellation', async () => {
    void fixture.importFiles(['1.mp3', '2.mp3', '3.mp3'], playlist.id);
    await fixture.waitForStatus(0, 'done');

    fixture.queue.cancelImports();
    await fixture.queue.waitUntilIdle();

    expect(getEntryTitles()).toEqual(['1']);
  });

  it('keeps the tracks when the playlist is deleted meanwhile', async () => {
    const idle = fixture.importFiles(['1.mp3'], playlist.id);

    deleteRecord(fixture.context, 'playlists', playlist.id);
    await idle;

    expect(fixture.getTracks()).toMatchObject([{ title: '1' }]);
  });
});
