import type { MediaItem } from '@modules/music-library';
import { File } from 'expo-file-system';
import { readFile, resetFileSystem } from '@/services/file-storage/__tests__/mockFileSystem';
import { isTemporaryCopy } from '@/services/file-storage/temporaryCopies';
import { createDeviceMusicLibrary } from '@/services/music-library/deviceMusicLibrary';

const mockModule = {
  isAuthorized: jest.fn(),
  requestAuthorization: jest.fn(),
  listItems: jest.fn(),
  getItem: jest.fn(),
  readArtwork: jest.fn(),
  exportAsset: jest.fn(),
};
jest.mock('@modules/music-library', () => ({ requireMusicLibraryModule: () => mockModule }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-media-library', () => {
  throw new Error("Cannot find native module 'ExpoMediaLibraryNext'");
});

const MEDIA_ITEM: MediaItem = {
  persistentId: '18446744073709551615',
  title: 'AC/DC #1',
  artist: 'Northline',
  album: 'Sprints',
  discNumber: 1,
  trackNumber: 4,
  durationSec: 200.0006,
  assetUrl: 'ipod-library://item/item.m4a?id=1',
  hasProtectedAsset: false,
  isCloudItem: false,
};

async function listItem(overrides: Partial<MediaItem> = {}) {
  const mediaItem = { ...MEDIA_ITEM, ...overrides };
  mockModule.listItems.mockResolvedValue([mediaItem]);
  mockModule.getItem.mockResolvedValue(mediaItem);
  const [item] = await createDeviceMusicLibrary().listItems();
  return item;
}

async function exportItem(overrides: Partial<MediaItem> = {}) {
  return createDeviceMusicLibrary().exportItem(await listItem(overrides));
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  mockModule.readArtwork.mockResolvedValue(new Uint8Array());
  mockModule.exportAsset.mockImplementation(async (_, uri) => new File(uri).write('audio'));
});

describe('permissions', () => {
  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps isAuthorized=%s to %s', async (isAuthorized, expected) => {
    mockModule.requestAuthorization.mockResolvedValue(isAuthorized);

    expect(await createDeviceMusicLibrary().requestPermission()).toBe(expected);
  });

  it('checks the permission without a prompt', async () => {
    mockModule.isAuthorized.mockResolvedValue(false);

    expect(await createDeviceMusicLibrary().hasPermission()).toBe(false);
    expect(mockModule.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('listItems', () => {
  it('keeps the 64-bit id as a string and rounds the duration', async () => {
    expect(await listItem()).toMatchObject({ id: '18446744073709551615', durationMs: 200_001 });
  });

  it.each([
    ['a downloaded purchase', 'available', { isCloudItem: true }],
    ['a purchase that is not downloaded', 'cloudOnly', { isCloudItem: true, assetUrl: '' }],
    ['a subscription download', 'protected', { hasProtectedAsset: true }],
    ['a local item without an asset', 'protected', { assetUrl: '' }],
  ])('marks %s as %s', async (_, availability, overrides) => {
    expect(await listItem(overrides)).toMatchObject({ availability });
  });
});

describe('exportItem', () => {
  it('exports a temporary copy that is named after the title', async () => {
    const { file } = await exportItem();

    expect(file).toMatchObject({ name: 'AC/DC #1.m4a', sizeBytes: 5 });
    expect(isTemporaryCopy(file.uri)).toBe(true);
  });

  it('takes the tags and artwork from the library', async () => {
    const artwork = Uint8Array.of(0xff, 0xd8);
    mockModule.readArtwork.mockResolvedValue(artwork);

    expect((await exportItem()).tags).toEqual({
      title: 'AC/DC #1',
      artist: 'Northline',
      album: 'Sprints',
      discNumber: 1,
      trackNumber: 4,
      artwork,
    });
  });

  it('maps unknown tags to null', async () => {
    const { tags } = await exportItem({ artist: '', album: '', discNumber: 0, trackNumber: 0 });

    expect(tags).toMatchObject({
      artist: null,
      album: null,
      discNumber: null,
      trackNumber: null,
      artwork: null,
    });
  });

  it.each([
    ['m4a', true],
    ['mp3', false],
    ['wav', false],
  ])('exports an %s asset with isPassthrough=%s', async (extension, isPassthrough) => {
    const assetUrl = `ipod-library://item/item.${extension}?id=1`;

    const { file } = await exportItem({ assetUrl });

    expect(mockModule.exportAsset).toHaveBeenCalledWith(assetUrl, file.uri, isPassthrough);
  });

  it('rejects a protected item', async () => {
    await expect(exportItem({ hasProtectedAsset: true })).rejects.toThrow('protected');
  });

  it('rejects an item whose download was removed after it was listed', async () => {
    const item = await listItem();
    mockModule.getItem.mockResolvedValue({ ...MEDIA_ITEM, assetUrl: '', isCloudItem: true });

    await expect(createDeviceMusicLibrary().exportItem(item)).rejects.toThrow('cloudOnly');
  });

  it('deletes the partial file of a failed export', async () => {
    mockModule.exportAsset.mockImplementation(async (_, uri) => {
      new File(uri).write('au');
      throw new Error('Disk Full');
    });

    await expect(exportItem()).rejects.toThrow('Disk Full');
    expect(readFile(mockModule.exportAsset.mock.lastCall[1])).toBeNull();
  });
});
