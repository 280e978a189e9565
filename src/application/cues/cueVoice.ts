import type { AppContext } from '@/application/AppContext';
import { createFailure, SUCCESS, type Result } from '@/domain/result';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/Services';

const SAMPLE_PHRASES = ['three', 'two', 'one', 'go'] as const;

/** Resolves to null if the device has no voice for `languageCode` or its speech engine fails. */
export function findCueVoiceId(services: Services, languageCode: string): Promise<string | null> {
  return services.speechRenderer
    .findVoiceId(languageCode, services.getSystemLanguageTags())
    .catch(() => null);
}

/** Speaks "3, 2, 1, go!" with the voice and the volume of the cues. */
export async function speakCueSample({
  services,
  stores,
}: AppContext): Promise<Result<undefined, 'voiceUnavailable'>> {
  const voiceId = await findCueVoiceId(services, i18n.language);
  if (voiceId === null) return createFailure('voiceUnavailable');

  const text = SAMPLE_PHRASES.map((phrase) => i18n.t(`cues.${phrase}`)).join(', ');
  const volume = stores.records.getState().settings.cueVolume;
  await services.speechRenderer.speakSample({ text, voiceId, volume });
  return SUCCESS;
}
