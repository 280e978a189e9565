import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createSourceFile } from '@/services/file-storage/sourceFiles';
import { stageTemporaryCopy } from '@/services/file-storage/temporaryCopies';
import type { FilePicker } from './FilePicker';

/** Android providers also report M4A and AAC files with these types. The import validates each file. */
const ANDROID_MIME_TYPES = ['audio/*', 'video/mp4', 'application/mp4', 'application/octet-stream'];

export function createDeviceFilePicker(): FilePicker {
  let isPickerOpen = false;

  return {
    pickFiles: async () => {
      // getDocumentAsync rejects a concurrent call, which a double tap makes.
      if (isPickerOpen) return [];
      isPickerOpen = true;
      try {
        const { assets } = await getDocumentAsync({
          type: Platform.OS === 'android' ? ANDROID_MIME_TYPES : 'audio/*',
          multiple: true,
          // This copy runs on the main thread, and one failure rejects the whole selection.
          copyToCacheDirectory: false,
        });
        // iOS deletes its copies after about 60 s, before a long import queue reaches them.
        return (assets ?? []).map(({ uri, name, size, mimeType }) =>
          createSourceFile(stageTemporaryCopy(uri), { name, sizeBytes: size, mimeType }),
        );
      } finally {
        isPickerOpen = false;
      }
    },
  };
}
