import { clamp } from '@/domain/clamp';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';

async function decodeFile(fileUri: string, sampleRate: number): Promise<AudioBuffer> {
  const response = await fetch(fileUri);
  const context = new OfflineAudioContext({ length: 1, sampleRate });
  return context.decodeAudioData(await response.arrayBuffer());
}

async function downmixToMono(buffer: AudioBuffer): Promise<Float32Array> {
  const context = new OfflineAudioContext(1, buffer.length, buffer.sampleRate);
  const sourceNode = new AudioBufferSourceNode(context, { buffer });
  sourceNode.connect(context.destination);
  sourceNode.start();
  return (await context.startRendering()).getChannelData(0);
}

/** Web Audio decodes whole files only, so unlike the device decoder this one holds all samples. */
export function createBrowserAudioDecoder(): AudioDecoder {
  const unreadSamplesById = new Map<number, Float32Array>();
  let decoderCount = 0;

  return {
    openDecoder: async (fileUri, { sampleRate, startMs }) => {
      const buffer = await decodeFile(fileUri, sampleRate);
      const samples = await downmixToMono(buffer);
      const decoderId = ++decoderCount;
      unreadSamplesById.set(decoderId, samples.subarray(Math.round((startMs * sampleRate) / 1000)));
      return { decoderId, durationMs: Math.round(buffer.duration * 1000) };
    },
    readSamples: (decoderId, sampleCount) => {
      const samples = unreadSamplesById.get(decoderId);
      if (samples === undefined) return Promise.reject(new Error(`Unknown decoderId ${decoderId}`));
      unreadSamplesById.set(decoderId, samples.subarray(sampleCount));
      return Promise.resolve(
        samples.subarray(0, sampleCount).map((sample) => clamp(sample, -1, 1)),
      );
    },
    closeDecoder: (decoderId) => Promise.resolve(void unreadSamplesById.delete(decoderId)),
  };
}
