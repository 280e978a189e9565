/** Regenerates the audio files of the import tests. Usage: npx tsx scripts/generateImportFixtures.ts */
import { mkdirSync } from 'node:fs';
import { runFfmpeg } from './node/runFfmpeg';

const OUTPUT_DIRECTORY = 'src/application/import/__tests__/fixtures';
const TONE = '-f lavfi -i sine=duration=0.2';
const PCM_TONE = '-f lavfi -i sine=duration=0.02:sample_rate=8000';
const ENCRYPTION_KEY = '0'.repeat(32);

/** The ffmpeg arguments of each file. A file can use earlier ones as inputs. */
const FIXTURES: Record<string, string[]> = {
  'front.jpg': ['-f lavfi -i color=red:size=16x16 -frames:v 1'],
  'back.png': ['-f lavfi -i color=blue:size=16x16 -frames:v 1'],
  'untagged.mp3': [TONE, '-q:a 9 -id3v2_version 0'],
  'id3v23.mp3': [
    '-i untagged.mp3 -i back.png -i front.jpg -map 0 -map 1 -map 2 -c copy -id3v2_version 3',
    '-metadata title=Προθέρμανση -metadata artist=AC/DC',
  ],
  'id3v24.mp3': [
    '-i untagged.mp3 -c copy -metadata title=Разминка',
    '-metadata album=Mix -metadata disc=2/2 -metadata track=3/12',
  ],
  'aac.m4a': [
    TONE,
    '-i front.jpg -map 0 -map 1 -c:v copy -disposition:v attached_pic -b:a 24k',
    '-movflags +faststart -metadata title=ウォームアップ -metadata artist=テスト',
  ],
  'alac.m4a': [PCM_TONE, '-c:a alac -metadata title=Łódź'],
  'encrypted.m4a': [
    '-i aac.m4a -map 0:a -c copy -f mp4 -encryption_scheme cenc-aes-ctr',
    `-encryption_key ${ENCRYPTION_KEY} -encryption_kid ${ENCRYPTION_KEY}`,
  ],
  'adts.aac': ['-i aac.m4a -map 0:a -c copy'],
  'float.wav': [PCM_TONE, '-c:a pcm_f32le'],
  'pcm24.wav': [PCM_TONE, '-c:a pcm_s24le -metadata title=Échauffement'],
  'mp3.wav': ['-i untagged.mp3 -c copy'],
  'opus.ogg': [PCM_TONE, '-c:a libopus'],
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, argumentGroups] of Object.entries(FIXTURES)) {
  runFfmpeg(OUTPUT_DIRECTORY, [...argumentGroups, '-bitexact', fileName].join(' '));
}
