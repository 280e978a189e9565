import type { SkinId } from '@/domain/entitlements/products';
import { TABATA_TIMER_CONFIG, type TimerConfig } from '@/domain/timer/timerPreset';

export const LANGUAGE_CODES = [
  'en',
  'fr',
  'es',
  'de',
  'it',
  'pt',
  'nl',
  'pl',
  'ru',
  'el',
  'ja',
] as const;
export const PLAYLIST_SORT_KEYS = ['name', 'dateAdded', 'lastPlayed'] as const;
export const TRACK_SORT_KEYS = [...PLAYLIST_SORT_KEYS, 'bpm'] as const;
export const MAX_CUE_OFFSET_MS = 500;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];
export type PlaylistSortKey = (typeof PLAYLIST_SORT_KEYS)[number];
export type TrackSortKey = (typeof TRACK_SORT_KEYS)[number];

export type Settings = {
  language: LanguageCode | 'system';
  /** The initial value of Player's keep-screen-on toggle. */
  keepScreenOn: boolean;
  activeSkin: SkinId;
  tempoLocked: boolean;
  /** From 0 to 1. */
  cueVolume: number;
  /** Added to the start time of every cue: a negative value plays cues earlier. */
  cueOffsetMs: number;
  countdownEnabled: boolean;
  /** The configuration that Timer setup opens with. */
  timerConfig: TimerConfig;
  playlistSortKey: PlaylistSortKey;
  trackSortKey: TrackSortKey;
};

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  keepScreenOn: true,
  activeSkin: 'default',
  tempoLocked: false,
  cueVolume: 1,
  cueOffsetMs: 0,
  countdownEnabled: false,
  timerConfig: TABATA_TIMER_CONFIG,
  playlistSortKey: 'name',
  trackSortKey: 'name',
};
