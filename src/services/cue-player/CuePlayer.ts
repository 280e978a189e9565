import type { Cue, CueSound } from '@/domain/cues/cue';
import type { Subscribe } from '@/services/emitter';

type BackgroundSession = {
  /** The session ends by itself after this time, also if JS is suspended. */
  durationMs: number;
  /** Translated text for the notification that Android requires. */
  notificationTitle: string;
  notificationText: string;
};

/** A call began or the output device was disconnected. The player has discarded its schedule. */
type CueInterruption = { timestampMs: number };

/** Plays clips over the music at scheduled times, without JS, audio focus or ducking. */
export type CuePlayer = {
  /** Sets the mono PCM of `sound`, at `CLIP_SAMPLE_RATE`. Applies to scheduled cues too. */
  loadClip: (sound: CueSound, samples: Float32Array) => void;
  /**
   * Replaces every cue that has not started with `cues`, which are in order of start time.
   * A late cue is dropped, and so is one whose `id` has played in the last hour.
   * `volume` is from 0 to 1.
   */
  setSchedule: (cues: readonly Cue[], volume: number) => void;
  /** Keeps the schedule playing while the phone is locked and no music plays. Null ends that. */
  setBackgroundSession: (session: BackgroundSession | null) => void;
  subscribeToInterruptions: Subscribe<CueInterruption>;
};
