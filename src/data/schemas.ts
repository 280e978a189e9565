import { z } from 'zod';
import { PRODUCT_IDS, SKIN_IDS } from '@/domain/entitlements/products';
import type {
  CollectionName,
  CollectionRecords,
  SingletonName,
  Singletons,
} from '@/domain/records';
import {
  LANGUAGE_CODES,
  MAX_CUE_OFFSET_MS,
  PLAYLIST_SORT_KEYS,
  TRACK_SORT_KEYS,
} from '@/domain/settings/settings';
import {
  MAX_ORIGINAL_BPM,
  MAX_TEMPO_PERCENT,
  MIN_ORIGINAL_BPM,
  MIN_TEMPO_PERCENT,
} from '@/domain/tempo/tempo';
import { TIMER_RANGES } from '@/domain/timer/timerPreset';

function createRangeSchema(range: { minimum: number; maximum: number }): z.ZodInt {
  return z.int().min(range.minimum).max(range.maximum);
}

const tempoPercentSchema = z.int().min(MIN_TEMPO_PERCENT).max(MAX_TEMPO_PERCENT);

const trackSchema = z.object({
  id: z.string(),
  fileUri: z.string(),
  source: z.enum(['files', 'musicLibrary']),
  title: z.string(),
  artist: z.string().nullable(),
  artworkUri: z.string().nullable(),
  durationMs: z.number().positive(),
  originalBpm: z.number().min(MIN_ORIGINAL_BPM).max(MAX_ORIGINAL_BPM),
  bpmSource: z.enum(['detected', 'tapped', 'fallback']),
  tempoPercent: tempoPercentSchema,
  favourite: z.boolean(),
  addedAt: z.number(),
  lastPlayedAt: z.number().nullable(),
  beatGridStatus: z.enum(['pending', 'done', 'failed']),
  beatGridOffsetMs: z.number().nullable(),
  blockStartsMs: z.array(z.number()).nullable(),
  blockAnchorsMs: z.array(z.number()),
  markers: z.array(z.object({ id: z.string(), positionMs: z.number(), label: z.string() })),
});

const playlistSchema = z.object({
  id: z.string(),
  name: z.string(),
  favourite: z.boolean(),
  createdAt: z.number(),
  lastPlayedAt: z.number().nullable(),
  tagIds: z.array(z.string()),
  entries: z.array(
    z.object({ id: z.string(), trackId: z.string(), tempoPercent: tempoPercentSchema }),
  ),
});

const timerConfigSchema = z.object({
  workSec: createRangeSchema(TIMER_RANGES.workSec),
  restSec: createRangeSchema(TIMER_RANGES.restSec),
  rounds: createRangeSchema(TIMER_RANGES.rounds),
  prepareSec: createRangeSchema(TIMER_RANGES.prepareSec),
  voice: z.boolean(),
});

const settingsSchema = z.object({
  language: z.enum([...LANGUAGE_CODES, 'system']),
  keepScreenOn: z.boolean(),
  activeSkin: z.enum(SKIN_IDS),
  tempoLocked: z.boolean(),
  cueVolume: z.number().min(0).max(1),
  cueOffsetMs: z.int().min(-MAX_CUE_OFFSET_MS).max(MAX_CUE_OFFSET_MS),
  countdownEnabled: z.boolean(),
  timerConfig: timerConfigSchema,
  playlistSortKey: z.enum(PLAYLIST_SORT_KEYS),
  trackSortKey: z.enum(TRACK_SORT_KEYS),
});

const entitlementCacheSchema = z.object({
  verifiedAt: z.number(),
  clockCheckpoint: z.object({ epochMs: z.number(), elapsedMs: z.number() }).optional(),
  entitlements: z.array(
    z.object({ productId: z.enum(PRODUCT_IDS), owned: z.boolean(), verifiedAt: z.number() }),
  ),
});

const playbackCheckpointSchema = z.object({
  playlistId: z.string(),
  entryId: z.string(),
  positionMs: z.number(),
});

export const COLLECTION_SCHEMAS: { [Name in CollectionName]: z.ZodType<CollectionRecords[Name]> } =
  {
    tracks: trackSchema,
    playlists: playlistSchema,
    tags: z.object({ id: z.string(), name: z.string() }),
    timerPresets: timerConfigSchema.extend({ id: z.string(), name: z.string() }),
  };

export const SINGLETON_SCHEMAS: { [Name in SingletonName]: z.ZodType<Singletons[Name]> } = {
  settings: settingsSchema,
  entitlementCache: entitlementCacheSchema,
  playbackCheckpoint: playbackCheckpointSchema,
};
