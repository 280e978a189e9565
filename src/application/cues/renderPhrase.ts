import {
  CLIP_SAMPLE_RATE,
  convertToSampleCount,
  limitDuration,
  trimSpeech,
} from '@/domain/cues/clipSamples';
import type { Services } from '@/services/Services';
import { CUE_DIRECTORY } from './clipCache';

const RENDERED_FILE_PATH = `${CUE_DIRECTORY}/rendered.wav`;
const MAX_RENDERED_DURATION_MS = 5000;
/** The effect of a rate differs between platforms and voices, so each result is measured. */
const FASTER_SPEECH_RATES = [1.15, 1.3, 1.6, 2, 3];

async function decodeFile({ audioDecoder }: Services, fileUri: string): Promise<Float32Array> {
  const options = { sampleRate: CLIP_SAMPLE_RATE, startMs: 0 };
  const { decoderId } = await audioDecoder.openDecoder(fileUri, options);
  try {
    const sampleCount = convertToSampleCount(MAX_RENDERED_DURATION_MS);
    return await audioDecoder.readSamples(decoderId, sampleCount);
  } finally {
    await audioDecoder.closeDecoder(decoderId);
  }
}

/**
 * Resolves to `text` at the lowest speech rate that fits in `maxDurationMs`. If the highest rate
 * does not fit, its end is cut. Calls must not overlap.
 */
export async function renderPhrase(
  services: Services,
  { text, voiceId, maxDurationMs }: { text: string; voiceId: string; maxDurationMs: number },
): Promise<Float32Array> {
  const { fileStorage, speechRenderer } = services;
  const fileUri = fileStorage.resolveUri(RENDERED_FILE_PATH);

  async function renderAtRate(rate: number): Promise<Float32Array> {
    try {
      await speechRenderer.renderToFile({ text, voiceId, rate }, fileUri);
      const samples = trimSpeech(await decodeFile(services, fileUri));
      if (samples === null) throw new Error(`voiceId ${voiceId} rendered silence for "${text}"`);
      return samples;
    } finally {
      await fileStorage.deleteFile(RENDERED_FILE_PATH);
    }
  }

  let samples = await renderAtRate(1);
  for (const rate of FASTER_SPEECH_RATES) {
    if (samples.length <= convertToSampleCount(maxDurationMs)) break;
    samples = await renderAtRate(rate);
  }
  return limitDuration(samples, maxDurationMs);
}
