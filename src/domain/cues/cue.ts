export const NUMBER_PHRASES = ['four', 'three', 'two', 'one'] as const;
export const CUE_PHRASES = [...NUMBER_PHRASES, 'go', 'rest', 'lastRound', 'finish'] as const;

/**
 * The time that the player needs between receiving a cue and sounding it. It covers the start of
 * the audio output and a Bluetooth latency of about 300 ms.
 */
export const CUE_LEAD_TIME_MS = 500;

export type CuePhrase = (typeof CUE_PHRASES)[number];

/** A beep, or speech at one of four speeds. Only numbers have the three fast variants. */
export type CueVariant = 'beep' | 'normal' | 'fast' | 'faster' | 'fastest';

export type CueSound = { phrase: CuePhrase; variant: CueVariant };

export type Cue = CueSound & {
  /** Identifies one occurrence of a beat or a timer second in every schedule. It plays only once. */
  id: string;
  /** The monotonic time at which the first sample is heard. */
  startTimeMs: number;
};
