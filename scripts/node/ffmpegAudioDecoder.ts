import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { AudioDecoder, DecoderOptions } from '@/services/audio-decoder/AudioDecoder';

type DecoderState = { chunks: AsyncGenerator<Buffer>; unreadBytes: Buffer };

const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;
const DURATION_SAMPLE_RATE = 8000;

function createArguments(fileUri: string, { sampleRate, startMs }: DecoderOptions): string[] {
  return [
    // Without these lists, ffmpeg follows the URLs in a playlist that has an audio extension.
    ['-protocol_whitelist', 'file', '-format_whitelist', 'aac,mov,mp3,wav'],
    ['-i', `file:${fileURLToPath(fileUri)}`, '-map', '0:a:0'],
    // As an output option, -ss discards decoded audio, so it is exact at a variable bitrate.
    ['-ss', (startMs / 1000).toFixed(6)],
    // -rematrix_maxval keeps a floating-point downmix in the range -1 to 1.
    ['-ac', '1', '-rematrix_maxval', '1', '-ar', String(sampleRate), '-f', 'f32le', 'pipe:1'],
  ].flat();
}

/** ffmpeg blocks on the full pipe until the next chunk is requested, which bounds the memory. */
async function* streamPcmBytes(fileUri: string, options: DecoderOptions): AsyncGenerator<Buffer> {
  const ffmpeg = spawn('ffmpeg', createArguments(fileUri, options), {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(ffmpeg, 'spawn');
  try {
    yield* ffmpeg.stdout;
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}

/** Counts decoded samples, because headers are absent or wrong in raw, VBR and truncated files. */
async function measureDurationMs(fileUri: string): Promise<number> {
  const options = { sampleRate: DURATION_SAMPLE_RATE, startMs: 0 };
  let byteCount = 0;
  for await (const chunk of streamPcmBytes(fileUri, options)) byteCount += chunk.length;
  return Math.round(((byteCount / BYTES_PER_SAMPLE) * 1000) / DURATION_SAMPLE_RATE);
}

async function readBytes(decoder: DecoderState, byteCount: number): Promise<Uint8Array> {
  const chunks = [decoder.unreadBytes];
  let bufferedCount = decoder.unreadBytes.length;
  while (bufferedCount < byteCount) {
    const result = await decoder.chunks.next();
    if (result.done) break;
    chunks.push(result.value);
    bufferedCount += result.value.length;
  }
  const bytes = Buffer.concat(chunks);
  decoder.unreadBytes = bytes.subarray(byteCount);
  return new Uint8Array(bytes.subarray(0, byteCount));
}

/** Throws if ffmpeg is not installed, so a rejection of `openDecoder` always means a bad file. */
export function createFfmpegAudioDecoder(): AudioDecoder {
  const { error } = spawnSync('ffmpeg', ['-version']);
  if (error) throw new Error('ffmpeg is not installed or not on PATH', { cause: error });

  const decoders = new Map<number, DecoderState>();
  /** An import opens a file three times, and no file changes while a script runs. */
  const durationsMs = new Map<string, number>();
  let lastDecoderId = 0;

  return {
    openDecoder: async (fileUri, options) => {
      const durationMs = durationsMs.get(fileUri) ?? (await measureDurationMs(fileUri));
      durationsMs.set(fileUri, durationMs);
      if (durationMs === 0) throw new Error(`${fileUri} has no decodable audio`);

      const chunks = streamPcmBytes(fileUri, options);
      decoders.set(++lastDecoderId, { chunks, unreadBytes: Buffer.alloc(0) });
      return { decoderId: lastDecoderId, durationMs };
    },
    readSamples: async (decoderId, sampleCount) => {
      const decoder = decoders.get(decoderId);
      if (!decoder) throw new Error(`decoderId ${decoderId} is not open`);

      const bytes = await readBytes(decoder, sampleCount * BYTES_PER_SAMPLE);
      return new Float32Array(bytes.buffer);
    },
    closeDecoder: async (decoderId) => {
      await decoders.get(decoderId)?.chunks.return(undefined);
      decoders.delete(decoderId);
    },
  };
}
