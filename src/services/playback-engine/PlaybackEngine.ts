import type { PlaybackState } from '@/domain/playback/playbackSession';
import type { PositionSnapshot } from '@/domain/playback/positionSnapshot';
import type { Subscribe } from '@/services/emitter';

export type PlaybackItem = {
  /** Unique for each item that is passed to the engine, also when an entry is loaded again. */
  key: string;
  /** Absolute, like `artworkUri`. */
  fileUri: string;
  title: string;
  artist: string | null;
  artworkUri: string | null;
  durationMs: number;
  /** Always applied with pitch correction. */
  playbackRate: number;
};

export type EngineStatus = {
  /** Null while idle. */
  itemKey: string | null;
  /** Stays `'playing'` during a seek or a load, while `position.playbackRate` is 0. */
  state: PlaybackState;
  position: PositionSnapshot;
};

/** A lock-screen, notification or headset command. The engine reports it and does not execute it. */
export type RemoteCommand =
  | { type: 'play' | 'pause' | 'togglePlayPause' | 'next' | 'previous' }
  | { type: 'seek'; positionMs: number };

export type PlaybackEvent =
  /** Follows each change of item, state, rate or position, and repeats every second in playback. */
  | { type: 'status'; status: EngineStatus }
  /** The current or the next item cannot be played. The caller decides what plays instead. */
  | { type: 'itemFailed'; itemKey: string; message: string }
  /** A call, an unplug or a lost speaker. The engine has paused and stays paused until `play`. */
  | { type: 'interruption' }
  | { type: 'remoteCommand'; command: RemoteCommand };

/**
 * Holds a current item and at most one preloaded next item. When the current item ends, the next
 * one starts without a gap, at its own rate; without one, the state becomes `'ended'`.
 *
 * Commands run in call order. Events can arrive late, so a command that depends on the current
 * item names its key, and does nothing if the engine has advanced past that item.
 */
export type PlaybackEngine = {
  /** Replaces the current item and removes the next one. A bad file emits `itemFailed`. */
  loadItem: (
    item: PlaybackItem,
    options: { positionMs: number; shouldPlay: boolean },
  ) => Promise<void>;
  /** Sets the item that follows `currentItemKey`, without interrupting the current item. */
  setNextItem: (currentItemKey: string, item: PlaybackItem | null) => Promise<void>;
  /** Changes the rate of the current or the next item. Never starts playback. */
  setPlaybackRate: (itemKey: string, playbackRate: number) => Promise<void>;
  seekTo: (currentItemKey: string, positionMs: number) => Promise<void>;
  /** Does nothing while idle or ended. */
  play: () => Promise<void>;
  pause: () => Promise<void>;
  /** Removes both items and the lock-screen controls. The state becomes `'idle'`. */
  stop: () => Promise<void>;
  subscribe: Subscribe<PlaybackEvent>;
};
