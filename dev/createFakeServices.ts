import type { AppLifecycleEvent } from '@/services/app-lifecycle/AppLifecycle';
import { createEmitter } from '@/services/emitter';
import type { Services } from '@/services/Services';
import { createFakeClock } from './fakeClock';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';

/** Returns in-memory services for tests and benchmarks. They run in plain Node. */
export function createFakeServices(): Partial<Services> {
  let idCount = 0;
  return {
    appLifecycle: createEmitter<AppLifecycleEvent>(),
    clock: createFakeClock(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    createId: () => `id-${++idCount}`,
    getSystemLanguageTags: () => ['en-GB'],
  };
}
