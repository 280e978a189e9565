import type { AppContext } from '@/application/AppContext';
import { updateSettings } from '@/application/storage/saveRecords';
import { CUE_LEAD_TIME_MS } from '@/domain/cues/cue';
import { createFailure, SUCCESS, type Result } from '@/domain/result';
import { clampTimerConfig, type TimerConfig } from '@/domain/timer/timerPreset';
import { pauseSession, skipSessionPhase, type TimerSession } from '@/domain/timer/timerSession';

export function isTimerOwned({ stores }: AppContext): boolean {
  return stores.purchases.getState().activeProductIds.has('timer');
}

/** Returns how long the timer waits before it runs, so that a cue at its first instant can play. */
function getStartDelayMs({ stores }: AppContext): number {
  return CUE_LEAD_TIME_MS - Math.min(0, stores.records.getState().settings.cueOffsetMs);
}

function calculateResumeTimeMs(context: AppContext): number {
  return context.services.clock.getMonotonicMs() + getStartDelayMs(context);
}

function updateSession(
  { stores }: AppContext,
  getNextSession: (session: TimerSession) => TimerSession,
): void {
  const { session } = stores.timer.getState();
  const nextSession = session && getNextSession(session);
  if (nextSession !== session) stores.timer.setState({ session: nextSession });
}

/** Replaces any current timer, and stores `requestedConfig` as the one that setup opens with. */
export function startTimer(
  context: AppContext,
  requestedConfig: TimerConfig,
): Result<undefined, 'notOwned'> {
  if (!isTimerOwned(context)) return createFailure('notOwned');

  const { services, stores } = context;
  const config = clampTimerConfig(requestedConfig);
  // The result is ignored because a full disk must not prevent the timer from starting.
  updateSettings(context, { timerConfig: config });
  const resumeTimeMs = calculateResumeTimeMs(context);
  stores.timer.setState({
    session: { id: services.createId(), config, elapsedMs: 0, resumeTimeMs },
  });
  return SUCCESS;
}

/** `pauseTimeMs` is in the past when the event that caused the pause was delivered late. */
export function pauseTimer(
  context: AppContext,
  pauseTimeMs = context.services.clock.getMonotonicMs(),
): void {
  updateSession(context, (session) => pauseSession(session, pauseTimeMs));
}

export function resumeTimer(context: AppContext): void {
  updateSession(context, (session) => ({
    ...session,
    resumeTimeMs: session.resumeTimeMs ?? calculateResumeTimeMs(context),
  }));
}

export function skipTimerPhase(context: AppContext): void {
  const nowMs = context.services.clock.getMonotonicMs();
  updateSession(context, (session) => skipSessionPhase(session, nowMs, getStartDelayMs(context)));
}

export function stopTimer({ stores }: AppContext): void {
  stores.timer.setState({ session: null });
}
