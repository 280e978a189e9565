import type { PositionSnapshot } from '@/domain/playback/positionSnapshot';
import type { Subscribe } from '@/services/emitter';
import type { PlaybackItem, RemoteCommand } from './PlaybackEngine';

/** Read in one native call, so its fields agree with each other however late JS receives them. */
export type NativePlayerStatus = {
  itemKey: string;
  isPaused: boolean;
  /** True once the last item has played to its end. */
  hasEnded: boolean;
  /** Present if the item cannot be played. */
  errorMessage?: string;
  position: PositionSnapshot;
};

export type NativePlayerEvent =
  /** `getStatus` has a new result. Repeats at least every second in playback. */
  | { type: 'statusChanged' }
  /** The player may or may not have paused by itself. */
  | { type: 'interruption' }
  /** The system discarded the player's items. */
  | { type: 'reset' }
  | { type: 'remoteCommand'; command: RemoteCommand };

/**
 * The calls that differ between platforms. The player advances to the next item and applies its
 * rate without JS, and compares `itemKey` natively, because JS can stall across a boundary.
 */
export type NativePlayer = {
  /** Replaces all items and leaves the player paused. */
  loadItem: (item: PlaybackItem, positionMs: number) => Promise<void>;
  /** Replaces whatever follows the item that is current when the call arrives. */
  setNextItem: (item: PlaybackItem | null) => Promise<void>;
  setPlaybackRate: (itemKey: string, playbackRate: number) => Promise<void>;
  /** Does nothing unless `itemKey` is current. */
  seekTo: (itemKey: string, positionMs: number) => Promise<void>;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  removeAllItems: () => Promise<void>;
  /** Resolves to null if the player holds no item. */
  getStatus: () => Promise<NativePlayerStatus | null>;
  subscribe: Subscribe<NativePlayerEvent>;
};
