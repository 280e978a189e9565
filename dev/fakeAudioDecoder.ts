import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';
import { synthesizeTrack, type SynthesisOptions } from './audio/synthesizeTrack';

export type FakeAudioDecoder = AudioDecoder & {
  /** Returns the number of decoders that were opened and not closed. */
  getOpenDecoderCount: () => number;
};

type DecoderState = { audio: SynthesisOptions; sampleRate: number; startSample: number };

const DEFAULT_AUDIO: SynthesisOptions = { bpm: 128, durationMs: 20_000 };

/** `getAudio` returns the content of the file at an absolute URI, or null if it is undecodable. */
export function createFakeAudioDecoder(
  getAudio: (fileUri: string) => SynthesisOptions | null = () => DEFAULT_AUDIO,
): FakeAudioDecoder {
  const decoders = new Map<number, DecoderState>();
  let lastDecoderId = 0;

  return {
    getOpenDecoderCount: () => decoders.size,
    openDecoder: (fileUri, { sampleRate, startMs }) => {
      const audio = getAudio(fileUri);
      if (audio === null) return Promise.reject(new Error(`${fileUri} has no decodable audio`));

      const startSample = Math.round((startMs * sampleRate) / 1000);
      decoders.set(++lastDecoderId, { audio, sampleRate, startSample });
      return Promise.resolve({ decoderId: lastDecoderId, durationMs: audio.durationMs });
    },
    readSamples: (decoderId, sampleCount) => {
      const decoder = decoders.get(decoderId);
      if (!decoder) return Promise.reject(new Error(`decoderId ${decoderId} is not open`));

      const samples = synthesizeTrack(decoder.audio, { ...decoder, sampleCount });
      decoder.startSample += samples.length;
      return Promise.resolve(samples);
    },
    closeDecoder: (decoderId) => {
      decoders.delete(decoderId);
      return Promise.resolve();
    },
  };
}
