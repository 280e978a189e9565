import { convertBytesToSamples, convertSamplesToBytes } from '@/domain/cues/clipSamples';
import type { CueSound } from '@/domain/cues/cue';
import { getMaxDurationMs } from '@/domain/cues/cueVariants';
import type { FileStorage } from '@/services/file-storage/FileStorage';
import { writeFile } from '@/services/file-storage/writeFile';

export const CUE_DIRECTORY = 'cues';
const PARTIAL_CLIP_PATH = `${CUE_DIRECTORY}/partial.pcm`;

/** The name encodes the text and the duration limit, so that a change of either is a cache miss. */
export function getClipPath(languageCode: string, text: string, sound: CueSound): string {
  const encodedText = [...text].map((character) => character.codePointAt(0)?.toString(36));
  return `${CUE_DIRECTORY}/${languageCode}-${encodedText.join('_')}-${getMaxDurationMs(sound)}.pcm`;
}

/** Resolves to null if `path` does not exist, or is empty as it can be after a power loss. */
export async function readClip(storage: FileStorage, path: string): Promise<Float32Array | null> {
  const cachedPaths = await storage.listFiles(CUE_DIRECTORY);
  if (!cachedPaths.includes(path)) return null;

  const reader = await storage.openReader(path);
  try {
    if (reader.sizeBytes === 0) return null;
    return convertBytesToSamples(await reader.readBytes(0, reader.sizeBytes));
  } finally {
    await reader.close();
  }
}

/** Moves the file to `path` only when it is complete. Calls must not overlap. */
export async function writeClip(
  storage: FileStorage,
  path: string,
  samples: Float32Array,
): Promise<void> {
  await writeFile(storage, PARTIAL_CLIP_PATH, (writer) =>
    writer.writeBytes(convertSamplesToBytes(samples)),
  );
  await storage.moveFile(PARTIAL_CLIP_PATH, path);
}
