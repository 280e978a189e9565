export type SpeechRenderer = {
  speakSample: (text: string, languageCode: string, volume: number) => Promise<void>;
};
