import { readAdtsHeader } from '@/domain/import/adtsHeader';
import { encodeAudioSpecificConfig } from '@/domain/import/audioSpecificConfig';

describe('encodeAudioSpecificConfig', () => {
  it.each([
    ['44.1 kHz stereo as AAC-LC', 'fff15080101ffc', '1210'],
    ['22.05 kHz stereo as HE-AAC', 'fff15c80101ffc', '139056e5a0'],
    ['22.05 kHz mono as HE-AAC v2', 'fff15c40101ffc', '138856e5a54880'],
  ])('declares %s', (_, headerHex, expectedHex) => {
    const format = readAdtsHeader(Buffer.from(headerHex, 'hex'), 0);

    expect(Buffer.from(encodeAudioSpecificConfig(format)).toString('hex')).toBe(expectedHex);
  });
});
