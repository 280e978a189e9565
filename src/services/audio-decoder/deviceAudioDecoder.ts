import { requireAudioDecoderModule } from '@modules/audio-decoder';
import type { AudioDecoder } from './AudioDecoder';

export function createDeviceAudioDecoder(): AudioDecoder {
  const nativeModule = requireAudioDecoderModule();
  let decoderCount = 0;

  return {
    openDecoder: async (fileUri, { sampleRate, startMs }) => {
      const decoderId = ++decoderCount;
      const durationMs = Math.round(
        await nativeModule.openDecoder(decoderId, fileUri, sampleRate, startMs),
      );
      if (durationMs === 0) {
        await nativeModule.closeDecoder(decoderId);
        throw new Error(`File ${fileUri} has no decodable audio`);
      }
      return { decoderId, durationMs };
    },
    readSamples: async (decoderId, sampleCount) => {
      // AVAudioPCMBuffer cannot be empty, and a negative capacity would crash the app.
      if (sampleCount < 1) return new Float32Array();
      const bytes = await nativeModule.readSamples(decoderId, sampleCount);
      return new Float32Array(bytes.buffer);
    },
    closeDecoder: (decoderId) => nativeModule.closeDecoder(decoderId),
  };
}
