import { createFailure, SUCCESS, type Result } from '@/domain/result';

/** Converts the exception of a failed storage write, as on a full disk, to a result. */
export function attemptWrite(write: () => void): Result<undefined, 'writeFailed'> {
  try {
    write();
    return SUCCESS;
  } catch {
    return createFailure('writeFailed');
  }
}
