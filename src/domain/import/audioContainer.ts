import { readAdtsHeader } from './adtsHeader';
import { readLatin1 } from './bytes';
import { findFrameOffset } from './frameScanner';
import { readMp3Header } from './mp3Header';
import { isMp3InWav } from './wavHeader';

/** Each container is named by its file extension. `'aac'` is a raw ADTS stream. */
export const AUDIO_CONTAINERS = ['mp3', 'm4a', 'aac', 'wav'] as const;

export type AudioContainer = (typeof AUDIO_CONTAINERS)[number];

/** The first four bytes of the media formats that are commonly saved under a wrong extension. */
const UNSUPPORTED_SIGNATURES = {
  aiff: 'FORM',
  amr: '#!AM',
  avi: 'RIFF',
  caf: 'caff',
  flac: 'fLaC',
  flv: 'FLV\x01',
  ogg: 'OggS',
  webm: '\x1a\x45\xdf\xa3',
  wma: '\x30\x26\xb2\x75',
};

/** Returns null if `bytes` starts with no known signature. MP3 and ADTS have none. */
export function detectContainerBySignature(
  bytes: Uint8Array,
): AudioContainer | 'unsupported' | null {
  const signature = readLatin1(bytes, 0, 4);
  if (readLatin1(bytes, 8, 4) === 'WAVE') return isMp3InWav(bytes) ? 'mp3' : 'wav';
  if (readLatin1(bytes, 4, 4) === 'ftyp') return 'm4a';
  return Object.values(UNSUPPORTED_SIGNATURES).includes(signature) ? 'unsupported' : null;
}

/** Returns the type of the first frame sequence anywhere in `bytes`, or null if there is none. */
export function detectContainerByFrames(bytes: Uint8Array): 'mp3' | 'aac' | null {
  const mp3Offset = findFrameOffset(bytes, 0, readMp3Header);
  const adtsOffset = findFrameOffset(bytes, 0, readAdtsHeader);
  if (mp3Offset < adtsOffset) return 'mp3';
  return adtsOffset < bytes.length ? 'aac' : null;
}
