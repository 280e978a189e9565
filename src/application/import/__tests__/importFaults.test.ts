import { copyStorage, injectWriteFault } from '@/application/__tests__/storageFaults';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import { createPlaylistRecord } from '@/domain/__tests__/recordFactories';
import { createImportFixture, createTaggedMp3, readFixture } from './importFixtures';

const PLAYLIST = createPlaylistRecord();
/** Gives the records of separate runs the same timestamps. */
const STOPPED_CLOCK = { getEpochMs: () => 0, getMonotonicMs: () => 0 };
const SCENARIOS = [
  { name: 'a rewritten MP3 file', bytes: createTaggedMp3({ TIT2: 'New' }) },
  { name: 'an unchanged M4A file', bytes: readFixture('aac.m4a') },
  { name: 'a file that relinks a track', bytes: createTaggedMp3({ TIT2: 'Earlier' }) },
];

async function readLibraryAfterRestart(services) {
  const fixture = createImportFixture({ services });
  await fixture.queue.waitUntilIdle();
  return {
    tracks: fixture.getTracks(),
    files: fixture.fileStorage.files,
    keys: services.keyValueStorage.getAllKeys(),
    entries: fixture.context.stores.records.getState().playlists.get(PLAYLIST.id).entries,
  };
}

/** Imports `bytes` into a playlist of one track, with `fault` at the write `faultIndex`. */
async function runImport(bytes, fault = null, faultIndex = -1) {
  const fixture = createImportFixture({
    playlists: [PLAYLIST],
    services: { clock: STOPPED_CLOCK },
  });
  const { services, stores } = fixture.context;
  await fixture.importFiles(
    [fixture.addSource('a.mp3', createTaggedMp3({ TIT2: 'Earlier' }))],
    PLAYLIST.id,
  );
  setTrackAvailability(fixture.context, fixture.getTracks()[0].id, false);

  const injection = injectWriteFault(services, fault, faultIndex);
  await fixture.importFiles([fixture.addSource('b.mp3', bytes)], PLAYLIST.id);

  return {
    writeCount: injection.writeCount,
    report: stores.toast.getState().toast?.message ?? fixture.getStatuses()[1],
    library: await readLibraryAfterRestart(injection.storageAtKill ?? copyStorage(services)),
  };
}

describe.each(SCENARIOS)('a fault at each write while importing $name', ({ bytes }) => {
  const WRITE_FAILED_MESSAGE = 'Could not save. Free up some storage and try again.';
  let writeCount, rolledBack, committed, committedWithoutEntry;

  function runAtEachWrite(fault) {
    return Promise.all(
      Array.from({ length: writeCount }, (_, index) => runImport(bytes, fault, index)),
    );
  }

  beforeAll(async () => {
    ({ writeCount, library: committed } = await runImport(bytes));
    ({ library: rolledBack } = await runImport(bytes, 'kill', 0));
    committedWithoutEntry = { ...committed, entries: rolledBack.entries };
  });

  it('stores exactly the files of the tracks when there is no fault', () => {
    const trackPaths = committed.tracks.flatMap(({ fileUri, artworkUri }) => [fileUri, artworkUri]);

    expect(committed.tracks).not.toEqual(rolledBack.tracks);
    expect(new Set(committed.files.keys())).toEqual(new Set(trackPaths));
  });

  it('is rolled back or committed after a kill', async () => {
    for (const { library } of await runAtEachWrite('kill')) {
      expect([rolledBack, committedWithoutEntry, committed]).toContainEqual(library);
    }
  });

  it.each([
    ['failure', ['unreadableFile', 'storageFull']],
    ['fullDisk', ['storageFull']],
  ])('stores what it reports after the fault %s', async (fault, failureReasons) => {
    const expectedOutcomes = [
      { report: 'done', library: committed },
      { report: WRITE_FAILED_MESSAGE, library: committedWithoutEntry },
      ...failureReasons.map((report) => ({ report, library: rolledBack })),
    ];

    for (const { report, library } of await runAtEachWrite(fault)) {
      expect(expectedOutcomes).toContainEqual({ report, library });
    }
  });
});
