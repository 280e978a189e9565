import { AppState } from 'react-native';
import { createEmitter } from '@/services/emitter';
import type { AppLifecycle, AppLifecycleEvent } from './AppLifecycle';

/** Ignores iOS's `inactive` state, in which the app is visible behind a system sheet. */
export function createDeviceAppLifecycle(): AppLifecycle {
  const emitter = createEmitter<AppLifecycleEvent>();
  let isInBackground = AppState.currentState === 'background';

  AppState.addEventListener('change', (state) => {
    if (state === 'background' && !isInBackground) {
      isInBackground = true;
      emitter.emit('background');
    } else if (state === 'active' && isInBackground) {
      isInBackground = false;
      emitter.emit('foreground');
    }
  });

  return { subscribe: emitter.subscribe };
}
