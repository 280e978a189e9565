import type { AppLifecycleEvent } from '@/services/app-lifecycle/AppLifecycle';
import { createEmitter } from '@/services/emitter';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import type { Services } from '@/services/Services';
import { createFakeAudioDecoder } from './fakeAudioDecoder';
import { createFakeBackupFile } from './fakeBackupFile';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeCuePlayer } from './fakeCuePlayer';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeMusicLibrary } from './fakeMusicLibrary';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakePlaybackEngine } from './fakePlaybackEngine';
import { createFakeSpeechRenderer } from './fakeSpeechRenderer';

/** Returns in-memory services for tests and benchmarks. They run in plain Node. */
export function createFakeServices(): Services {
  const clock = createFakeClock();
  const fileStorage = createFakeFileStorage();
  let idCount = 0;
  return {
    appLifecycle: createEmitter<AppLifecycleEvent>(),
    audioDecoder: createFakeAudioDecoder(),
    backupFile: createFakeBackupFile(createFakeKeyValueStorage()),
    billing: createFakeBilling(createFakeKeyValueStorage()),
    clock,
    cuePlayer: createFakeCuePlayer(clock),
    filePicker: { pickFiles: () => Promise.resolve([]) },
    fileStorage,
    incomingFiles: createEmitter<SourceFile[]>(),
    musicLibrary: createFakeMusicLibrary(fileStorage.addSource),
    speechRenderer: createFakeSpeechRenderer(),
    playbackEngine: createFakePlaybackEngine(clock),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    createId: () => `id-${++idCount}`,
    getSystemLanguageTags: () => ['en-GB'],
  };
}
