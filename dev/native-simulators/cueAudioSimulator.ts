import type { CueAudioModule, NativeCue } from '@modules/cue-audio';
import { createEmitter } from '@/services/emitter';

/** The values of `CueQueue` in Swift and Kotlin. */
export const COMMIT_MARGIN_MS = 30;
export const DUPLICATE_WINDOW_MS = 3_600_000;

export function isDuplicate(
  takenCue: Omit<NativeCue, 'clipId'>,
  cue: Omit<NativeCue, 'clipId'>,
): boolean {
  return takenCue.id === cue.id && cue.startTimeMs - takenCue.startTimeMs < DUPLICATE_WINDOW_MS;
}

type PlayedNativeCue = NativeCue & { volume: number };

type TimerService = { title: string; text: string; stopTimeMs: number };

export type CueAudioSimulator = {
  nativeModule: CueAudioModule;
  clips: Map<string, Uint8Array>;
  /** Returns the cues whose start time has passed. */
  getPlayedCues: () => PlayedNativeCue[];
  /** Returns null unless the Android foreground service is running. */
  getTimerService: () => TimerService | null;
  /** Simulates a call or an unplug. */
  interruptOutput: () => void;
};

/**
 * Models the cue queue of modules/cue-audio, with no output latency and no speech voice. It uses
 * no timer, so its cues also play while JS is stalled.
 */
export function createCueAudioSimulator(getMonotonicMs: () => number): CueAudioSimulator {
  const interruptions = createEmitter<{ timestampMs: number }>();
  const clips = new Map<string, Uint8Array>();
  const takenCues: PlayedNativeCue[] = [];
  let pendingCues: PlayedNativeCue[] = [];
  let timerService: TimerService | null = null;

  function takeDueCues(): void {
    const commitTimeMs = getMonotonicMs() + COMMIT_MARGIN_MS;
    const dueCues = pendingCues.filter((cue) => cue.startTimeMs < commitTimeMs);
    takenCues.push(...dueCues.filter((cue) => clips.has(cue.clipId)));
    pendingCues = pendingCues.slice(dueCues.length);
  }

  function setSchedule(cues: NativeCue[], volume: number): void {
    takeDueCues();
    const nowMs = getMonotonicMs();
    pendingCues = cues
      .filter(
        (cue) => cue.startTimeMs >= nowMs && !takenCues.some((taken) => isDuplicate(taken, cue)),
      )
      .map((cue) => ({ ...cue, volume }));
  }

  return {
    nativeModule: {
      loadClip: (clipId, bytes) => void clips.set(clipId, bytes),
      setSchedule,
      startTimerService: (title, text, durationMs) => {
        timerService = { title, text, stopTimeMs: getMonotonicMs() + durationMs };
      },
      stopTimerService: () => {
        timerService = null;
      },
      getOfflineVoiceIds: () => Promise.resolve([]),
      renderSpeech: (_text, voiceId) =>
        Promise.reject(new Error(`voiceId ${voiceId} is not installed`)),
      addListener: (_eventName, listener) => ({ remove: interruptions.subscribe(listener) }),
    },
    clips,
    getPlayedCues: () => {
      takeDueCues();
      return takenCues.filter((cue) => cue.startTimeMs <= getMonotonicMs());
    },
    getTimerService: () =>
      timerService !== null && getMonotonicMs() < timerService.stopTimeMs ? timerService : null,
    interruptOutput: () => {
      takeDueCues();
      const hadPendingCues = pendingCues.length > 0;
      pendingCues = [];
      if (hadPendingCues) interruptions.emit({ timestampMs: getMonotonicMs() });
    },
  };
}
