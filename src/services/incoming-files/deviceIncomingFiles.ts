import { Platform } from 'react-native';
import { createEmitter } from '@/services/emitter';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import type { IncomingFiles } from './IncomingFiles';
import { observeAndroidIntents } from './observeAndroidIntents';
import { observeIosInbox } from './observeIosInbox';

export function createDeviceIncomingFiles(): IncomingFiles {
  const observeFiles = Platform.OS === 'ios' ? observeIosInbox : observeAndroidIntents;
  const emitter = createEmitter<SourceFile[]>();
  let isObserving = false;

  return {
    subscribe: (listener) => {
      const unsubscribe = emitter.subscribe(listener);
      if (!isObserving) {
        isObserving = true;
        void observeFiles((files) => {
          if (files.length > 0) emitter.emit(files);
        });
      }
      return unsubscribe;
    },
  };
}
