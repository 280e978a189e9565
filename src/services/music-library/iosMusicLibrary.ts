import { type MediaItem, requireMusicLibraryModule } from '@modules/music-library';
import type { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { allocateStagingFile, deleteIfExists } from '@/services/file-storage/temporaryCopies';
import type { ExportedMusicLibraryItem, MusicLibrary, MusicLibraryItem } from './MusicLibrary';

const ARTWORK_SIZE_POINTS = 600;
const ARTWORK_JPEG_QUALITY = 0.85;

function getAvailability(mediaItem: MediaItem): MusicLibraryItem['availability'] {
  if (mediaItem.hasProtectedAsset) return 'protected';
  if (mediaItem.assetUrl !== '') return 'available';
  return mediaItem.isCloudItem ? 'cloudOnly' : 'protected';
}

function createItem(mediaItem: MediaItem): MusicLibraryItem {
  return {
    id: mediaItem.persistentId,
    title: mediaItem.title || mediaItem.persistentId,
    artist: mediaItem.artist || null,
    durationMs: Math.round(mediaItem.durationSec * 1000),
    availability: getAvailability(mediaItem),
  };
}

async function exportAsset(assetUrl: string): Promise<File> {
  const file = allocateStagingFile('.m4a');
  // AAC and ALAC are copied unchanged. An M4A file cannot hold MP3 or PCM, so those are encoded.
  const isPassthrough = assetUrl.includes('.m4a?');
  try {
    await requireMusicLibraryModule().exportAsset(assetUrl, file.uri, isPassthrough);
    return file;
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

async function exportItem({ id }: MusicLibraryItem): Promise<ExportedMusicLibraryItem> {
  const nativeModule = requireMusicLibraryModule();
  // The download can have been removed since the item was listed.
  const mediaItem = await nativeModule.getItem(id);
  const { title, artist, availability } = createItem(mediaItem);
  if (availability !== 'available') {
    throw new Error(`Music library item ${id} has availability ${availability}`);
  }

  const artwork = await nativeModule.readArtwork(id, ARTWORK_SIZE_POINTS, ARTWORK_JPEG_QUALITY);
  const file = await exportAsset(mediaItem.assetUrl);
  return {
    file: { uri: file.uri, name: `${title}.m4a`, sizeBytes: file.size },
    tags: {
      title,
      artist,
      album: mediaItem.album || null,
      discNumber: mediaItem.discNumber || null,
      trackNumber: mediaItem.trackNumber || null,
      artwork: artwork.length > 0 ? artwork : null,
    },
  };
}

export function createIosMusicLibrary(): MusicLibrary {
  const nativeModule = requireMusicLibraryModule();
  return {
    requestPermission: async () =>
      (await nativeModule.requestAuthorization()) ? 'granted' : 'denied',
    hasPermission: () => nativeModule.isAuthorized(),
    openSystemSettings: () => Linking.openSettings(),
    listItems: async () => (await nativeModule.listItems()).map(createItem),
    exportItem,
  };
}
