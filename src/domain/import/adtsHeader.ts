import { readUint } from './bytes';
import type { FrameHeader } from './frameScanner';

export type AdtsHeader = FrameHeader & {
  headerSizeBytes: number;
  objectType: number;
  sampleRateIndex: number;
  channelConfiguration: number;
};

/** Selects the 12-bit sync word and the layer, which is 0 in ADTS and never 0 in MP3. */
const SYNC_MASK = 0xfff6;
const SYNC_VALUE = 0xfff0;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

export function readAdtsHeader(bytes: Uint8Array, offset: number): AdtsHeader | null {
  const fields = readUint(bytes, offset, 4);
  if (((fields >>> 16) & SYNC_MASK) !== SYNC_VALUE) return null;

  const hasChecksum = ((fields >>> 16) & 1) === 0;
  const headerSizeBytes = hasChecksum ? 9 : 7;
  const sizeBytes = (readUint(bytes, offset + 3, 3) >>> 5) & 0x1fff;
  const sampleRateIndex = (fields >>> 10) & 0b1111;
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  if (sampleRate === undefined || sizeBytes <= headerSizeBytes) return null;

  return {
    sizeBytes,
    sampleRate,
    headerSizeBytes,
    objectType: ((fields >>> 14) & 0b11) + 1,
    sampleRateIndex,
    channelConfiguration: (fields >>> 6) & 0b111,
  };
}
