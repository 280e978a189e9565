type Utterance = { text: string; voiceId: string };

export type SpeechRenderer = {
  /**
   * Resolves to an installed voice that speaks `languageCode` without a network, or to null.
   * `preferredLanguageTags` selects the region, such as `pt-BR` or `pt-PT`.
   */
  findVoiceId: (languageCode: string, preferredLanguageTags: string[]) => Promise<string | null>;
  /**
   * Writes a WAV file to the absolute `fileUri`, creating its directory. A `rate` of 1 is the
   * normal speed and a higher one is faster, on a scale that depends on the voice.
   */
  renderToFile: (utterance: Utterance & { rate: number }, fileUri: string) => Promise<void>;
  /** Starts speaking at once, over the music. `volume` is from 0 to 1. */
  speakSample: (utterance: Utterance & { volume: number }) => Promise<void>;
};
