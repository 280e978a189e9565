import type { AdtsHeader } from './adtsHeader';

type BitField = [value: number, bitCount: number];

const HE_AAC_CORE_SAMPLE_RATES = { minimum: 8000, maximum: 24_000 };
const SBR_SYNC_WORD = 0x2b7;
const SBR_OBJECT_TYPE = 5;
const PARAMETRIC_STEREO_SYNC_WORD = 0x548;
const PRESENT_FLAG: BitField = [1, 1];
/** In the table of sample rates, each rate is this many entries after its double. */
const DOUBLE_RATE_INDEX_DISTANCE = 3;

function packBitFields(fields: BitField[]): number[] {
  const bits = fields
    .map(([value, bitCount]) => value.toString(2).padStart(bitCount, '0'))
    .join('');
  return (bits.match(/.{1,8}/g) ?? []).map((byteBits) => parseInt(byteBits.padEnd(8, '0'), 2));
}

/**
 * Returns the bytes of the MPEG-4 decoder configuration. ADTS headers do not show whether a stream
 * is HE-AAC, so its tools are declared wherever they can occur: spectral band replication (SBR) at
 * low rates, and parametric stereo in mono. Without their data a decoder only upsamples, whereas
 * without the declaration it could omit the upper half of the spectrum.
 */
export function encodeAudioSpecificConfig(format: AdtsHeader): number[] {
  const { objectType, sampleRate, sampleRateIndex, channelConfiguration } = format;
  const fields: BitField[] = [
    [objectType, 5],
    [sampleRateIndex, 4],
    [channelConfiguration, 4],
    [0, 3], // Frames of 1024 samples, no core coder, no extension
  ];
  const { minimum, maximum } = HE_AAC_CORE_SAMPLE_RATES;
  if (sampleRate >= minimum && sampleRate <= maximum) {
    const outputRateIndex = sampleRateIndex - DOUBLE_RATE_INDEX_DISTANCE;
    fields.push([SBR_SYNC_WORD, 11], [SBR_OBJECT_TYPE, 5], PRESENT_FLAG, [outputRateIndex, 4]);
    if (channelConfiguration === 1) fields.push([PARAMETRIC_STEREO_SYNC_WORD, 11], PRESENT_FLAG);
  }
  return packBitFields(fields);
}
