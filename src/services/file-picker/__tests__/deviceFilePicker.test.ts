import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceFilePicker } from '@/services/file-picker/deviceFilePicker';
import {
  CONTAINER_URI,
  readFile,
  writeFile,
} from '@/services/file-storage/__tests__/mockFileSystem';
import { isTemporaryCopy } from '@/services/file-storage/temporaryCopies';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => require('node:crypto'));

const mockGetDocument = jest.mocked(getDocumentAsync);
const URI = 'content://com.example.drive/document/7';

async function pickAsset(asset: Partial<Record<keyof DocumentPickerAsset, unknown>> = {}) {
  const defaults = { uri: URI, name: 'Song.mp3', size: 9, mimeType: 'audio/mpeg', lastModified: 0 };
  const assets = [{ ...defaults, ...asset } as DocumentPickerAsset];
  mockGetDocument.mockResolvedValue({ canceled: false, assets });
  const [file] = await createDeviceFilePicker().pickFiles();
  return file;
}

beforeEach(() => {
  mockGetDocument.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

describe('pickFiles', () => {
  it('keeps the URI, name and size of a file', async () => {
    const name = '01 Café #1 (100%) v1.2.mp3';

    expect(await pickAsset({ name })).toEqual({ uri: URI, name, sizeBytes: 9 });
  });

  it('resolves to no files when the user cancels', async () => {
    expect(await createDeviceFilePicker().pickFiles()).toEqual([]);
  });

  it('selects multiple files without the cache copy that rejects the whole selection', async () => {
    await pickAsset();

    expect(mockGetDocument).toHaveBeenCalledWith(
      expect.objectContaining({ multiple: true, copyToCacheDirectory: false }),
    );
  });

  it.each(['audio/*', 'video/mp4', 'application/octet-stream'])(
    'offers %s files on Android',
    async (mimeType) => {
      jest.replaceProperty(Platform, 'OS', 'android');

      await pickAsset();

      expect(mockGetDocument.mock.lastCall?.[0]?.type).toContain(mimeType);
    },
  );

  it.each([null, undefined, 0, -1])('treats size %s as unknown', async (size) => {
    expect(await pickAsset({ size })).toMatchObject({ sizeBytes: null });
  });

  it.each([
    ['Mix 2024.10', 'audio/mpeg', 'Mix 2024.10.mp3'],
    ['Song', 'audio/x-m4a', 'Song.m4a'],
    ['Song', 'audio/mp4a-latm', 'Song.m4a'],
    ['Song', 'audio/aac-adts', 'Song.aac'],
    ['Song', 'audio/x-wav', 'Song.wav'],
    ['Song.m4p', 'audio/mp4', 'Song.m4p'],
    ['Song', 'audio/ogg', 'Song'],
  ])('names "%s" of type %s "%s"', async (name, mimeType, expectedName) => {
    expect(await pickAsset({ name, mimeType })).toMatchObject({ name: expectedName });
  });

  it('opens one picker for two concurrent calls', async () => {
    const picker = createDeviceFilePicker();

    await Promise.all([picker.pickFiles(), picker.pickFiles()]);

    expect(mockGetDocument).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failure', async () => {
    const picker = createDeviceFilePicker();
    mockGetDocument.mockRejectedValueOnce(new Error('Failed to read document details'));
    await expect(picker.pickFiles()).rejects.toThrow('document details');

    await picker.pickFiles();

    expect(mockGetDocument).toHaveBeenCalledTimes(2);
  });
});

describe('the copy that iOS makes of a picked file', () => {
  const INBOX_URI = `${CONTAINER_URI}tmp/com.fourcount.app-Inbox/`;

  it('is readable after iOS deletes the directory that it was in', async () => {
    const file = await pickAsset({ uri: writeFile(`${INBOX_URI}Song.mp3`) });

    new Directory(INBOX_URI).delete();

    expect(readFile(file.uri)).toBe('audio');
  });

  it('is not replaced by a later file of the same name', async () => {
    const firstFile = await pickAsset({ uri: writeFile(`${INBOX_URI}01.mp3`, 'first') });

    await pickAsset({ uri: writeFile(`${INBOX_URI}01.mp3`, 'second') });

    expect(readFile(firstFile.uri)).toBe('first');
  });

  it('stays a temporary copy, which the import moves or deletes', async () => {
    const file = await pickAsset({ uri: writeFile(`${INBOX_URI}Song.mp3`) });

    expect(isTemporaryCopy(file.uri)).toBe(true);
  });

  it('keeps its URI when it cannot be moved', async () => {
    const uri = `${INBOX_URI}Missing.mp3`;

    expect(await pickAsset({ uri })).toMatchObject({ uri });
  });
});
