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

/** A custom tag. */
export type Tag = {
  id: string;
  name: string;
};
