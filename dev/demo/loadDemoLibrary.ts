import { encodeWav } from '@dev/audio/encodeWav';
import { synthesizeTrack } from '@dev/audio/synthesizeTrack';
import type { AppContext } from '@/application/AppContext';
import { reportResult } from '@/application/reportResult';
import { saveRecord } from '@/application/storage/saveRecords';
import { ARTWORK_DIRECTORY, AUDIO_DIRECTORY } from '@/data/filePaths';
import { FALLBACK_BPM } from '@/domain/tempo/tempo';
import { INITIAL_TRACK_FIELDS, type Track } from '@/domain/tracks/track';
import { writeFile } from '@/services/file-storage/writeFile';
import { createCoverSvg } from './createCoverSvg';
import { DEMO_PLAYLISTS, DEMO_TRACKS } from './demoLibrary';

const SAMPLE_RATE = 16_000;

async function createDemoTrack(context: AppContext, index: number): Promise<Track> {
  const { title, artist, bpm, colors } = DEMO_TRACKS[index]!;
  const id = `demo-track-${index}`;
  const fileUri = `${AUDIO_DIRECTORY}/${id}.wav`;
  const artworkUri = `${ARTWORK_DIRECTORY}/${id}.svg`;
  const durationMs = 75_000 + ((index * 17) % 40) * 1000;

  const samples = synthesizeTrack(
    { bpm, durationMs, transposition: index - 4 },
    { sampleRate: SAMPLE_RATE },
  );
  const audioBytes = encodeWav(samples, SAMPLE_RATE);
  const coverBytes = new TextEncoder().encode(createCoverSvg(colors, index));
  const { fileStorage } = context.services;
  await writeFile(fileStorage, fileUri, (writer) => writer.writeBytes(audioBytes));
  await writeFile(fileStorage, artworkUri, (writer) => writer.writeBytes(coverBytes));

  return {
    ...INITIAL_TRACK_FIELDS,
    id,
    fileUri,
    artworkUri,
    title,
    artist,
    durationMs,
    source: 'files',
    originalBpm: bpm ?? FALLBACK_BPM,
    bpmSource: bpm === null ? 'fallback' : 'detected',
    addedAt: context.services.clock.getEpochMs(),
  };
}

/** Stores synthesized tracks and four playlists. Their IDs are fixed, so a repeat resets them. */
export async function loadDemoLibrary(context: AppContext): Promise<void> {
  for (const index of DEMO_TRACKS.keys()) {
    reportResult(context, saveRecord(context, 'tracks', await createDemoTrack(context, index)));
  }

  DEMO_PLAYLISTS.forEach(({ trackIndexes, tempoPercents, ...fields }, playlistIndex) => {
    const id = `demo-playlist-${playlistIndex}`;
    const entries = trackIndexes.map((trackIndex, entryIndex) => ({
      id: `${id}-entry-${entryIndex}`,
      trackId: `demo-track-${trackIndex}`,
      tempoPercent: tempoPercents[entryIndex] ?? 0,
    }));
    const createdAt = context.services.clock.getEpochMs();
    reportResult(
      context,
      saveRecord(context, 'playlists', { ...fields, id, entries, createdAt, lastPlayedAt: null }),
    );
  });
}
