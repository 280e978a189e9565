import * as Speech from 'expo-speech';
import { requireCueAudioModule } from '@modules/cue-audio';
import { selectVoice } from './selectVoice';
import type { SpeechRenderer } from './SpeechRenderer';

/** A speech engine that has crashed never calls back. A cold start takes a few seconds. */
const SPEECH_TIMEOUT_MS = 10_000;

function rejectOnTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The speech engine did not respond in ${SPEECH_TIMEOUT_MS} ms`)),
      SPEECH_TIMEOUT_MS,
    );
    request.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

export function createDeviceSpeechRenderer(): SpeechRenderer {
  const cueAudio = requireCueAudioModule();
  return {
    findVoiceId: async (languageCode, preferredLanguageTags) => {
      const [voices, offlineVoiceIds] = await rejectOnTimeout(
        Promise.all([Speech.getAvailableVoicesAsync(), cueAudio.getOfflineVoiceIds()]),
      );
      const offlineVoices = voices.filter((voice) => offlineVoiceIds.includes(voice.identifier));
      return selectVoice(offlineVoices, languageCode, preferredLanguageTags)?.identifier ?? null;
    },
    renderToFile: ({ text, voiceId, rate }, fileUri) =>
      rejectOnTimeout(cueAudio.renderSpeech(text, voiceId, rate, fileUri)),
    speakSample: async ({ text, voiceId, volume }) => {
      await Speech.stop();
      // On Android, the `language` option can silently fall back to the device's language.
      Speech.speak(text, { voice: voiceId, volume });
    },
  };
}
