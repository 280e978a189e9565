import { requireAudioDecoderModule } from '@modules/audio-decoder';
import type { AudioDecoder } from './AudioDecoder';
import { createDurationReader } from './durationReader';

/** Allows for a codec that skips a few damaged packets. */
const MAX_MISSING_AUDIO_MS = 1000;

export function createDeviceAudioDecoder(): AudioDecoder {
  const nativeModule = requireAudioDecoderModule();
  let decoderCount = 0;
  const createDecoderId = (): number => ++decoderCount;
  const readDurationMs = createDurationReader(createDecoderId);
  /** For each decoderId, the samples that must still arrive before the stream may end. */
  const requiredSampleCounts = new Map<number, number>();

  return {
    openDecoder: async (fileUri, { sampleRate, startMs }) => {
      const decoderId = createDecoderId();
      // Opening first rejects a file without a codec before the measurement reads all of it.
      await nativeModule.openDecoder(decoderId, fileUri, sampleRate, startMs);
      try {
        const durationMs = await readDurationMs(fileUri);
        const requiredMs = durationMs - startMs - MAX_MISSING_AUDIO_MS;
        requiredSampleCounts.set(decoderId, (requiredMs * sampleRate) / 1000);
        return { decoderId, durationMs };
      } catch (error) {
        await nativeModule.closeDecoder(decoderId);
        throw error;
      }
    },
    readSamples: async (decoderId, sampleCount) => {
      // AVAudioPCMBuffer cannot be empty, and a negative capacity would crash the app.
      if (sampleCount < 1) return new Float32Array();
      const bytes = await nativeModule.readSamples(decoderId, sampleCount);
      const samples = new Float32Array(bytes.buffer);

      const requiredSampleCount = (requiredSampleCounts.get(decoderId) ?? 0) - samples.length;
      if (samples.length < sampleCount && requiredSampleCount > 0) {
        throw new Error(`decoderId ${decoderId} stopped before the end of its file`);
      }
      requiredSampleCounts.set(decoderId, requiredSampleCount);
      return samples;
    },
    closeDecoder: async (decoderId) => {
      await nativeModule.closeDecoder(decoderId);
      requiredSampleCounts.delete(decoderId);
    },
  };
}
