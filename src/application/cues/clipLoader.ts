import type { AppContext } from '@/application/AppContext';
import { isCountdownOwned } from '@/application/countdown/countdownControls';
import { isTimerOwned } from '@/application/timer/timerControls';
import { getBeepSamples } from '@/domain/cues/beeps';
import { CUE_PHRASES, type CueSound } from '@/domain/cues/cue';
import { getMaxDurationMs, getSpeechVariants } from '@/domain/cues/cueVariants';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/Services';
import { getClipPath, readClip, writeClip } from './clipCache';
import { findCueVoiceId } from './cueVoice';
import { renderPhrase } from './renderPhrase';

const SPEECH_SOUNDS: CueSound[] = CUE_PHRASES.flatMap((phrase) =>
  getSpeechVariants(phrase).map((variant) => ({ phrase, variant })),
);

/** The spoken sounds of one language that still play as beeps. */
type LoadState = { languageCode: string; missingSounds: Set<CueSound> };

/** Loads a beep as every variant, so that each cue sounds until its speech is ready. */
function loadBeeps({ cuePlayer }: Services): void {
  for (const phrase of CUE_PHRASES) {
    const samples = getBeepSamples(phrase);
    for (const variant of ['beep' as const, ...getSpeechVariants(phrase)]) {
      cuePlayer.loadClip({ phrase, variant }, samples);
    }
  }
}

/** Resolves to the cached or newly rendered clip, or to null if it is not cached and has no voice. */
async function getSpeechClip(
  services: Services,
  sound: CueSound,
  languageCode: string,
  getVoiceId: () => Promise<string | null>,
): Promise<Float32Array | null> {
  const text = i18n.t(`cues.${sound.phrase}`, { lng: languageCode });
  const path = getClipPath(languageCode, text, sound);
  const cachedSamples = await readClip(services.fileStorage, path);
  if (cachedSamples !== null) return cachedSamples;

  const voiceId = await getVoiceId();
  if (voiceId === null) return null;
  const maxDurationMs = getMaxDurationMs(sound);
  const samples = await renderPhrase(services, { text, voiceId, maxDurationMs });
  await writeClip(services.fileStorage, path, samples);
  return samples;
}

/** Keeps the clips of the cue player in the app's language, once an add-on is owned. */
export function startClipLoader(context: AppContext): void {
  const { services, stores } = context;
  let currentState: LoadState | null = null;
  let loadQueue = Promise.resolve();

  async function loadMissingSounds(state: LoadState): Promise<void> {
    // The speech engine starts only on a cache miss.
    let voiceIdPromise: Promise<string | null> | undefined;
    const getVoiceId = (): Promise<string | null> =>
      (voiceIdPromise ??= findCueVoiceId(services, state.languageCode));

    for (const sound of state.missingSounds) {
      const clipPromise = getSpeechClip(services, sound, state.languageCode, getVoiceId);
      // After any failure, the sound remains a beep.
      const samples = await clipPromise.catch(() => null);
      if (state !== currentState) return;
      if (samples === null) continue;
      services.cuePlayer.loadClip(sound, samples);
      state.missingSounds.delete(sound);
    }
  }

  function updateClips(): void {
    if (!isTimerOwned(context) && !isCountdownOwned(context)) return;

    if (currentState?.languageCode !== i18n.language) {
      currentState = { languageCode: i18n.language, missingSounds: new Set(SPEECH_SOUNDS) };
      loadBeeps(services);
    }
    const state = currentState;
    loadQueue = loadQueue.then(() => loadMissingSounds(state));
  }

  updateClips();
  i18n.on('languageChanged', updateClips);
  stores.purchases.subscribe(updateClips);
  // The user may have installed a voice in the system settings.
  services.appLifecycle.subscribe((event) => {
    if (event === 'foreground') updateClips();
  });
}
