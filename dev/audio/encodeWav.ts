import { clamp } from '@/domain/clamp';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_INT16 = 32_767;

/** Returns a mono 16-bit PCM WAV file of `samples`, which are in the range -1 to 1. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const textEncoder = new TextEncoder();

  bytes.set(textEncoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(textEncoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(textEncoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);

  samples.forEach((sample, index) => {
    view.setInt16(HEADER_BYTES + index * BYTES_PER_SAMPLE, clamp(sample, -1, 1) * MAX_INT16, true);
  });
  return bytes;
}
