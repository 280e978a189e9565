import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import { createMarker, createTrack } from '@/domain/__tests__/recordFactories';
import { createImportFixture, createTaggedMp3, DECODED_AUDIO } from './importFixtures';

describe('a duplicate', () => {
  it('waits for an answer while the rest of its batch imports', async () => {
    const fixture = createImportFixture();

    await fixture.importFiles(['a.mp3', 'a.mp3', 'b.mp3']);

    expect(fixture.getStatuses()).toEqual(['done', 'duplicate', 'done']);
  });

  it('leaves no file when it is skipped', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3', 'a.mp3']);

    await fixture.answerFirstDuplicate('skip');

    expect(fixture.getStoredPaths()).toEqual([fixture.getTracks()[0].fileUri]);
  });

  it('becomes a second track when both are kept', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3', 'a.mp3']);

    await fixture.answerFirstDuplicate('keepBoth');

    expect(fixture.getTracks()).toMatchObject([{ title: 'a' }, { title: 'a' }]);
  });

  it('ignores a second answer', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3', 'a.mp3']);

    fixture.queue.resolveDuplicate(fixture.getItems()[1].id, 'skip');
    fixture.queue.resolveDuplicate(fixture.getItems()[1].id, 'keepBoth');
    await fixture.queue.waitUntilIdle();

    expect(fixture.getStatuses()).toEqual(['done', 'skipped']);
  });

  it('does not pass its answer to other duplicates', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3', 'a.mp3', 'a.mp3']);

    await fixture.answerFirstDuplicate('skip');

    expect(fixture.getStatuses()).toEqual(['done', 'skipped', 'duplicate']);
  });
});

describe('applyToAll', () => {
  it('answers for waiting, running and queued duplicates', async () => {
    const fixture = createImportFixture();
    void fixture.importFiles(['a.mp3', 'a.mp3', 'a.mp3', 'a.mp3', 'a.mp3', 'b.mp3']);
    await fixture.waitForStatus(3, 'analysing');

    await fixture.answerFirstDuplicate('skip', { applyToAll: true });

    expect(fixture.getStatuses()).toEqual(['done', ...Array(4).fill('skipped'), 'done']);
  });

  it('does not answer for a later batch', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3', 'a.mp3']);
    await fixture.answerFirstDuplicate('skip', { applyToAll: true });

    await fixture.importFiles(['a.mp3']);

    expect(fixture.getStatuses()).toEqual(['done', 'skipped', 'duplicate']);
  });
});

describe('relinking', () => {
  const userEdits = {
    originalBpm: 97,
    bpmSource: 'tapped',
    tempoPercent: 5,
    favourite: true,
    blockAnchorsMs: [20],
    markers: [createMarker({ positionMs: 50 })],
  };
  const missingTrack = createTrack({
    title: 'a',
    durationMs: DECODED_AUDIO.durationMs,
    ...userEdits,
  });

  it('gives the new file to a track whose file is missing, and keeps its edits', async () => {
    const fixture = createImportFixture({ tracks: [missingTrack] });

    await fixture.importFiles(['a.mp3']);

    expect(fixture.getTracks()).toMatchObject([
      { ...userEdits, id: missingTrack.id, fileUri: fixture.getStoredPaths()[0] },
    ]);
  });

  it('makes the track available', async () => {
    const fixture = createImportFixture({ tracks: [missingTrack] });

    await fixture.importFiles(['a.mp3']);

    expect(fixture.context.stores.storageStatus.getState().unavailableTrackIds.size).toBe(0);
  });

  it('detects a file that was deleted after the start', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles(['a.mp3']);
    const [track] = fixture.getTracks();
    fixture.fileStorage.files.delete(track.fileUri);

    await fixture.importFiles(['a.mp3']);

    expect(fixture.getItems()[1]).toMatchObject({ trackId: track.id, isRelinked: true });
  });

  it('deletes the files that it replaces', async () => {
    const fixture = createImportFixture();
    await fixture.importFiles([fixture.addSource('a.mp3', createTaggedMp3({}))]);
    setTrackAvailability(fixture.context, fixture.getTracks()[0].id, false);

    await fixture.importFiles([fixture.addSource('a.mp3', createTaggedMp3({}))]);

    const { id } = fixture.getItems()[1];
    expect(fixture.getStoredPaths()).toEqual([`artwork/${id}.jpg`, `audio/${id}.mp3`]);
  });
});
