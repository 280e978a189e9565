import type { SpeechRenderer } from '@/services/speech-renderer/SpeechRenderer';

export function findBrowserVoiceId(languageCode: string): string | null {
  const voices = speechSynthesis.getVoices();
  const voice = voices.find(
    ({ lang, localService }) => localService && lang.split(/[-_]/)[0] === languageCode,
  );
  return voice?.voiceURI ?? null;
}

/** Interrupts any current speech. */
export function speakText(text: string, voiceId: string, volume: number): void {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.voice =
    speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceId) ?? null;
  utterance.volume = volume;
  speechSynthesis.cancel();
  speechSynthesis.speak(utterance);
}

/** A browser cannot render speech to a file, so the browser cue player speaks each cue itself. */
export function createBrowserSpeechRenderer(): SpeechRenderer {
  return {
    findVoiceId: (languageCode) => Promise.resolve(findBrowserVoiceId(languageCode)),
    renderToFile: () => Promise.reject(new Error('speechSynthesis cannot write a file')),
    speakSample: ({ text, voiceId, volume }) => Promise.resolve(speakText(text, voiceId, volume)),
  };
}
