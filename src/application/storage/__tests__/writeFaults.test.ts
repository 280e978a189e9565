import { LIBRARY_RECORDS } from '@/application/__tests__/libraryRecords';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { copyStorage, injectWriteFault } from '@/application/__tests__/storageFaults';
import { movePlaylistEntry } from '@/application/library/playlistEntries';
import { duplicatePlaylist } from '@/application/library/playlists';
import { applyTargetBpm } from '@/application/library/tempo';
import { deleteTrack } from '@/application/library/tracks';
import { listJournalEntryIds } from '@/application/storage/fileJournal';
import { recoverFiles } from '@/application/storage/recoverFiles';
import { deleteRecord } from '@/application/storage/saveRecords';
import { startBackups } from '@/application/storage/startBackups';

const TRACKS = LIBRARY_RECORDS.tracks.map((track) => ({
  ...track,
  artworkUri: `artwork/${track.id}.jpg`,
}));
const STOPPED_CLOCK = { getEpochMs: () => 0, getMonotonicMs: () => 0 };
const OPERATIONS = {
  'deleting a track': (context) => deleteTrack(context, 'a'),
  'deleting a playlist': (context) => deleteRecord(context, 'playlists', 'step'),
  'duplicating a playlist': (context) => duplicatePlaylist(context, 'step'),
  'reordering a playlist': (context) => movePlaylistEntry(context, 'step', 'c1', 'a1'),
  'applying a target BPM': (context) => applyTargetBpm(context, 'step', ['a1', 'b1'], 140),
};

async function readLibraryAfterRestart(services) {
  const context = createTestContext({ services });
  await recoverFiles(context);
  return {
    records: context.stores.records.getState(),
    paths: [...services.fileStorage.files.keys()],
    journalEntryIds: listJournalEntryIds(context),
  };
}

/** Runs the operation and then a backup, with `fault` at the write `faultIndex`. */
async function runWithFault(runOperation, fault, faultIndex) {
  const context = createTestContext({
    ...LIBRARY_RECORDS,
    tracks: TRACKS,
    services: { clock: STOPPED_CLOCK },
  });
  const { services } = context;
  for (const path of TRACKS.flatMap(({ fileUri, artworkUri }) => [fileUri, artworkUri])) {
    services.fileStorage.files.set(path, Uint8Array.of(1));
  }
  startBackups(context);
  services.appLifecycle.emit('background');

  const injection = injectWriteFault(services, fault, faultIndex);
  const result = await runOperation(context);
  const visibleRecords = context.stores.records.getState();
  services.appLifecycle.emit('background');

  const library = await readLibraryAfterRestart(injection.storageAtKill ?? copyStorage(services));
  return { result, visibleRecords, library, writeCount: injection.writeCount };
}

describe.each(Object.entries(OPERATIONS))('a fault at each write of %s', (name, runOperation) => {
  let committed, rolledBack, writeCount;

  function runAtEachWrite(fault) {
    return Promise.all(
      Array.from({ length: writeCount }, (_, index) => runWithFault(runOperation, fault, index)),
    );
  }

  beforeAll(async () => {
    ({ library: committed, writeCount } = await runWithFault(runOperation, null, -1));
    ({ library: rolledBack } = await runWithFault(() => undefined, null, -1));
  });

  it('leaves the library before or after the change, following a kill', async () => {
    expect(committed).not.toEqual(rolledBack);
    for (const { library } of await runAtEachWrite('kill'))
      expect([rolledBack, committed]).toContainEqual(library);
  });

  it('leaves the library that its result reports, following a failure', async () => {
    for (const { result, library } of await runAtEachWrite('failure')) {
      expect(library).toEqual(result.ok ? committed : rolledBack);
    }
  });

  it('leaves the library that its result reports, following a full disk', async () => {
    const deletedPath = name === 'deleting a track' ? 'audio/a.mp3' : null;
    const paths = rolledBack.paths.filter((path) => path !== deletedPath);

    for (const { result, library } of await runAtEachWrite('fullDisk')) {
      expect(library).toEqual(result.ok ? committed : { ...rolledBack, paths });
    }
  });

  it('shows no change that was not saved', async () => {
    const { result, visibleRecords } = await runWithFault(runOperation, 'fullDisk', 0);

    expect(result).toEqual({ ok: false, error: 'writeFailed' });
    expect(visibleRecords).toEqual(rolledBack.records);
  });
});

describe('deleteTrack', () => {
  it('removes the files and every playlist entry of the track', async () => {
    const { library } = await runWithFault(OPERATIONS['deleting a track'], null, -1);

    const entries = [...library.records.playlists.values()].flatMap((playlist) => playlist.entries);
    expect(entries.map(({ id }) => id)).toEqual(['b1', 'c1']);
    expect(library.paths).toEqual(['audio/b.mp3', 'artwork/b.jpg', 'audio/c.mp3', 'artwork/c.jpg']);
  });

  it('succeeds on a full disk by deleting the audio file first', async () => {
    const context = createTestContext(LIBRARY_RECORDS);
    const { fileStorage, keyValueStorage } = context.services;
    keyValueStorage.setWritesFailing(true);
    jest
      .spyOn(fileStorage, 'deleteFile')
      .mockImplementation(async () => keyValueStorage.setWritesFailing(false));

    expect((await deleteTrack(context, 'a')).ok).toBe(true);
  });
});
