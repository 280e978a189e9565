const BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];

/** Joins byte arrays, lists of byte values and Latin-1 strings. */
export function joinBytes(...parts) {
  return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))));
}

function encodeSize(sizeBytes, base) {
  return [3, 2, 1, 0].map((power) => Math.floor(sizeBytes / base ** power) % base);
}

export function createId3Frame(id, body, version = 3) {
  const size = encodeSize(body.length, version === 4 ? 128 : 256);
  return version === 2 ? joinBytes(id, size.slice(1), body) : joinBytes(id, size, [0, 0], body);
}

export function createId3Tag(frames, { version = 3, flags = 0, declaredSize = undefined } = {}) {
  const content = joinBytes(...frames);
  return joinBytes(
    'ID3',
    [version, 0, flags],
    encodeSize(declaredSize ?? content.length, 128),
    content,
  );
}

/** Returns one silent 44.1 kHz stereo MP3 frame, of 26.12 ms, for each bitrate. */
export function createMp3Frames(bitratesKbps) {
  return joinBytes(
    ...bitratesKbps.map((bitrateKbps) => {
      const frame = new Uint8Array(Math.floor((144_000 * bitrateKbps) / 44_100));
      frame.set([0xff, 0xfb, BITRATES_KBPS.indexOf(bitrateKbps) << 4, 0]);
      return frame;
    }),
  );
}
