import type { AppContext } from '@/application/AppContext';
import { isTimerOwned } from '@/application/timer/timerControls';
import { startTimerLifecycle } from '@/application/timer/timerLifecycle';
import { createCueSchedule, type CueSchedule } from '@/domain/cues/cueSchedule';
import {
  addPositionReport,
  applyRateChange,
  estimatePosition,
  isBackwardSeek,
  type PositionHistory,
} from '@/domain/cues/positionFilter';
import type { PlaybackSession } from '@/domain/playback/playbackSession';
import { calculatePlaybackRate } from '@/domain/tempo/tempo';
import { startClipLoader } from './clipLoader';
import { getCountdownSource } from './countdownSource';

function getEntryId({ queue, queueIndex }: PlaybackSession): string | undefined {
  return queue[queueIndex]?.id;
}

function updatePositionHistory(
  history: PositionHistory,
  { queue, queueIndex, position }: PlaybackSession,
  previousSession: PlaybackSession,
  nowMs: number,
): PositionHistory {
  const entry = queue[queueIndex];
  const previousEntry = previousSession.queue[previousSession.queueIndex];
  if (entry === undefined || entry.id !== previousEntry?.id) return [position];

  const requestedRate = calculatePlaybackRate(entry.tempoPercent);
  if (position !== previousSession.position) {
    // A report that overtakes a tempo command still carries the rate that the command replaces.
    const playbackRate = position.playbackRate === 0 ? 0 : requestedRate;
    return addPositionReport(history, { ...position, playbackRate });
  }
  const hasTempoChanged = entry.tempoPercent !== previousEntry.tempoPercent;
  return hasTempoChanged ? applyRateChange(history, requestedRate, nowMs) : history;
}

/**
 * Passes the cue player a new schedule whenever one of its inputs changes. The player holds the
 * whole timer and the next minute of the countdown, so no cue depends on JS running at its time.
 */
export function startCueScheduler(context: AppContext): void {
  const { services, stores } = context;
  let positionHistory: PositionHistory = [stores.playback.getState().position];
  let sequenceNumber = 0;
  let schedule: CueSchedule = { cues: [], droppedCountIds: [] };

  function updateSchedule(): void {
    const { cueOffsetMs, cueVolume } = stores.records.getState().settings;
    const hadCues = schedule.cues.length > 0;
    schedule = createCueSchedule({
      nowMs: services.clock.getMonotonicMs(),
      offsetMs: cueOffsetMs,
      timerSession: isTimerOwned(context) ? stores.timer.getState().session : null,
      countdown: getCountdownSource(context, estimatePosition(positionHistory), sequenceNumber),
      droppedCountIds: schedule.droppedCountIds,
    });
    if (hadCues || schedule.cues.length > 0) {
      services.cuePlayer.setSchedule(schedule.cues, cueVolume);
    }
  }

  startClipLoader(context);
  stores.playback.subscribe((session, previousSession) => {
    const nowMs = services.clock.getMonotonicMs();
    const previousHistory = positionHistory;
    positionHistory = updatePositionHistory(previousHistory, session, previousSession, nowMs);
    const hasEntryChanged = getEntryId(session) !== getEntryId(previousSession);
    if (hasEntryChanged || isBackwardSeek(previousHistory, positionHistory)) sequenceNumber += 1;
    updateSchedule();
  });
  stores.timer.subscribe(updateSchedule);
  stores.records.subscribe(({ tracks, settings }, previous) => {
    if (tracks !== previous.tracks || settings !== previous.settings) updateSchedule();
  });
  stores.purchases.subscribe(updateSchedule);
  startTimerLifecycle(context);
}
