import { searchFolds } from '@/domain/analysis/foldEnvelope';
import { FRAME_RATE } from '@/domain/analysis/frames';
import { calculateOnsetEnvelope } from '@/domain/analysis/onsetEnvelope';
import type { Track } from '@/domain/tracks/track';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';
import { decodeChunks } from './decodeChunks';

type KnownTempo = { bpm: number; bpmSource: Track['bpmSource'] };
type BeatGrid = { bpm: number; beatGridOffsetMs: number; blockStartsMs: number[] };

/**
 * Resolves to the values that the app stores for the file at the absolute `fileUri`, or null if it
 * has no beat near `bpm`. Rejects if decoding fails or `signal` aborts.
 */
export async function analyzeBeatGrid(
  audioDecoder: AudioDecoder,
  fileUri: string,
  { bpm, bpmSource }: KnownTempo,
  signal?: AbortSignal,
): Promise<BeatGrid | null> {
  if (bpmSource === 'fallback') return null;
  const envelope: number[] = [];
  const request = { fileUri, startMs: 0, maxSampleCount: Infinity, signal };
  await decodeChunks(audioDecoder, request, (chunk) => {
    envelope.push(...calculateOnsetEnvelope(chunk));
  });
  const fold = searchFolds(envelope, bpm, bpmSource === 'tapped' ? 0.04 * bpm : 0.02);
  if (fold === null) return null;

  const blockMs = (32 * 60_000) / fold.bpm;
  const length = Math.ceil(((envelope.length * 1000) / FRAME_RATE - fold.phaseMs) / blockMs);
  return {
    bpm: bpmSource === 'detected' ? fold.bpm : bpm,
    beatGridOffsetMs: Math.round(fold.phaseMs),
    blockStartsMs: Array.from({ length }, (_, index) => Math.round(fold.phaseMs + index * blockMs)),
  };
}
