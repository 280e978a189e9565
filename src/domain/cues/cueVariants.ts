import { NUMBER_PHRASES, type CuePhrase, type CueSound, type CueVariant } from './cue';

/** `normal` fits between two timer seconds, and `fastest` between two beats at 220 BPM +30%. */
const MAX_DURATIONS_MS: Record<CueVariant, number> = {
  beep: 900,
  normal: 900,
  fast: 380,
  faster: 280,
  fastest: 185,
};
/** The timer leaves two seconds for "last round" and for the finish cue. */
const MAX_LONG_PHRASE_DURATION_MS = 1900;
/** The silence that keeps two consecutive numbers distinct. */
const MIN_GAP_MS = 20;

/** Returns the limit to which the clip of `sound` is fitted. */
export function getMaxDurationMs({ phrase, variant }: CueSound): number {
  const isLongPhrase = phrase === 'lastRound' || phrase === 'finish';
  return isLongPhrase ? MAX_LONG_PHRASE_DURATION_MS : MAX_DURATIONS_MS[variant];
}

/** Returns the spoken variants of `phrase`, from the slowest to the fastest. */
export function getSpeechVariants(phrase: CuePhrase): CueVariant[] {
  const isNumber = NUMBER_PHRASES.some((numberPhrase) => numberPhrase === phrase);
  return isNumber ? ['normal', 'fast', 'faster', 'fastest'] : ['normal'];
}

/** Returns the slowest variant of `phrase` that ends before a beat `beatMs` later. */
export function selectSpeechVariant(phrase: CuePhrase, beatMs: number): CueVariant {
  const fitsInBeat = (variant: CueVariant): boolean =>
    getMaxDurationMs({ phrase, variant }) + MIN_GAP_MS <= beatMs;
  return getSpeechVariants(phrase).find(fitsInBeat) ?? 'fastest';
}
