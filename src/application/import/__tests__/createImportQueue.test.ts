import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import { createImportQueue } from '@/application/import/createImportQueue';
import { createImportFixture, createTaggedMp3, readFixture } from './importFixtures';

describe('importing files', () => {
  it('stores a track with its tags, duration and detected BPM', async () => {
    const audioDecoder = createFakeAudioDecoder(() => ({ bpm: 128, durationMs: 12_000 }));
    const fixture = createImportFixture({ services: { audioDecoder } });

    await fixture.importFiles([
      fixture.addSource('a.mp3', createTaggedMp3({ TIT2: 'Climb', TPE1: 'Band' })),
    ]);

    const [{ trackId }] = fixture.getItems();
    expect(fixture.getTracks()).toMatchObject([
      {
        id: trackId,
        fileUri: `audio/${trackId}.mp3`,
        artworkUri: `artwork/${trackId}.jpg`,
        source: 'files',
        title: 'Climb',
        artist: 'Band',
        durationMs: 12_000,
        originalBpm: expect.closeTo(128, 0),
        bpmSource: 'detected',
        beatGridStatus: 'pending',
      },
    ]);
  });

  it('stores 120 BPM as a fallback when no beat is detected', async () => {
    const fixture = createImportFixture();

    await fixture.importFiles(['a.mp3']);

    expect(fixture.getTracks()).toMatchObject([{ originalBpm: 120, bpmSource: 'fallback' }]);
  });

  it('reports queued, analysing and done, with the title once it is known', async () => {
    const fixture = createImportFixture();
    const states = [];
    fixture.context.stores.imports.subscribe(({ items: [item] }) =>
      states.push(`${item.name} ${item.status}`),
    );

    await fixture.importFiles([fixture.addSource('a.mp3', createTaggedMp3({ TIT2: 'Climb' }))]);

    expect(states).toEqual(['a.mp3 queued', 'a.mp3 analysing', 'Climb analysing', 'Climb done']);
  });

  it('continues after a failure', async () => {
    const fixture = createImportFixture();
    const missingFile = { uri: 'file:///missing', name: 'c.mp3', sizeBytes: null };

    await fixture.importFiles(['a.ogg', 'b.m4p', missingFile, 'd.mp3']);

    expect(fixture.getStatuses()).toEqual([
      'unsupportedFormat',
      'protectedTrack',
      'unreadableFile',
      'done',
    ]);
  });

  it('releases the sources of imported, refused and duplicate files', async () => {
    const fixture = createImportFixture();

    await fixture.importFiles(['a.mp3', 'b.ogg', 'a.mp3']);

    expect(fixture.fileStorage.sources.size).toBe(0);
  });

  it('closes every decoder', async () => {
    const fixture = createImportFixture();

    await fixture.importFiles(['a.mp3']);

    expect(fixture.context.services.audioDecoder.getOpenDecoderCount()).toBe(0);
  });

  it('keeps the identity of unchanged items', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3']);
    const [firstItem] = fixture.getItems();

    await fixture.importFiles(['b.mp3']);

    expect(fixture.getItems()[0]).toBe(firstItem);
  });

  it('imports the files that another app opens', async () => {
    const fixture = createImportFixture();

    fixture.context.services.incomingFiles.emit([fixture.addSource('Shared.mp3')]);
    await fixture.queue.waitUntilIdle();

    expect(fixture.getTracks()).toMatchObject([{ title: 'Shared' }]);
  });

  it('writes nothing until file recovery has finished', async () => {
    const fixture = createImportFixture();
    const queue = createImportQueue(fixture.context, new Promise(() => {}));

    queue.enqueueFiles([fixture.addSource('a.mp3')]);
    await new Promise(setImmediate);

    expect(fixture.getStoredPaths()).toEqual([]);
  });

  it('clears only finished items', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3', 'b.ogg', 'a.mp3']);

    fixture.queue.clearFinishedItems();

    expect(fixture.getStatuses()).toEqual(['duplicate']);
  });
});

describe('importing music library items', () => {
  async function importItem(availability, tags = null) {
    const exportItem = async () => ({
      file: fixture.addSource('export.m4a', readFixture('alac.m4a')),
      tags,
    });
    const fixture = createImportFixture({ services: { musicLibrary: { exportItem } } });
    fixture.queue.enqueueLibraryItems([{ id: '1', title: 'Item', availability }]);
    await fixture.queue.waitUntilIdle();
    return fixture;
  }

  it('takes the tags and the artwork from the library', async () => {
    const tags = { title: 'Sprint', artist: 'Band', artwork: readFixture('front.jpg') };

    const fixture = await importItem('available', tags);

    expect(fixture.getTracks()).toMatchObject([
      { source: 'musicLibrary', title: 'Sprint', artist: 'Band', artworkUri: expect.any(String) },
    ]);
  });

  it('reads the tags from the file when the library has none', async () => {
    expect((await importItem('available')).getTracks()).toMatchObject([{ title: 'Łódź' }]);
  });

  it.each([
    ['protected', false],
    ['cloudOnly', true],
  ])('refuses a %s item', async (availability, isCloudOnly) => {
    const fixture = await importItem(availability);

    expect(fixture.getItems()).toMatchObject([
      { name: 'Item', reason: 'protectedTrack', isCloudOnly },
    ]);
  });
});

describe('cancelImports', () => {
  /** Cancels with one finished, one unanswered, one running and one queued item. */
  async function cancelBatch() {
    const fixture = createImportFixture();
    void fixture.importFiles(['a.mp3', 'a.mp3', 'b.mp3', 'c.mp3']);
    await fixture.waitForStatus(2, 'analysing');
    fixture.queue.cancelImports();
    await fixture.queue.waitUntilIdle();
    return fixture;
  }

  it('cancels every unfinished item', async () => {
    const fixture = await cancelBatch();

    expect(fixture.getStatuses()).toEqual(['done', 'cancelled', 'cancelled', 'cancelled']);
  });

  it('leaves only the file of the finished track', async () => {
    const fixture = await cancelBatch();

    expect(fixture.getStoredPaths()).toEqual([fixture.getTracks()[0].fileUri]);
    expect(fixture.fileStorage.sources.size).toBe(0);
  });

  it('does not affect later imports', async () => {
    const fixture = await cancelBatch();

    await fixture.importFiles(['d.mp3']);

    expect(fixture.getTracks()).toMatchObject([{ title: 'a' }, { title: 'd' }]);
  });

  it('rolls back a file that is being moved into the audio directory', async () => {
    const fixture = createImportFixture();
    const { moveFile } = fixture.fileStorage;
    fixture.fileStorage.moveFile = (...paths) => {
      fixture.queue.cancelImports();
      return moveFile(...paths);
    };

    await fixture.importFiles(['a.mp3']);

    expect(fixture.getTracks()).toEqual([]);
    expect(fixture.getStoredPaths()).toEqual([]);
  });
});
