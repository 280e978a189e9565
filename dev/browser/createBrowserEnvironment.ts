import type { DevEnvironment } from '@dev/DevEnvironment';
import { createFakeBackupFile } from '@dev/fakeBackupFile';
import { createFakeBilling } from '@dev/fakeBilling';
import { createFakeClock } from '@dev/fakeClock';
import { createFakeKeepAwake } from '@dev/fakeKeepAwake';
import { createFakeMusicLibrary } from '@dev/fakeMusicLibrary';
import { createFakeNetworkMonitor } from '@dev/fakeNetworkMonitor';
import { createSystemServices } from '@/services/createSystemServices';
import { createBrowserAudioDecoder } from './browserAudioDecoder';
import { createBrowserCuePlayer } from './browserCuePlayer';
import { createBrowserFilePicker } from './browserFilePicker';
import { createBrowserFileStorage, createBrowserSource } from './browserFileStorage';
import { createBrowserIncomingFiles } from './browserIncomingFiles';
import { createBrowserKeyValueStorage } from './browserKeyValueStorage';
import { createBrowserPlaybackEngine } from './browserPlaybackEngine';
import { createBrowserSpeechRenderer } from './browserSpeechRenderer';
import { matchPhoneBehaviour } from './matchPhoneBehaviour';

export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  matchPhoneBehaviour();
  const fakeStorage = createBrowserKeyValueStorage('fakes');
  const billing = createFakeBilling(fakeStorage);
  const browser = {
    clock: createFakeClock(),
    musicLibrary: createFakeMusicLibrary((name, bytes) =>
      createBrowserSource(new File([new Uint8Array(bytes)], name)),
    ),
    networkMonitor: createFakeNetworkMonitor(),
  };

  return {
    fakes: { billing, browser },
    services: {
      ...createSystemServices(),
      ...browser,
      audioDecoder: createBrowserAudioDecoder(),
      backupFile: createFakeBackupFile(fakeStorage),
      billing,
      cuePlayer: createBrowserCuePlayer(),
      filePicker: createBrowserFilePicker(),
      fileStorage: await createBrowserFileStorage(),
      incomingFiles: createBrowserIncomingFiles(),
      keepAwake: createFakeKeepAwake(),
      keyValueStorage: createBrowserKeyValueStorage('records'),
      playbackEngine: createBrowserPlaybackEngine(browser.clock),
      speechRenderer: createBrowserSpeechRenderer(),
    },
  };
}
