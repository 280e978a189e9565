import { setImmediate as flushPromises } from 'node:timers/promises';
import { Directory } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import {
  CONTAINER_URI,
  readFile,
  resetFileSystem,
  writeFile,
} from '@/services/file-storage/__tests__/mockFileSystem';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import { createDeviceIncomingFiles } from '@/services/incoming-files/deviceIncomingFiles';

const mockModule = { takeIntents: jest.fn(), addListener: jest.fn(), queryDetails: jest.fn() };
jest.mock('@modules/content-resolver', () => ({ requireContentResolverModule: () => mockModule }));
jest.mock('expo-crypto', () => require('node:crypto'));

async function collectBatches(incomingFiles = createDeviceIncomingFiles()) {
  const batches: SourceFile[][] = [];
  incomingFiles.subscribe((files) => batches.push(files));
  await flushPromises();
  return batches;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const INBOX_URI = `${CONTAINER_URI}document/Inbox/`;

  function openUrl(url: string) {
    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    resetFileSystem();
  });

  it('emits a file that is opened while the app runs, with its decoded name', async () => {
    const batches = await collectBatches();

    openUrl(writeFile(`${INBOX_URI}Caf%C3%A9%20%231%20(100%25).mp3`));

    expect(batches).toMatchObject([[{ name: 'Café #1 (100%).mp3', sizeBytes: 5 }]]);
  });

  it('moves the file out of the Inbox', async () => {
    const url = writeFile(`${INBOX_URI}a.mp3`);

    const batches = await collectBatches();

    expect([readFile(url), readFile(batches[0][0].uri)]).toEqual([null, 'audio']);
  });

  it('emits all the files that launched the app as one batch', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(writeFile(`${INBOX_URI}a.mp3`));
    writeFile(`${INBOX_URI}b.mp3`);

    expect(await collectBatches()).toMatchObject([[{ name: 'a.mp3' }, { name: 'b.mp3' }]]);
  });

  it('emits a launch file that iOS copied to the tmp directory', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(writeFile(`${CONTAINER_URI}tmp/a.mp3`));

    expect(await collectBatches()).toMatchObject([[{ name: 'a.mp3' }]]);
  });

  it('ignores the url event that repeats the launch file', async () => {
    const url = writeFile(`${INBOX_URI}a.mp3`);
    const batches = await collectBatches();

    openUrl(url);

    expect(batches).toHaveLength(1);
  });

  it('keeps two files that arrive at the same URL', async () => {
    const batches = await collectBatches();

    openUrl(writeFile(`${INBOX_URI}a.mp3`, 'first'));
    openUrl(writeFile(`${INBOX_URI}a.mp3`, 'second'));

    expect(batches.flat().map(({ uri }) => readFile(uri))).toEqual(['first', 'second']);
  });

  it('emits the Inbox URL when a full disk prevents the move', async () => {
    const uri = writeFile(`${INBOX_URI}a.mp3`);
    jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    expect(await collectBatches()).toEqual([[{ uri, name: 'a.mp3', sizeBytes: 5 }]]);
  });

  it('deletes the staged files of the previous process', async () => {
    const uri = writeFile(`${CONTAINER_URI}cache/staging/1`);

    await collectBatches();

    expect(readFile(uri)).toBeNull();
  });

  it('ignores a development client URL', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('exp+fourcount://expo-development-client');

    expect(await collectBatches()).toEqual([]);
  });
});

describe('on Android', () => {
  const CONTENT_URI = 'content://media/external/audio/media/42';
  const intents: { uris: string[]; isFromHistory: boolean }[] = [];

  async function receiveIntent(uris: string[], { isFromHistory = false } = {}) {
    intents.push({ uris, isFromHistory });
    mockModule.addListener.mock.lastCall?.[1]();
    await flushPromises();
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockModule.addListener.mockReset();
    mockModule.takeIntents.mockImplementation(() => intents.splice(0));
    mockModule.queryDetails.mockResolvedValue({
      name: 'Café #1 (100%).mp3',
      sizeBytes: 9,
      mimeType: 'audio/mpeg',
    });
  });

  it("emits the launch file with the provider's name and size", async () => {
    await receiveIntent([CONTENT_URI]);

    expect(await collectBatches()).toEqual([
      [{ uri: CONTENT_URI, name: 'Café #1 (100%).mp3', sizeBytes: 9 }],
    ]);
  });

  it('does not repeat the launch file for a second subscriber', async () => {
    const incomingFiles = createDeviceIncomingFiles();
    await receiveIntent([CONTENT_URI]);
    await collectBatches(incomingFiles);

    expect(await collectBatches(incomingFiles)).toEqual([]);
  });

  it('emits files that are shared while the app runs as one batch', async () => {
    const batches = await collectBatches();

    await receiveIntent(['content://files/1', 'content://files/2']);

    expect(batches).toMatchObject([[{ uri: 'content://files/1' }, { uri: 'content://files/2' }]]);
  });

  it('emits the whole batch when the query for one file fails', async () => {
    mockModule.queryDetails.mockRejectedValueOnce(new Error('Permission Denial'));
    await receiveIntent(['content://files/a.mp3', CONTENT_URI]);

    expect(await collectBatches()).toMatchObject([
      [{ name: 'a.mp3', sizeBytes: null }, { sizeBytes: 9 }],
    ]);
  });

  it.each([
    ['content://files/Caf%C3%A9%20%231.mp3', 'Café #1.mp3'],
    ['content://files/document/primary%3AMusic%2FSong.mp3', 'Song.mp3'],
    ['content://files/100%.mp3', '100%.mp3'],
    ['content://files/7', '7.mp3'],
  ])('names %s "%s" when its provider reports no name', async (uri, expectedName) => {
    mockModule.queryDetails.mockResolvedValue({
      name: null,
      sizeBytes: null,
      mimeType: 'audio/mpeg',
    });
    await receiveIntent([uri]);

    expect(await collectBatches()).toMatchObject([[{ name: expectedName }]]);
  });

  it('ignores an intent that Android repeats from Recents', async () => {
    await receiveIntent([CONTENT_URI], { isFromHistory: true });

    expect(await collectBatches()).toEqual([]);
  });

  it.each(['exp+fourcount://expo-development-client', 'trackplayer://notification.click'])(
    'ignores %s',
    async (uri) => {
      await receiveIntent([uri]);

      expect(await collectBatches()).toEqual([]);
    },
  );
});
