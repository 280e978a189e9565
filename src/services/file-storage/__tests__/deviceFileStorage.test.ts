import { File } from 'expo-file-system';
import { createDeviceFileStorage } from '@/services/file-storage/deviceFileStorage';
import { CONTAINER_URI, readFile, resetFileSystem, writeFile } from './mockFileSystem';

const mockCopyToFile = jest.fn();
jest.mock('@modules/content-resolver', () => ({
  requireContentResolverModule: () => ({ copyToFile: mockCopyToFile }),
}));

const CONTENT_URI = 'content://com.example.drive/document/acc%3D1%3Bdoc%3D7';
const PATH = 'audio/1.mp3';
const FILE_URI = `${CONTAINER_URI}document/audio/1.mp3`;
const TEMPORARY_URIS = [
  `${CONTAINER_URI}tmp/com.fourcount.app-Inbox/Song.mp3`,
  `${CONTAINER_URI}document/Inbox/Caf%C3%A9%20%231%20(100%25).mp3`,
  `${CONTAINER_URI}cache/staging/1.m4a`,
  'file:///private/mock/tmp/com.fourcount.app-Inbox/Song.mp3',
];
const PERMANENT_URIS = [
  'file:///shared/tmp/Inbox/Song.mp3',
  `${CONTAINER_URI}document/audio/2.mp3`,
  `${CONTAINER_URI}tmp-2/Song.mp3`,
  `${CONTAINER_URI}cache/../document/audio/2.mp3`,
];

const storage = createDeviceFileStorage();

function createSource(uri: string, sizeBytes: number | null = 5) {
  return { uri, name: 'Song.mp3', sizeBytes };
}

beforeEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
  mockCopyToFile.mockImplementation(async (_, destinationUri) => {
    new File(destinationUri).write('audio');
  });
});

describe('resolveUri', () => {
  it('resolves a path against the document directory', () => {
    expect(storage.resolveUri(PATH)).toBe(FILE_URI);
  });
});

describe('importFile', () => {
  it('copies a pipe-backed content URI, which File.copy would leave empty', async () => {
    jest
      .spyOn(File.prototype, 'copy')
      .mockImplementation(async ({ uri }) => void writeFile(uri, ''));

    await storage.importFile(createSource(CONTENT_URI, null), PATH);

    expect(mockCopyToFile).toHaveBeenLastCalledWith(CONTENT_URI, FILE_URI);
    expect(readFile(FILE_URI)).toBe('audio');
  });

  it('rejects a copy that is shorter than the reported size', async () => {
    const result = storage.importFile(createSource(CONTENT_URI, 9), PATH);

    await expect(result).rejects.toThrow('Copied 5 of 9 bytes');
  });

  it('rejects when the disk is full', async () => {
    mockCopyToFile.mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(storage.importFile(createSource(CONTENT_URI), PATH)).rejects.toThrow('ENOSPC');
  });

  it.each(TEMPORARY_URIS)('moves the temporary copy %s', async (uri) => {
    await storage.importFile(createSource(writeFile(uri)), PATH);

    expect([readFile(uri), readFile(FILE_URI)]).toEqual([null, 'audio']);
  });

  it.each(PERMANENT_URIS)('copies and keeps %s', async (uri) => {
    await storage.importFile(createSource(writeFile(uri)), PATH);

    expect([readFile(uri), readFile(FILE_URI)]).toEqual(['audio', 'audio']);
  });

  it('replaces an existing file', async () => {
    writeFile(FILE_URI, 'previous audio');

    await storage.importFile(createSource(writeFile(`${CONTAINER_URI}tmp/Song.mp3`)), PATH);

    expect(readFile(FILE_URI)).toBe('audio');
  });
});

describe('releaseSource', () => {
  it.each(TEMPORARY_URIS)('deletes the temporary copy %s', async (uri) => {
    await storage.releaseSource(createSource(writeFile(uri)));

    expect(readFile(uri)).toBeNull();
  });

  it.each([...PERMANENT_URIS, CONTENT_URI])('keeps %s', async (uri) => {
    await storage.releaseSource(createSource(writeFile(uri)));

    expect(readFile(uri)).toBe('audio');
  });

  it('keeps the imported file of a source that was moved', async () => {
    const source = createSource(writeFile(`${CONTAINER_URI}tmp/Song.mp3`));
    await storage.importFile(source, PATH);

    await storage.releaseSource(source);

    expect(readFile(FILE_URI)).toBe('audio');
  });
});

describe('openReader', () => {
  it('reads at offsets in any order, and fewer bytes at the end of the file', async () => {
    writeFile(FILE_URI, '\x00\x01\x02\x03\x04');

    const reader = await storage.openReader(PATH);

    expect(reader.sizeBytes).toBe(5);
    expect([...(await reader.readBytes(3, 10))]).toEqual([3, 4]);
    expect([...(await reader.readBytes(1, 2))]).toEqual([1, 2]);
  });

  it('rejects for a missing file', async () => {
    await expect(storage.openReader(PATH)).rejects.toThrow('does not exist');
  });

  it('closes the file handle', async () => {
    writeFile(FILE_URI);
    const reader = await storage.openReader(PATH);

    await reader.close();

    await expect(reader.readBytes(0, 1)).rejects.toThrow('closed');
  });
});

describe('openWriter', () => {
  it('appends chunks in a directory that it creates', async () => {
    const writer = await storage.openWriter(PATH);
    await writer.writeBytes(new TextEncoder().encode('au'));
    await writer.writeBytes(new TextEncoder().encode('dio'));
    await writer.close();

    expect(readFile(FILE_URI)).toBe('audio');
  });

  it('truncates an existing file', async () => {
    writeFile(FILE_URI);

    await storage.openWriter(PATH);

    expect(readFile(FILE_URI)).toBe('');
  });
});

describe('moveFile', () => {
  it('creates the destination directory', async () => {
    const sourceUri = writeFile(storage.resolveUri('temporary/1.mp3'));

    await storage.moveFile('temporary/1.mp3', PATH);

    expect([readFile(sourceUri), readFile(FILE_URI)]).toEqual([null, 'audio']);
  });

  it('replaces an existing file', async () => {
    writeFile(storage.resolveUri('temporary/1.mp3'));
    writeFile(FILE_URI, 'previous audio');

    await storage.moveFile('temporary/1.mp3', PATH);

    expect(readFile(FILE_URI)).toBe('audio');
  });

  it('keeps the destination when the source is missing', async () => {
    writeFile(FILE_URI);
    jest.spyOn(File.prototype, 'move').mockImplementation(async (destination) => {
      destination.delete();
      throw new Error('File does not exist');
    });

    await expect(storage.moveFile('temporary/1.mp3', PATH)).rejects.toThrow('does not exist');
    expect(readFile(FILE_URI)).toBe('audio');
  });
});

describe('deleteFile', () => {
  it('deletes a file', async () => {
    writeFile(FILE_URI);

    await storage.deleteFile(PATH);

    expect(readFile(FILE_URI)).toBeNull();
  });

  it('resolves for a missing file', async () => {
    await expect(storage.deleteFile(PATH)).resolves.toBeUndefined();
  });
});

describe('listFiles', () => {
  it('lists the relative paths of files, without subdirectories', async () => {
    writeFile(FILE_URI);
    writeFile(storage.resolveUri('audio/nested/2.mp3'));

    expect(await storage.listFiles('audio')).toEqual([PATH]);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await storage.listFiles('audio')).toEqual([]);
  });
});

describe('getAvailableBytes', () => {
  it('resolves to the free disk space', async () => {
    expect(await storage.getAvailableBytes()).toBe(500_000_000);
  });
});
