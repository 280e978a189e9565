import type { SourceFile } from '@/services/file-storage/FileStorage';
import type { MusicLibrary, MusicLibraryItem } from '@/services/music-library/MusicLibrary';
import { encodeWav } from './audio/encodeWav';
import { synthesizeTrack } from './audio/synthesizeTrack';

export type FakeMusicLibrary = MusicLibrary & {
  /** Stands in for the user's choice in the system settings. */
  setDenied: (isDenied: boolean) => void;
};

type CreateSource = (name: string, bytes: Uint8Array<ArrayBuffer>) => SourceFile;
type FakeSong = Pick<MusicLibraryItem, 'title' | 'artist' | 'availability'> & { bpm: number };

const SAMPLE_RATE = 22_050;
const DURATION_MS = 20_000;
const SONGS: FakeSong[] = [
  { title: 'Afterglow', artist: 'Mira Sol', availability: 'available', bpm: 96 },
  { title: 'Break of Day', artist: 'Northline', availability: 'available', bpm: 118 },
  { title: 'Cloud Nine', artist: 'Mira Sol', availability: 'cloudOnly', bpm: 122 },
  { title: 'Déjà Vu', artist: 'Les Pistes', availability: 'available', bpm: 124 },
  { title: 'High Gear', artist: 'Northline', availability: 'available', bpm: 140 },
  { title: 'Locked In', artist: 'The Streams', availability: 'protected', bpm: 126 },
  { title: 'Second Wind', artist: 'Kite Club', availability: 'available', bpm: 132 },
  { title: 'Studio Mix 4', artist: null, availability: 'available', bpm: 128 },
];

function createItem({ title, artist, availability }: FakeSong, index: number): MusicLibraryItem {
  return { id: String(index), title, artist, availability, durationMs: DURATION_MS };
}

export function createFakeMusicLibrary(createSource: CreateSource): FakeMusicLibrary {
  let permission: 'granted' | 'denied' | null = null;

  return {
    setDenied: (isDenied) => {
      permission = isDenied ? 'denied' : 'granted';
    },
    requestPermission: () => {
      permission ??= 'granted';
      return Promise.resolve(permission);
    },
    hasPermission: () => Promise.resolve(permission === 'granted'),
    openSystemSettings: () => Promise.resolve(),
    listItems: () => Promise.resolve(permission === 'denied' ? [] : SONGS.map(createItem)),
    exportItem: ({ id }) => {
      const song = SONGS[Number(id)];
      if (song?.availability !== 'available') {
        return Promise.reject(new Error(`Music library item ${id} is not available`));
      }
      const { title, artist, bpm } = song;
      const samples = synthesizeTrack(
        { bpm, durationMs: DURATION_MS },
        { sampleRate: SAMPLE_RATE },
      );
      return Promise.resolve({
        file: createSource(`${title}.wav`, encodeWav(samples, SAMPLE_RATE)),
        tags: { title, artist, album: null, discNumber: null, trackNumber: null, artwork: null },
      });
    },
  };
}
