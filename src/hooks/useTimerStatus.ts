import { getTimerStatus, type TimerSession, type TimerStatus } from '@/domain/timer/timerSession';
import { useApplication } from './useApplication';
import { useRenderAfter } from './useRenderAfter';

/** `remainingMs` is rounded up to whole seconds, so that it changes with the spoken count. */
export function useTimerStatus(session: TimerSession): TimerStatus {
  const { clock } = useApplication().services;
  const status = getTimerStatus(session, clock.getMonotonicMs());
  const timeToNextSecondMs = status.remainingMs % 1000 || 1000;
  useRenderAfter(status.isPaused ? null : timeToNextSecondMs);
  return { ...status, remainingMs: Math.ceil(status.remainingMs / 1000) * 1000 };
}
