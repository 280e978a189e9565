import { createFakeServices } from '@dev/createFakeServices';
import { createFakeKeyValueStorage } from '@dev/fakeKeyValueStorage';
import { LIBRARY_RECORDS, getPlaylist, listEntryIds } from '@/application/__tests__/libraryRecords';
import { createTestApplication } from '@/application/__tests__/createTestContext';
import { copyStorage } from '@/application/__tests__/storageFaults';
import { createApplication } from '@/application/createApplication';
import { createPlaylist, renamePlaylist } from '@/application/library/playlists';
import { deleteRecord } from '@/application/storage/saveRecords';

let original;
let storage;

async function restartApplication(serviceOverrides = {}) {
  const { fileStorage, backupFile, keyValueStorage } = original.services;
  const application = createApplication({
    ...createFakeServices(),
    fileStorage,
    backupFile,
    keyValueStorage,
    ...serviceOverrides,
  });
  await jest.advanceTimersByTimeAsync(10);
  return application;
}

function moveToBackground({ services }) {
  services.appLifecycle.emit('background');
}

function failNextBackupRead() {
  jest.spyOn(original.services.backupFile, 'readText').mockImplementationOnce(() => {
    throw new Error('Simulated read failure');
  });
}

function getStatus({ stores }) {
  return stores.storageStatus.getState();
}

function readValues(keyPrefix = '') {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .map(storage.getString);
}

beforeEach(async () => {
  jest.useFakeTimers();
  original = createTestApplication(LIBRARY_RECORDS);
  storage = original.services.keyValueStorage;
  await jest.advanceTimersByTimeAsync(10);
});

describe.each([
  ['malformed JSON', '{"id":"b","tit'],
  ['an invalid field', JSON.stringify({ ...LIBRARY_RECORDS.tracks[1], tempoPercent: 99 })],
])('a track record with %s', (_, invalidJson) => {
  beforeEach(() => storage.setString('tracks/b', invalidJson));

  it('is reported, and the other records load', async () => {
    const application = await restartApplication();

    expect(getStatus(application).invalidRecordCount).toBe(1);
    expect([...application.stores.records.getState().tracks.keys()]).toEqual(['a', 'c']);
  });

  it('is preserved once under the invalidRecord prefix', async () => {
    await restartApplication();
    await restartApplication();

    expect(readValues('invalidRecord/tracks/b/')).toEqual([invalidJson]);
  });

  it('keeps its audio file and its playlist entries', async () => {
    const application = await restartApplication();

    expect(application.services.fileStorage.files.has('audio/b.mp3')).toBe(true);
    expect(listEntryIds(application)).toContain('b1');
  });

  it('is replaced by its copy in the backup', async () => {
    moveToBackground(original);

    const application = await restartApplication();

    expect(application.stores.records.getState().tracks.get('b')).toEqual(
      LIBRARY_RECORDS.tracks[1],
    );
    expect(getStatus(application)).toMatchObject({ restoredRecordCount: 1, invalidRecordCount: 0 });
  });
});

