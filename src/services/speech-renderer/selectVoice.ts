import { VoiceQuality, type Voice } from 'expo-speech';

/** iOS lists sound effects such as "Bubbles", and the robotic Eloquence voices, like any other. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** Prefers, in this order, a natural voice, the user's region and the enhanced quality. */
export function selectVoice(
  voices: Voice[],
  languageCode: string,
  preferredLanguageTags: string[],
): Voice | undefined {
  const calculateScore = (voice: Voice): number =>
    (NOVELTY_VOICE_PATTERN.test(voice.identifier) ? 0 : 4) +
    (preferredLanguageTags.includes(voice.language) ? 2 : 0) +
    (voice.quality === VoiceQuality.Enhanced ? 1 : 0);

  // Android lists voices in no fixed order, so the identifier decides between equal scores.
  const [bestVoice] = voices
    .filter((voice) => voice.language.split('-')[0] === languageCode)
    .sort(
      (a, b) => calculateScore(b) - calculateScore(a) || a.identifier.localeCompare(b.identifier),
    );
  return bestVoice;
}
