import type { BpmRange } from '@/domain/tempo/tempo';

export const MAX_TAG_NAME_LENGTH = 20;

/** Preset tags are not stored: their names are translated. */
export const PRESET_TAG_IDS = [
  'cardio',
  'strength',
  'pilates',
  'cycling',
  'step',
  'stretching',
] as const;

/** The usual tempo of the class formats that have one, by preset tag ID. */
export const USUAL_BPM_RANGES: ReadonlyMap<string, BpmRange> = new Map([
  ['step', { minimumBpm: 118, maximumBpm: 128 }],
  ['cardio', { minimumBpm: 134, maximumBpm: 158 }],
  ['strength', { minimumBpm: 100, maximumBpm: 132 }],
  ['pilates', { minimumBpm: 100, maximumBpm: 110 }],
]);

export type Tag = {
  id: string;
  name: string;
};
