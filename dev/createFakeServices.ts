import type { AppLifecycleEvent } from '@/services/app-lifecycle/AppLifecycle';
import { createEmitter } from '@/services/emitter';
import type { Services } from '@/services/Services';
import { createFakeAudioDecoder } from './fakeAudioDecoder';
import { createFakeBackupFile } from './fakeBackupFile';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakePlaybackEngine } from './fakePlaybackEngine';

/** Returns in-memory services for tests and benchmarks. They run in plain Node. */
export function createFakeServices(): Partial<Services> {
  const clock = createFakeClock();
  let idCount = 0;
  return {
    appLifecycle: createEmitter<AppLifecycleEvent>(),
    audioDecoder: createFakeAudioDecoder(),
    backupFile: createFakeBackupFile(createFakeKeyValueStorage()),
    billing: createFakeBilling(createFakeKeyValueStorage()),
    clock,
    fileStorage: createFakeFileStorage(),
    playbackEngine: createFakePlaybackEngine(clock),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    createId: () => `id-${++idCount}`,
    getSystemLanguageTags: () => ['en-GB'],
  };
}
