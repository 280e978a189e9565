import fc from 'fast-check';
import { createFrameScanner } from '@/domain/import/frameScanner';
import { readMp3Header } from '@/domain/import/mp3Header';
import { createMp3Frames, joinBytes } from './byteFactories';

function scanOffsets(bytes, chunkBytes = Infinity) {
  const scanner = createFrameScanner(0, readMp3Header);
  const frames = [];
  while (scanner.getOffset() < bytes.length) {
    const chunk = bytes.subarray(scanner.getOffset(), scanner.getOffset() + chunkBytes);
    frames.push(...scanner.scanChunk(chunk, chunk.length < chunkBytes));
  }
  return frames.map(({ offset }) => offset);
}

describe('createFrameScanner', () => {
  const frames = createMp3Frames([32, 128, 32]);

  it('skips a single header in other data', () => {
    expect(scanOffsets(joinBytes([0xff, 0xfb, 0x90, 0], frames))).toEqual([4, 108, 525]);
  });

  it('resumes after data between frames', () => {
    expect(scanOffsets(joinBytes(frames, 'other', frames))).toEqual([0, 104, 521, 630, 734, 1151]);
  });

  it('omits a truncated last frame', () => {
    expect(scanOffsets(frames.subarray(0, -1))).toEqual([0, 104]);
  });

  it('finds the same frames with every chunk size', () => {
    const bitrates = fc.array(fc.constantFrom(32, 128, 320), { minLength: 30, maxLength: 90 });
    const segments = fc.array(fc.tuple(fc.nat(30_000), bitrates), { minLength: 1, maxLength: 4 });

    const property = fc.property(
      segments,
      fc.integer({ min: 26_000, max: 60_000 }),
      (parts, chunkBytes) => {
        const bytes = joinBytes(
          ...parts.flatMap(([gapBytes, rates]) => [
            new Uint8Array(gapBytes),
            createMp3Frames(rates),
          ]),
        );
        expect(scanOffsets(bytes, chunkBytes)).toEqual(scanOffsets(bytes));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
