import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import {
  createId3Frame,
  createId3Tag,
  createMp3Frames,
  joinBytes,
} from '@/domain/import/__tests__/byteFactories';
import { createImportFixture, createPictureFrame, readFixture } from './importFixtures';

const MP3 = readFixture('untagged.mp3');
const M4A = readFixture('aac.m4a');
const FRONT_COVER = readFixture('front.jpg');
const TITLE_FRAME = createId3Frame('TIT2', '\0Title');

async function importFile(name, bytes = readFixture(name)) {
  const fixture = createImportFixture();
  await fixture.importFiles([fixture.addSource(name, bytes)]);
  const [track] = fixture.getTracks();
  return {
    track,
    status: fixture.getStatuses()[0],
    audio: Buffer.from(fixture.fileStorage.files.get(track?.fileUri) ?? []),
    artwork: fixture.fileStorage.files.get(track?.artworkUri),
  };
}

describe('tags', () => {
  it.each([
    ['id3v23.mp3', 'Προθέρμανση', 'AC/DC'],
    ['id3v24.mp3', 'Разминка', null],
    ['aac.m4a', 'ウォームアップ', 'テスト'],
    ['alac.m4a', 'Łódź', null],
    ['pcm24.wav', 'Échauffement', null],
  ])('reads the title and artist of %s', async (fileName, title, artist) => {
    const { track } = await importFile(fileName);

    expect(track).toMatchObject({ title, artist });
  });

  it.each([
    ['ID3v1', [MP3, 'TAGTitle'.padEnd(128, '\0')]],
    ['ID3v2.2', [createId3Tag([createId3Frame('TT2', '\0Title', 2)], { version: 2 }), MP3]],
    [
      'a tag with an extended header',
      [createId3Tag([[0, 0, 0, 6], new Uint8Array(6), TITLE_FRAME], { flags: 0x40 }), MP3],
    ],
    [
      'an unsynchronised tag',
      [createId3Tag(['TIT2\0\0\0\x0d\0\0', '\x01\xff\0\xfeT\0i\0t\0l\0e\0'], { flags: 0x80 }), MP3],
    ],
    [
      'a tag that a malformed tag follows',
      [createId3Tag([TITLE_FRAME]), createId3Tag([TITLE_FRAME], { version: 9 }), MP3],
    ],
    ['a tag before ADTS frames', [createId3Tag([TITLE_FRAME]), readFixture('adts.aac')]],
    ['a tag before M4A content', [createId3Tag([TITLE_FRAME]), M4A]],
  ])('reads the title from %s', async (_, parts) => {
    const { track } = await importFile('file.mp3', joinBytes(...parts));

    expect(track.title).toBe('Title');
  });

  it.each([
    ['no tag', []],
    ['a blank title', createId3Tag([createId3Frame('TIT2', '\0  ')])],
    ['an unknown tag version', createId3Tag([TITLE_FRAME], { version: 9 })],
    ['a tag size beyond its end', createId3Tag([TITLE_FRAME], { declaredSize: 9_000_000 })],
    ['300 kB before its first frame', new Uint8Array(300_000)],
  ])('uses the file name for a file with %s', async (_, prefix) => {
    const { track } = await importFile('01 Cafe\u0301 #1 (100%) v1.2.MP3', joinBytes(prefix, MP3));

    expect(track.title).toBe('01 Café #1 (100%) v1.2');
  });
});

describe('artwork', () => {
  it('stores the cover of an M4A file', async () => {
    expect((await importFile('aac.m4a')).artwork).toEqual(FRONT_COVER);
  });

  it('prefers the front cover to an earlier picture', async () => {
    const frames = [
      createPictureFrame(4, readFixture('back.png')),
      createPictureFrame(3, FRONT_COVER),
    ];

    const { artwork } = await importFile('a.mp3', joinBytes(createId3Tag(frames), MP3));

    expect(artwork).toEqual(FRONT_COVER);
  });

  it('uses the first picture when none is a front cover', async () => {
    expect((await importFile('id3v23.mp3')).artwork).toEqual(readFixture('back.png'));
  });

  it('ignores a picture that is not an image', async () => {
    const tag = createId3Tag([createPictureFrame(3, 'not an image')]);

    const { track } = await importFile('a.mp3', joinBytes(tag, MP3));

    expect(track.artworkUri).toBeNull();
  });
});

