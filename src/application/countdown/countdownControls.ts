import type { AppContext } from '@/application/AppContext';
import { getCurrentEntry, getPositionMs } from '@/application/playback/selectors';
import {
  updateRecord,
  updateSettings,
  type WriteError,
  type WriteResult,
} from '@/application/storage/saveRecords';
import { addBlockAnchor, getCountdownGrid } from '@/domain/countdown/countdownGrid';
import { createFailure, type Result } from '@/domain/result';

export function isCountdownOwned({ stores }: AppContext): boolean {
  return stores.purchases.getState().activeProductIds.has('countdown');
}

export function setCountdownEnabled(
  context: AppContext,
  isEnabled: boolean,
): Result<undefined, WriteError | 'notOwned'> {
  if (isEnabled && !isCountdownOwned(context)) return createFailure('notOwned');
  return updateSettings(context, { countdownEnabled: isEnabled });
}

/** Starts a block on the beat of the current track that is nearest to the playback position. */
export function setBlockStart(
  context: AppContext,
): Result<undefined, WriteError | 'notOwned' | 'noBeatGrid'> {
  if (!isCountdownOwned(context)) return createFailure('notOwned');

  const track = getCurrentEntry(context)?.track;
  if (track === undefined) return createFailure('recordNotFound');
  const grid = getCountdownGrid(track);
  if (grid === null) return createFailure('noBeatGrid');

  return updateRecord(context, 'tracks', track.id, ({ blockAnchorsMs }) => ({
    blockAnchorsMs: addBlockAnchor(grid, blockAnchorsMs, getPositionMs(context)),
  }));
}

/** Restores the detected block starts. */
export function resetBlockStarts(context: AppContext, trackId: string): WriteResult {
  return updateRecord(context, 'tracks', trackId, () => ({ blockAnchorsMs: [] }));
}
