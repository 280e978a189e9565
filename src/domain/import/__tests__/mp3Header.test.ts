import { isInfoFrame, readMp3Header } from '@/domain/import/mp3Header';
import { joinBytes } from './byteFactories';

describe('readMp3Header', () => {
  it.each([
    ['MPEG 1 layer III', 'fffb9400', { sizeBytes: 384, sampleRate: 48_000, durationMs: 24 }],
    ['a padded frame', 'fffb9600', { sizeBytes: 385, sampleRate: 48_000, durationMs: 24 }],
    ['MPEG 1 layer II', 'fffd9400', { sizeBytes: 480, sampleRate: 48_000, durationMs: 24 }],
    ['MPEG 2 layer III', 'fff38400', { sizeBytes: 192, sampleRate: 24_000, durationMs: 24 }],
    ['MPEG 2.5 layer III', 'ffe31800', { sizeBytes: 72, sampleRate: 8000, durationMs: 72 }],
  ])('reads %s', (_, hex, expected) => {
    expect(readMp3Header(Buffer.from(hex, 'hex'), 0)).toEqual(expected);
  });

  it.each([
    ['the free format', 'fffb0400'],
    ['a reserved sample rate', 'fffb9c00'],
    ['an ADTS header', 'fff15080'],
  ])('returns null for %s', (_, hex) => {
    expect(readMp3Header(Buffer.from(hex, 'hex'), 0)).toBeNull();
  });
});

describe('isInfoFrame', () => {
  it.each([
    ['Xing', 'fffb9400', 32],
    ['Info', 'fffb94c0', 17],
    ['Xing', 'fff384c0', 9],
    ['VBRI', 'fff38400', 32],
  ])('finds %s after the header %s and %i bytes', (id, hex, gapBytes) => {
    expect(isInfoFrame(joinBytes(Buffer.from(hex, 'hex'), new Uint8Array(gapBytes), id))).toBe(
      true,
    );
  });
});
