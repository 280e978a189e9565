import { getCurrentEntry, getPositionMs } from '@/application/playback/selectors';
import { calculatePlaybackDurationMs } from '@/domain/tempo/tempo';
import { useApplication } from './useApplication';
import { useRenderAfter } from './useRenderAfter';
import { useContextState, useStoreState } from './useStoreState';

const RENDER_INTERVAL_MS = 200;

/**
 * Returns the track time, or `previewPositionMs`, and the wall-clock time from there to the end of
 * the track. It re-renders several times a second, so only small label components use it.
 */
export function usePlaybackTime(previewPositionMs: number | null = null): {
  positionMs: number;
  remainingMs: number;
} {
  const application = useApplication();
  const current = useContextState(getCurrentEntry);
  const snapshot = useStoreState('playback', ({ position }) => position);
  useRenderAfter(snapshot.playbackRate > 0 ? RENDER_INTERVAL_MS : null);

  const positionMs = previewPositionMs ?? getPositionMs(application);
  const remainingMs = current
    ? calculatePlaybackDurationMs(current.track.durationMs - positionMs, current.entry.tempoPercent)
    : 0;
  return { positionMs, remainingMs };
}
