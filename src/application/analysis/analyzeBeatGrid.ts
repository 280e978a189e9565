import { fitBeatGrid, type FittedBeatGrid } from '@/domain/analysis/fitBeatGrid';
import { createTaskRunner } from '@/domain/analysis/task';
import { isValidOriginalBpm } from '@/domain/tempo/tempo';
import type { Track } from '@/domain/tracks/track';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';
import { decodeBandLevels } from './decodeBandLevels';

type KnownTempo = { bpm: number; bpmSource: Track['bpmSource'] };

/**
 * Runs the whole-track pass on the file at the absolute `fileUri`, and resolves to the values that
 * the app stores. Only a detected `bpm` is refined. Resolves to null for a fallback BPM and for
 * silence. Rejects if decoding fails or `signal` aborts.
 */
export async function analyzeBeatGrid(
  audioDecoder: AudioDecoder,
  fileUri: string,
  { bpm, bpmSource }: KnownTempo,
  signal?: AbortSignal,
): Promise<FittedBeatGrid | null> {
  if (bpmSource === 'fallback') return null;

  const runTask = createTaskRunner(signal);
  const wholeTrack = { fileUri, startMs: 0, maxDurationMs: Infinity };
  const bandLevels = await decodeBandLevels(audioDecoder, wholeTrack, runTask);
  const beatGrid = await runTask(fitBeatGrid(bandLevels, bpm));
  if (beatGrid === null) return null;

  const isRefined = bpmSource === 'detected' && isValidOriginalBpm(beatGrid.bpm);
  return isRefined ? beatGrid : { ...beatGrid, bpm };
}
