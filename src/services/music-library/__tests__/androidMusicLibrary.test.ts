import { Linking, Platform } from 'react-native';
import { createDeviceMusicLibrary } from '@/services/music-library/deviceMusicLibrary';

type Row = Record<string, string | number | null>;

const mockGetPermissions = jest.fn();
const mockRequestPermissions = jest.fn();
let mockRows: Row[] = [];

jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType' },
  MediaType: { AUDIO: 'audio' },
  getPermissionsAsync: mockGetPermissions,
  requestPermissionsAsync: mockRequestPermissions,
  Query: class {
    rows = mockRows;
    eq = (field: string, value: string) =>
      Object.assign(this, { rows: this.rows.filter((row) => row[field] === value) });
    exeForMetadata = () => Promise.resolve(this.rows);
  },
}));
jest.mock('@modules/content-resolver', () => ({
  requireContentResolverModule: () => ({
    queryDetails: () => Promise.resolve({ name: 'Song.mp3', sizeBytes: 9, mimeType: 'audio/mpeg' }),
  }),
}));

const CONTENT_URI = 'content://media/external/audio/media/1';

function createRow(overrides: Row = {}): Row {
  return {
    id: CONTENT_URI,
    mediaType: 'audio',
    filename: 'Song.mp3',
    duration: 1000,
    ...overrides,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('permissions', () => {
  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('requests read access to audio only, and maps granted=%s to %s', async (granted, expected) => {
    mockRequestPermissions.mockResolvedValue({ granted });

    expect(await createDeviceMusicLibrary().requestPermission()).toBe(expected);
    expect(mockRequestPermissions).toHaveBeenCalledWith(false, ['audio']);
  });

  it('checks the permission without a prompt', async () => {
    mockGetPermissions.mockResolvedValue({ granted: true });

    expect(await createDeviceMusicLibrary().hasPermission()).toBe(true);
    expect(mockRequestPermissions).not.toHaveBeenCalled();
  });

  it('opens the system settings', async () => {
    await createDeviceMusicLibrary().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('listItems', () => {
  it('uses the file name without its extension as the title', async () => {
    mockRows = [createRow({ filename: 'Mix v1.2.MP3' })];

    expect(await createDeviceMusicLibrary().listItems()).toMatchObject([{ title: 'Mix v1.2' }]);
  });

  it('reports a duration of 0 where Android 9 reports none', async () => {
    mockRows = [createRow({ duration: null })];

    expect(await createDeviceMusicLibrary().listItems()).toMatchObject([{ durationMs: 0 }]);
  });

  it('excludes other media types', async () => {
    mockRows = [createRow({ mediaType: 'image' })];

    expect(await createDeviceMusicLibrary().listItems()).toEqual([]);
  });
});

describe('exportItem', () => {
  it('resolves to the content URI with its file name and size', async () => {
    mockRows = [createRow()];
    const library = createDeviceMusicLibrary();
    const [item] = await library.listItems();

    expect(await library.exportItem(item)).toEqual({
      file: { uri: CONTENT_URI, name: 'Song.mp3', sizeBytes: 9 },
      tags: null,
    });
  });
});