describe('with a backup', () => {
  beforeEach(() => moveToBackground(original));

  it('an intact storage reports nothing', async () => {
    expect(getStatus(await restartApplication())).toMatchObject({
      restoredRecordCount: 0,
      invalidRecordCount: 0,
    });
  });

  it('an empty storage gets every record back', async () => {
    const { tracks, playlists } = original.stores.records.getState();

    const application = await restartApplication({ keyValueStorage: createFakeKeyValueStorage() });

    expect(application.stores.records.getState()).toMatchObject({ tracks, playlists });
  });

  it('an empty storage on a full disk still opens the backup', async () => {
    const keyValueStorage = createFakeKeyValueStorage();
    keyValueStorage.setWritesFailing(true);

    expect(listEntryIds(await restartApplication({ keyValueStorage }))).toHaveLength(4);
  });

  it('a lost key is restored, and a newer edit of another record stays', async () => {
    renamePlaylist(original, 'ride', 'Renamed');
    storage.removeKey('playlists/step');

    const application = await restartApplication();

    expect([getPlaylist(application).name, getPlaylist(application, 'ride').name]).toEqual([
      'Step',
      'Renamed',
    ]);
  });

  it('a storage that lost its last writes gets the newer records of the backup', async () => {
    const { keyValueStorage } = copyStorage(original.services);
    renamePlaylist(original, 'step', 'Renamed');
    moveToBackground(original);

    expect(getPlaylist(await restartApplication({ keyValueStorage })).name).toBe('Renamed');
  });

  it.each([
    ['a backup', moveToBackground, 'Renamed'],
    ['an edit', (application) => renamePlaylist(application, 'step', 'Edited'), 'Edited'],
  ])(
    'a repair that failed on a full disk completes before %s',
    async (_, runWrite, expectedName) => {
      const { keyValueStorage } = copyStorage(original.services);
      renamePlaylist(original, 'step', 'Renamed');
      moveToBackground(original);
      keyValueStorage.setWritesFailing(true);
      const application = await restartApplication({ keyValueStorage });
      keyValueStorage.setWritesFailing(false);

      runWrite(application);

      expect(getPlaylist(await restartApplication({ keyValueStorage })).name).toBe(expectedName);
    },
  );

  it('a truncated backup of an empty storage is reported and preserved', async () => {
    const { backupFile } = original.services;
    const truncatedText = backupFile.readText().slice(0, -2);
    backupFile.writeText(truncatedText);
    storage.getAllKeys().forEach(storage.removeKey);

    const application = await restartApplication();

    expect(getStatus(application).invalidRecordCount).toBe(1);
    expect(readValues('invalidRecord/backup/')).toEqual([truncatedText]);
  });

  it('a record that was deleted after the backup stays deleted', async () => {
    deleteRecord(original, 'playlists', 'step');

    expect(getPlaylist(await restartApplication())).toBeUndefined();
  });

  it('the next backup removes the tombstone of a deleted record', () => {
    deleteRecord(original, 'playlists', 'step');

    moveToBackground(original);

    expect(storage.getAllKeys()).not.toContain('playlists/step');
  });

  it('a temporary read failure does not let the backup replace a newer edit', async () => {
    renamePlaylist(original, 'step', 'Renamed');
    failNextBackupRead();
    await restartApplication();

    expect(getPlaylist(await restartApplication()).name).toBe('Renamed');
  });

  it('an unreadable backup is not replaced by an empty library', async () => {
    const { backupFile } = original.services;
    const expectedText = backupFile.readText();
    failNextBackupRead();

    moveToBackground(await restartApplication({ keyValueStorage: createFakeKeyValueStorage() }));

    expect(backupFile.readText()).toBe(expectedText);
  });
});

describe('without a backup', () => {
  it('an empty storage deletes no audio file', async () => {
    const application = await restartApplication({ keyValueStorage: createFakeKeyValueStorage() });

    expect(await application.services.fileStorage.listFiles('audio')).toHaveLength(3);
  });
});

describe('a newer format version', () => {
  it('is reported', async () => {
    storage.setString('formatVersion', '2');

    expect(getStatus(await restartApplication()).hasNewerFormat).toBe(true);
  });

  it('is reported if only the backup remains', async () => {
    original.services.backupFile.writeText('{"formatVersion":2}');

    expect(
      getStatus(await restartApplication({ keyValueStorage: createFakeKeyValueStorage() }))
        .hasNewerFormat,
    ).toBe(true);
  });

  it('is never overwritten', async () => {
    storage.setString('formatVersion', '2');
    const expectedValues = readValues();

    const application = await restartApplication();
    createPlaylist(application, 'New');
    moveToBackground(application);

    expect(readValues()).toEqual(expectedValues);
    expect(application.services.backupFile.readText()).toBeNull();
  });
});

describe('files', () => {
  it('a track whose file is missing is marked', async () => {
    original.services.fileStorage.files.delete('audio/b.mp3');

    expect(getStatus(await restartApplication()).unavailableTrackIds).toEqual(new Set(['b']));
  });

  it('a track plays from the new location after the document directory moves', async () => {
    original.services.fileStorage.setDocumentUri('file:///new-container/');
    const { playback, services } = await restartApplication();

    playback.startPlayback({ playlistId: 'step' });

    expect(services.playbackEngine.getCurrentItem().fileUri).toBe(
      'file:///new-container/audio/a.mp3',
    );
  });
});
