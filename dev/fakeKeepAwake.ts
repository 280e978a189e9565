import type { KeepAwake } from '@/services/keep-awake/KeepAwake';

export type FakeKeepAwake = KeepAwake & { isEnabled: () => boolean };

export function createFakeKeepAwake(): FakeKeepAwake {
  let isCurrentlyEnabled = false;
  return {
    isEnabled: () => isCurrentlyEnabled,
    setEnabled: (isEnabled) => {
      isCurrentlyEnabled = isEnabled;
    },
  };
}
