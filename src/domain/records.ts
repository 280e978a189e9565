import type { EntitlementCache } from './entitlements/entitlementCache';
import type { PlaybackCheckpoint } from './playback/playbackCheckpoint';
import type { Playlist } from './playlists/playlist';
import type { Tag } from './playlists/tag';
import { DEFAULT_SETTINGS, type Settings } from './settings/settings';
import type { TimerPreset } from './timer/timerPreset';
import type { Track } from './tracks/track';

/** The record type of each collection. */
export type CollectionRecords = {
  tracks: Track;
  playlists: Playlist;
  tags: Tag;
  timerPresets: TimerPreset;
};

export type Singletons = {
  settings: Settings;
  entitlementCache: EntitlementCache | null;
  playbackCheckpoint: PlaybackCheckpoint | null;
};

export const COLLECTION_NAMES = ['tracks', 'playlists', 'tags', 'timerPresets'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type SingletonName = keyof Singletons;

/** Each collection maps record IDs to records. */
export type Collections = {
  [Name in CollectionName]: ReadonlyMap<string, CollectionRecords[Name]>;
};

/** Everything that the app stores, except audio and artwork files. */
export type Records = Collections & Singletons;

export const EMPTY_RECORDS: Records = {
  tracks: new Map(),
  playlists: new Map(),
  tags: new Map(),
  timerPresets: new Map(),
  settings: DEFAULT_SETTINGS,
  entitlementCache: null,
  playbackCheckpoint: null,
};
