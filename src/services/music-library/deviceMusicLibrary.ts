import { Platform } from 'react-native';
import { createAndroidMusicLibrary } from './androidMusicLibrary';
import { createIosMusicLibrary } from './iosMusicLibrary';
import type { MusicLibrary } from './MusicLibrary';

export function createDeviceMusicLibrary(): MusicLibrary {
  return Platform.OS === 'ios' ? createIosMusicLibrary() : createAndroidMusicLibrary();
}
