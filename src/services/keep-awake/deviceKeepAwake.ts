import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './KeepAwake';

const KEEP_AWAKE_TAG = 'player';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    setEnabled: (isEnabled) => {
      // Android rejects a deactivation without an Activity and keeps the tag, and it sets the
      // window flag only for the first tag. Removing the tag first makes every activation work.
      const requests = [deactivateKeepAwake(KEEP_AWAKE_TAG)];
      if (isEnabled) requests.push(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
      Promise.all(requests).catch((error: unknown) =>
        console.warn(`KeepAwake.setEnabled(${isEnabled}) failed`, error),
      );
    },
  };
}
