import type { Services } from '@/services/Services';
import type { FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import type { FakeMusicLibrary } from './fakeMusicLibrary';
import type { FakeNetworkMonitor } from './fakeNetworkMonitor';

/** The fakes that the dev menu controls. On a phone only billing is fake. */
export type SwitchableFakes = {
  billing: FakeBilling;
  browser?: {
    clock: FakeClock;
    musicLibrary: FakeMusicLibrary;
    networkMonitor: FakeNetworkMonitor;
  };
};

export type DevEnvironment = { services: Services; fakes: SwitchableFakes };
