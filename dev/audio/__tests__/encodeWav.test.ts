import { encodeWav } from '@dev/audio/encodeWav';

describe('encodeWav', () => {
  it('writes the header of mono 16-bit PCM', () => {
    const header = Buffer.from(encodeWav(new Float32Array(3), 8000)).toString('latin1', 0, 44);

    expect(header).toBe(
      'RIFF*\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x80\x3e\0\0\x02\0\x10\0data\x06\0\0\0',
    );
  });

  it('clips samples outside the range -1 to 1', () => {
    const bytes = encodeWav(Float32Array.of(-2, 0, 2), 8000);

    expect([...new Int16Array(bytes.buffer, 44)]).toEqual([-32_767, 0, 32_767]);
  });
});