describe('validation', () => {
  it.each([
    ['an empty file', new Uint8Array(), 'unreadableFile'],
    ['a web page', joinBytes('<html>Not found</html>'), 'unreadableFile'],
    ['a tag without audio', createId3Tag([TITLE_FRAME]), 'unreadableFile'],
    ['truncated M4A content', M4A.subarray(0, -100), 'unreadableFile'],
    ['Ogg content', readFixture('opus.ogg'), 'unsupportedFormat'],
    ['encrypted M4A content', readFixture('encrypted.m4a'), 'protectedTrack'],
    [
      'FairPlay content',
      joinBytes(Buffer.from(M4A).toString('latin1').replace('mp4a', 'drms')),
      'protectedTrack',
    ],
  ])('refuses %s', async (_, bytes, reason) => {
    expect((await importFile('a.mp3', bytes)).status).toBe(reason);
  });

  it('accepts a truncated MP3 file', async () => {
    expect((await importFile('a.mp3', MP3.subarray(0, -150))).status).toBe('done');
  });

  it('refuses a file that the device cannot decode', async () => {
    const fixture = createImportFixture({
      services: { audioDecoder: createFakeAudioDecoder(() => null) },
    });

    await fixture.importFiles(['a.mp3']);

    expect(fixture.getStatuses()).toEqual(['unreadableFile']);
  });

  it.each([
    ['fileTooLarge', 315_000_000],
    ['storageFull', 90_000_000],
  ])('reports %s before it copies the file', async (reason, sizeBytes) => {
    const fixture = createImportFixture();
    fixture.fileStorage.setCapacityBytes(100_000_000);
    const copySpy = jest.spyOn(fixture.fileStorage, 'importFile');

    await fixture.importFiles([{ ...fixture.addSource('a.mp3'), sizeBytes }]);

    expect(fixture.getStatuses()).toEqual([reason]);
    expect(copySpy).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size before it parses the copy', async () => {
    const fixture = createImportFixture();
    const reader = { sizeBytes: 315_000_000, readBytes: jest.fn(), close: jest.fn() };
    jest.spyOn(fixture.fileStorage, 'openReader').mockResolvedValue(reader);

    await fixture.importFiles([{ ...fixture.addSource('a.mp3'), sizeBytes: null }]);

    expect(fixture.getStatuses()).toEqual(['fileTooLarge']);
    expect(reader.readBytes).not.toHaveBeenCalled();
  });
});

describe('the stored file', () => {
  /** Returns the total bytes and milliseconds of the references in the file's MLLT frame. */
  function sumSeekTable(audio) {
    const total = { sizeBytes: 0, durationMs: 0 };
    for (let offset = 30; offset < 20 + audio.readUInt32BE(14); offset += 4) {
      total.sizeBytes += audio.readUIntBE(offset, 3);
      total.durationMs += audio[offset + 3];
    }
    return total;
  }

  /** Returns the 32-bit fields of the first MP4 box of `type`. */
  function readBoxFields(audio, type) {
    const offset = audio.lastIndexOf(type) + 4;
    const length = (audio.readUInt32BE(offset - 8) - 8) / 4;
    return Array.from({ length }, (_, index) => audio.readUInt32BE(offset + 4 * index));
  }

  it.each([
    ['aac.m4a', 'a.mp3', 'm4a'],
    ['untagged.mp3', 'a.m4a', 'mp3'],
    ['pcm24.wav', 'a.aac', 'wav'],
    ['mp3.wav', 'a.wav', 'mp3'],
    ['adts.aac', 'a.aac', 'm4a'],
  ])('of %s named %s has the extension %s', async (fixtureName, fileName, extension) => {
    const { track } = await importFile(fileName, readFixture(fixtureName));

    expect(track.fileUri).toBe(`audio/${track.id}.${extension}`);
  });

  it.each(['aac.m4a', 'pcm24.wav'])('equals %s', async (fileName) => {
    expect((await importFile(fileName)).audio).toEqual(Buffer.from(readFixture(fileName)));
  });

  it('has no ID3 tag before M4A content', async () => {
    const { audio } = await importFile('a.mp3', joinBytes(createId3Tag([TITLE_FRAME]), M4A));

    expect(audio).toEqual(Buffer.from(M4A));
  });

  it('declares extensible float PCM as plain float', async () => {
    const expected = Buffer.from(readFixture('float.wav'));
    expected.writeUInt16LE(3, 20);

    expect((await importFile('float.wav')).audio).toEqual(expected);
  });

  it('keeps the Xing frame, the audio frames and the ID3v1 tag of an MP3 file', async () => {
    const bytes = joinBytes(MP3, createMp3Frames(Array(400).fill(320)), 'TAG'.padEnd(128, '\0'));

    const { audio } = await importFile('a.mp3', bytes);

    expect(audio.subarray(-bytes.length).equals(bytes)).toBe(true);
  });

  it('has a seek table that covers every frame except the Xing frame', async () => {
    const bytes = createMp3Frames([128, ...Array(400).fill(320), 32]);
    bytes.set(joinBytes('Xing'), 36);

    const { audio } = await importFile('a.mp3', bytes);

    expect(sumSeekTable(audio)).toEqual({ sizeBytes: 417_704, durationMs: 10_475 });
  });

  it('omits the large blocks of other data on which ExoPlayer fails', async () => {
    const otherData = new Uint8Array(200_000);

    const { audio } = await importFile('a.mp3', joinBytes(MP3, otherData, MP3, otherData));

    expect(audio.subarray(-2 * MP3.length)).toEqual(Buffer.concat([MP3, MP3]));
  });

  it('indexes the same AAC samples as the M4A file from which the ADTS stream came', async () => {
    const { audio } = await importFile('adts.aac');

    const sizes = readBoxFields(audio, 'stsz').slice(3);
    const offsets = readBoxFields(audio, 'stco').slice(2);
    const samples = offsets.map((offset, index) => audio.subarray(offset, offset + sizes[index]));
    expect(joinBytes(...samples)).toEqual(M4A.slice(Buffer.from(M4A).indexOf('mdat') + 4));
  });
});
