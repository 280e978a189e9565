import { createSeekTableBuilder, insertSeekTable } from '@/domain/import/mp3SeekTable';
import { createId3Frame, createId3Tag, joinBytes } from './byteFactories';

describe('createSeekTableBuilder', () => {
  function encodeTable(...chunks) {
    const builder = createSeekTableBuilder();
    for (const sizes of chunks) {
      builder.addFrames(sizes.map((sizeBytes) => ({ sizeBytes, durationMs: 1152 / 44.1 })));
    }
    return Buffer.from(builder.encodeTable());
  }

  it('encodes the bytes and milliseconds of every three frames and of the remainder', () => {
    const header = ['0003', '000000', '000000', '18', '08'];
    const references = ['000600', '4e', '000400', '1a'];

    const table = encodeTable([0x100, 0x200], [0x300, 0x400]);

    expect(table.toString('hex')).toBe([...header, ...references].join(''));
  });

  it('accumulates no rounding error over an hour', () => {
    const references = encodeTable(Array(137_813).fill(417)).subarray(10);

    const intervalsMs = references.filter((_, index) => index % 4 === 3);

    expect(intervalsMs.reduce((sum, intervalMs) => sum + intervalMs)).toBe(3_600_013);
  });
});

describe('insertSeekTable', () => {
  const table = new Uint8Array(200).fill(1);
  const tableFrame = createId3Frame('MLLT', table);
  const titleFrame = createId3Frame('TIT2', '\0Title');

  it('creates a tag for a file without one', () => {
    expect(insertSeekTable(new Uint8Array(), table)).toEqual(createId3Tag([tableFrame]));
  });

  it.each([3, 4])('keeps the frames of a version %i tag', (version) => {
    const pictureFrame = createId3Frame('APIC', new Uint8Array(300).fill(7), version);
    const tag = createId3Tag([pictureFrame, new Uint8Array(50)], { version });

    expect(insertSeekTable(tag, table)).toEqual(
      createId3Tag([createId3Frame('MLLT', table, version), pictureFrame], { version }),
    );
  });

  it('keeps the gapless information of a version 2 tag', () => {
    const comment = '\0engiTunSMPB\0 00000000 00000210 00000A00';
    const tag = createId3Tag([createId3Frame('COM', comment, 2)], { version: 2 });

    expect(insertSeekTable(tag, table)).toEqual(
      createId3Tag([tableFrame, createId3Frame('COMM', comment)]),
    );
  });

  it.each([
    ['a declared duration', createId3Frame('TLEN', '\x00215.3')],
    ['an earlier table', createId3Frame('MLLT', 'earlier')],
    ['a frame that exceeds the tag', joinBytes('APIC', [0, 1, 0, 0, 0, 0], 'short')],
  ])('removes %s', (_, frame) => {
    const tag = createId3Tag([titleFrame, frame]);

    expect(insertSeekTable(tag, table)).toEqual(createId3Tag([tableFrame, titleFrame]));
  });
});
