import { createFakeServices } from '@dev/createFakeServices';
import { openStorage } from '@/data/openStorage';
import format1 from './fixtures/format1.json';
import format1Backup from './fixtures/format1Backup.json';

// The fixtures are what released versions wrote. They never change.
describe('format 1', () => {
  let services;

  function listFixtureRecords(collectionName) {
    return Object.entries(format1)
      .filter(([key, record]) => key.startsWith(`${collectionName}/`) && record !== null)
      .map(([, record]) => record);
  }

  beforeEach(() => {
    services = createFakeServices();
    for (const [key, value] of Object.entries(format1))
      services.keyValueStorage.setString(key, JSON.stringify(value));
  });

  it.each(['tracks', 'playlists', 'tags', 'timerPresets'])('opens every field of %s', (name) => {
    expect([...openStorage(services).value.records[name].values()]).toMatchObject(
      listFixtureRecords(name),
    );
  });

  it.each(['settings', 'entitlementCache', 'playbackCheckpoint'])(
    'opens every field of %s',
    (name) => {
      expect(openStorage(services).value.records[name]).toMatchObject(format1[name]);
    },
  );

  it('opens without changing a stored value', () => {
    const { getAllKeys, getString } = services.keyValueStorage;

    openStorage(services);

    expect(
      Object.fromEntries(getAllKeys().map((key) => [key, JSON.parse(getString(key))])),
    ).toEqual(format1);
  });

  it('restores from its backup file', () => {
    const emptyServices = createFakeServices();
    emptyServices.backupFile.writeText(JSON.stringify(format1Backup));

    expect(openStorage(emptyServices).value.records.tags.get('tag-1')).toEqual({
      id: 'tag-1',
      name: 'Seniors',
    });
  });
});
