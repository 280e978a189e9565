import type { Clock } from '@/services/clock/Clock';
import type { PlaybackEngine, RemoteCommand } from '@/services/playback-engine/PlaybackEngine';

/** The time and threads that a simulator runs on. */
export type SimulatorRuntime = {
  clock: Clock;
  /** Runs `callback` on time, also while JS is stalled. Returns a function that cancels it. */
  scheduleNative: (callback: () => void, delayMs: number) => () => void;
  /** Runs `callback` when JS is free, in call order. Every event and reply passes through it. */
  deliverToJs: (callback: () => void) => void;
  /** Returns the timing error of one position reading. */
  getJitterMs: () => number;
};

/** What the native player does at this instant, whatever it has reported. */
export type PlayerOutput = {
  itemKey: string | null;
  nextItemKey: string | null;
  positionMs: number;
  /** 0 during silence. */
  playbackRate: number;
  /** The number of loads and seeks so far, each of which silences the output briefly. */
  bufferingCount: number;
};

export type PlayerSimulator = {
  /** The real adapter, connected to the simulated native player. */
  engine: PlaybackEngine;
  getOutput: () => PlayerOutput;
  markUnplayable: (fileUri: string) => void;
  sendRemoteCommand: (command: RemoteCommand) => void;
  beginCall: () => void;
  endCall: () => void;
  /** Unplugs the headphones or loses the Bluetooth speaker. */
  disconnectOutput: () => void;
};
