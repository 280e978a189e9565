import { readFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from '@dev/audio/encodeWav';
import { synthesizeTrack } from '@dev/audio/synthesizeTrack';
import { createId3Frame, createId3Tag, joinBytes } from '@/domain/import/__tests__/byteFactories';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/application/import/__tests__/fixtures');
const MP3_SAMPLE_RATE = 44_100;
const WAV_SAMPLE_RATE = 16_000;

export function createFile(name, bytes) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

export function readFixtureFile(name) {
  return createFile(name, readFileSync(path.join(FIXTURE_DIRECTORY, name)));
}

/** Returns synthesized music as a LAME-encoded MP3 with a title, an artist and a cover. */
export async function createMp3File({ title, artist, ...synthesisOptions }) {
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const samples = synthesizeTrack(synthesisOptions, { sampleRate: MP3_SAMPLE_RATE });
  const encoder = new Mp3Encoder(1, MP3_SAMPLE_RATE, 96);
  const audio = encoder.encodeBuffer(Int16Array.from(samples, (sample) => sample * 32_000));
  const tag = createId3Tag([
    createId3Frame('TIT2', joinBytes([0], title)),
    createId3Frame('TPE1', joinBytes([0], artist)),
    createId3Frame(
      'APIC',
      joinBytes([0], 'image/jpeg', [0, 3, 0], readFixtureFile('front.jpg').buffer),
    ),
  ]);
  return createFile('download.mp3', joinBytes(tag, audio, encoder.flush()));
}

/** Returns synthesized music without tags, so that its title is its file name. */
export function createWavFile(title, { bpm = 128, durationMs = 20_000, ...otherOptions } = {}) {
  const samples = synthesizeTrack(
    { bpm, durationMs, ...otherOptions },
    { sampleRate: WAV_SAMPLE_RATE },
  );
  return createFile(`${title}.wav`, encodeWav(samples, WAV_SAMPLE_RATE));
}
