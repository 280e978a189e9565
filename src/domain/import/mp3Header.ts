import { readLatin1, readUint } from './bytes';
import type { FrameHeader } from './frameScanner';

export type Mp3Header = FrameHeader & { durationMs: number };

const SYNC_WORD = 0x7ff;
const MPEG_1 = 3;
const LAYER_2 = 2;
const LAYER_3 = 1;
const MONO_MODE = 3;
const VBRI_OFFSET = 36;

/** By the version field: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
/** From bitrate index 1. Index 0 is the free format, which Android's player cannot read. */
const MPEG_1_LAYER_2_KBPS = [32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG_1_LAYER_3_KBPS = [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KBPS = [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

function getBitratesKbps(version: number, layer: number): number[] {
  if (version !== MPEG_1) return MPEG_2_KBPS;
  return layer === LAYER_2 ? MPEG_1_LAYER_2_KBPS : MPEG_1_LAYER_3_KBPS;
}

export function readMp3Header(bytes: Uint8Array, offset: number): Mp3Header | null {
  const fields = readUint(bytes, offset, 4);
  const version = (fields >>> 19) & 0b11;
  const layer = (fields >>> 17) & 0b11;
  if (fields >>> 21 !== SYNC_WORD || (layer !== LAYER_3 && layer !== LAYER_2)) return null;

  const bitrateKbps = getBitratesKbps(version, layer)[((fields >>> 12) & 0b1111) - 1];
  const sampleRate = SAMPLE_RATES[version]?.[(fields >>> 10) & 0b11];
  if (bitrateKbps === undefined || sampleRate === undefined) return null;

  const sampleCount = layer === LAYER_3 && version !== MPEG_1 ? 576 : 1152;
  const paddingBytes = (fields >>> 9) & 1;
  return {
    sizeBytes: Math.floor((sampleCount * bitrateKbps * 1000) / (8 * sampleRate)) + paddingBytes,
    sampleRate,
    durationMs: (sampleCount * 1000) / sampleRate,
  };
}

/** Whether `frameBytes` holds a Xing, Info or VBRI header, which players skip, instead of audio. */
export function isInfoFrame(frameBytes: Uint8Array): boolean {
  const fields = readUint(frameBytes, 0, 4);
  const isMpeg1 = ((fields >>> 19) & 0b11) === MPEG_1;
  const isMono = ((fields >>> 6) & 0b11) === MONO_MODE;
  const xingOffsets = isMpeg1 ? { mono: 21, stereo: 36 } : { mono: 13, stereo: 21 };
  const xingId = readLatin1(frameBytes, isMono ? xingOffsets.mono : xingOffsets.stereo, 4);
  return ['Xing', 'Info'].includes(xingId) || readLatin1(frameBytes, VBRI_OFFSET, 4) === 'VBRI';
}
