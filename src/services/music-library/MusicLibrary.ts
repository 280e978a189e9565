import type { SourceFile } from '@/services/file-storage/FileStorage';

export type MusicLibraryItem = {
  id: string;
  title: string;
  artist: string | null;
  durationMs: number;
  availability: 'available' | 'protected' | 'cloudOnly';
};

export type MusicLibraryTags = {
  title: string;
  artist: string | null;
  album: string | null;
  discNumber: number | null;
  trackNumber: number | null;
  /** JPEG data. */
  artwork: Uint8Array | null;
};

export type ExportedMusicLibraryItem = {
  file: SourceFile;
  /** Null when `file` carries its own tags. */
  tags: MusicLibraryTags | null;
};

export type MusicLibrary = {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  listItems: () => Promise<MusicLibraryItem[]>;
  /** Rejects unless `item.availability` is `'available'`. */
  exportItem: (item: MusicLibraryItem) => Promise<ExportedMusicLibraryItem>;
};
