export const NUMBER_PHRASES = ['four', 'three', 'two', 'one'] as const;
export const CUE_PHRASES = [...NUMBER_PHRASES, 'go', 'rest', 'lastRound', 'finish'] as const;

/**
 * A cue that is scheduled this far ahead is certain to play. It covers the start of the audio
 * output and a Bluetooth latency of about 300 ms.
 */
export const CUE_LEAD_TIME_MS = 500;

export type CuePhrase = (typeof CUE_PHRASES)[number];
