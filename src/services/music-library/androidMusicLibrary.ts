import type { AssetMetadata } from 'expo-media-library';
import { Linking } from 'react-native';
import { FILE_EXTENSION_PATTERN, queryContentSource } from '@/services/file-storage/sourceFiles';
import type { MusicLibrary, MusicLibraryItem } from './MusicLibrary';

// expo-media-library is imported on use: iOS builds do not link it, so its import throws there.

const IS_WRITE_ONLY = false;

function createItem({ id, filename, duration }: AssetMetadata): MusicLibraryItem {
  return {
    id,
    title: filename?.replace(FILE_EXTENSION_PATTERN, '') ?? id,
    artist: null,
    durationMs: duration ?? 0,
    availability: 'available',
  };
}

async function listItems(): Promise<MusicLibraryItem[]> {
  const { AssetField, MediaType, Query } = await import('expo-media-library');
  // A Query cannot sort by a unique column, so pages of it could repeat or omit a row.
  const assets = await new Query().eq(AssetField.MEDIA_TYPE, MediaType.AUDIO).exeForMetadata();
  return assets.map(createItem);
}

/** An item's id is the content URI of an ordinary file, which carries its own tags. */
export function createAndroidMusicLibrary(): MusicLibrary {
  return {
    requestPermission: async () => {
      const { requestPermissionsAsync } = await import('expo-media-library');
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, ['audio']);
      return granted ? 'granted' : 'denied';
    },
    hasPermission: async () => {
      const { getPermissionsAsync } = await import('expo-media-library');
      const { granted } = await getPermissionsAsync(IS_WRITE_ONLY, ['audio']);
      return granted;
    },
    openSystemSettings: () => Linking.openSettings(),
    listItems,
    exportItem: async (item) => ({ file: await queryContentSource(item.id), tags: null }),
  };
}
