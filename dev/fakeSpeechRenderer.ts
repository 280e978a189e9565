import type { SpeechRenderer } from '@/services/speech-renderer/SpeechRenderer';

export type FakeSpeechRenderer = SpeechRenderer & {
  /** The languages that have a voice. The ID of a voice is `voice-<language code>`. */
  languageCodes: Set<string>;
  renderedUtterances: Parameters<SpeechRenderer['renderToFile']>[0][];
  spokenSamples: Parameters<SpeechRenderer['speakSample']>[0][];
};

/** Records each request and writes no file. Without `voiceLanguageCodes`, every cue is a beep. */
export function createFakeSpeechRenderer(voiceLanguageCodes: string[] = []): FakeSpeechRenderer {
  const renderer: FakeSpeechRenderer = {
    languageCodes: new Set(voiceLanguageCodes),
    renderedUtterances: [],
    spokenSamples: [],
    findVoiceId: (languageCode) =>
      Promise.resolve(renderer.languageCodes.has(languageCode) ? `voice-${languageCode}` : null),
    renderToFile: (utterance) => Promise.resolve(void renderer.renderedUtterances.push(utterance)),
    speakSample: (utterance) => Promise.resolve(void renderer.spokenSamples.push(utterance)),
  };
  return renderer;
}
