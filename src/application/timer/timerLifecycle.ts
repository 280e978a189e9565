import type { AppContext } from '@/application/AppContext';
import { calculateTimerDurationMs } from '@/domain/timer/timerPhases';
import { getTimerStatus } from '@/domain/timer/timerSession';
import { i18n } from '@/i18n/i18n';
import { pauseTimer, stopTimer } from './timerControls';

/** Covers the finish cue at the largest cue offset. */
const FINISHED_PHASE_DURATION_MS = 3000;

/** Holds a background session while a timer runs, pauses it on an interruption, and ends it. */
export function startTimerLifecycle(context: AppContext): void {
  const { clock, cuePlayer, playbackEngine } = context.services;
  let stopTimeoutId: ReturnType<typeof setTimeout> | undefined;

  context.stores.timer.subscribe(({ session }) => {
    clearTimeout(stopTimeoutId);
    const nowMs = clock.getMonotonicMs();
    if (session === null || getTimerStatus(session, nowMs).isPaused) {
      cuePlayer.setBackgroundSession(null);
      return;
    }

    const remainingMs = calculateTimerDurationMs(session.config) - session.elapsedMs;
    const stopTimeMs = (session.resumeTimeMs ?? nowMs) + remainingMs + FINISHED_PHASE_DURATION_MS;
    const durationMs = stopTimeMs - nowMs;
    stopTimeoutId = setTimeout(() => stopTimer(context), durationMs);
    cuePlayer.setBackgroundSession({
      durationMs,
      notificationTitle: i18n.t('cues.notificationTitle'),
      notificationText: i18n.t('cues.notificationText'),
    });
  });

  playbackEngine.subscribe((event) => {
    if (event.type === 'interruption') pauseTimer(context);
  });
  // Without a loaded track, the Android engine holds no audio focus and is not told of a call.
  cuePlayer.subscribeToInterruptions(({ timestampMs }) => pauseTimer(context, timestampMs));
}
