import { createFailure, SUCCESS, type Result } from '@/domain/result';
import { AUDIO_CONTAINERS } from './audioContainer';

export const MAX_FILE_SIZE_MB = 300;

const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
/** The extension of iTunes Store purchases with FairPlay protection. */
const PROTECTED_EXTENSION = 'm4p';

/** `extension` is in lower case, and empty if `fileName` has none. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex === -1) return { baseName: fileName, extension: '' };
  return {
    baseName: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex + 1).toLowerCase(),
  };
}

/** Applies the rules that need no access to the content. A null `sizeBytes` is unknown. */
export function validateSourceFile(
  fileName: string,
  sizeBytes: number | null,
): Result<undefined, 'protectedTrack' | 'unsupportedFormat' | 'fileTooLarge'> {
  const { extension } = splitFileName(fileName);
  if (extension === PROTECTED_EXTENSION) return createFailure('protectedTrack');
  if (!AUDIO_CONTAINERS.some((container) => container === extension)) {
    return createFailure('unsupportedFormat');
  }
  if (sizeBytes !== null && sizeBytes > MAX_FILE_SIZE_BYTES) return createFailure('fileTooLarge');
  return SUCCESS;
}
