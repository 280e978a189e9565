import {
  COMMIT_MARGIN_MS,
  DUPLICATE_WINDOW_MS,
  isDuplicate,
} from '@dev/native-simulators/cueAudioSimulator';
import { CLIP_SAMPLE_RATE } from '@/domain/cues/clipSamples';
import type { Cue } from '@/domain/cues/cue';
import { i18n } from '@/i18n/i18n';
import { getClipId } from '@/services/cue-player/clipId';
import type { CuePlayer } from '@/services/cue-player/CuePlayer';
import { createEmitter } from '@/services/emitter';
import { findBrowserVoiceId, speakText } from './browserSpeechRenderer';

/** The audio clock drifts against `performance.now()`, so the nodes are created again at intervals. */
const RESYNC_INTERVAL_MS = 250;
const LOOKAHEAD_MS = 60_000;
const MAX_SPEECH_DELAY_MS = 100;

export type BrowserCuePlayer = CuePlayer & {
  /** Gains an entry when Web Audio has played a cue to its end. */
  playedCues: (Cue & { volume: number })[];
};

type ScheduledCue = { cue: Cue; cancel: () => void };

export function createBrowserCuePlayer(): BrowserCuePlayer {
  const audioContext = new AudioContext();
  const clips = new Map<string, AudioBuffer>();
  const playedCues: BrowserCuePlayer['playedCues'] = [];
  let schedule: { cues: readonly Cue[]; volume: number } = { cues: [], volume: 1 };
  let scheduledCues: ScheduledCue[] = [];

  /** Plays the clip on the audio clock. It is muted if the browser speaks the phrase instead. */
  function scheduleCue(cue: Cue, contextTimeSec: number, volume: number): ScheduledCue {
    const voiceId = cue.variant === 'beep' ? null : findBrowserVoiceId(i18n.language);
    const source = new AudioBufferSourceNode(audioContext, { buffer: clips.get(getClipId(cue)) });
    const gain = new GainNode(audioContext, { gain: voiceId === null ? volume : 0 });
    source.connect(gain).connect(audioContext.destination);
    source.onended = () => playedCues.push({ ...cue, volume });
    source.start(contextTimeSec);

    const speechTimeoutId = setTimeout(() => {
      const isLate = performance.now() > cue.startTimeMs + MAX_SPEECH_DELAY_MS;
      if (voiceId !== null && !isLate) speakText(i18n.t(`cues.${cue.phrase}`), voiceId, volume);
    }, cue.startTimeMs - performance.now());

    return {
      cue,
      cancel: () => {
        clearTimeout(speechTimeoutId);
        source.onended = null;
        source.stop();
      },
    };
  }

  function rescheduleCues(): void {
    const { contextTime, performanceTime } = audioContext.getOutputTimestamp();
    // Both are 0 until the output has started.
    if (!contextTime || !performanceTime) return;

    const earliestTimeMs = performanceTime + (audioContext.currentTime - contextTime) * 1000;
    const isCommitted = ({ cue }: ScheduledCue): boolean =>
      cue.startTimeMs < earliestTimeMs + COMMIT_MARGIN_MS;
    scheduledCues.filter((scheduled) => !isCommitted(scheduled)).forEach(({ cancel }) => cancel());
    const committedCues = scheduledCues
      .filter(isCommitted)
      .filter(({ cue }) => cue.startTimeMs >= performanceTime - DUPLICATE_WINDOW_MS);

    const newCues = schedule.cues
      .filter(({ startTimeMs }) => startTimeMs >= earliestTimeMs)
      .filter(({ startTimeMs }) => startTimeMs < earliestTimeMs + LOOKAHEAD_MS)
      .filter((cue) => !committedCues.some((committed) => isDuplicate(committed.cue, cue)))
      .map((cue) =>
        scheduleCue(cue, contextTime + (cue.startTimeMs - performanceTime) / 1000, schedule.volume),
      );
    scheduledCues = [...committedCues, ...newCues];
  }

  setInterval(rescheduleCues, RESYNC_INTERVAL_MS);

  return {
    playedCues,
    loadClip: (sound, samples) => {
      const buffer = new AudioBuffer({ length: samples.length, sampleRate: CLIP_SAMPLE_RATE });
      buffer.getChannelData(0).set(samples);
      clips.set(getClipId(sound), buffer);
    },
    setSchedule: (cues, volume) => {
      schedule = { cues, volume };
      // A context that was created before the first user gesture starts suspended.
      void audioContext.resume();
      rescheduleCues();
    },
    // A browser tab is not suspended while it plays audio, and receives no calls.
    setBackgroundSession: () => undefined,
    subscribeToInterruptions: createEmitter<never>().subscribe,
  };
}
