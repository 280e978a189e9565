import type { PlaybackState } from '@/domain/playback/playbackSession';
import { extrapolatePositionMs, type PositionSnapshot } from '@/domain/playback/positionSnapshot';
import type { Clock } from '@/services/clock/Clock';
import { createEmitter } from '@/services/emitter';
import type {
  PlaybackEngine,
  PlaybackEvent,
  PlaybackItem,
  RemoteCommand,
} from '@/services/playback-engine/PlaybackEngine';

const STATUS_INTERVAL_MS = 1000;

export type FakePlaybackEngine = PlaybackEngine & {
  getState: () => PlaybackState;
  getCurrentItem: () => PlaybackItem | null;
  getNextItem: () => PlaybackItem | null;
  getPositionMs: () => number;
  /** Loading one of these URIs emits `itemFailed`. */
  unplayableUris: Set<string>;
  sendRemoteCommand: (command: RemoteCommand) => void;
  interruptPlayback: () => void;
};

/** A silent engine that runs on `setTimeout`. Each event arrives after `eventDelayMs`. */
export function createFakePlaybackEngine(clock: Clock, eventDelayMs = 1): FakePlaybackEngine {
  const emitter = createEmitter<PlaybackEvent>();
  const unplayableUris = new Set<string>();
  let state: PlaybackState = 'idle';
  let currentItem: PlaybackItem | null = null;
  let nextItem: PlaybackItem | null = null;
  let position: PositionSnapshot = { positionMs: 0, timestampMs: 0, playbackRate: 0 };
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  function emitEvent(event: PlaybackEvent): void {
    setTimeout(() => emitter.emit(event), eventDelayMs);
  }

  function getPositionMs(): number {
    return extrapolatePositionMs(position, clock.getMonotonicMs());
  }

  function setState(newState: PlaybackState, positionMs = getPositionMs()): void {
    state = newState;
    const playbackRate = state === 'playing' && currentItem ? currentItem.playbackRate : 0;
    position = { positionMs, timestampMs: clock.getMonotonicMs(), playbackRate };
    emitEvent({ type: 'status', status: { itemKey: currentItem?.key ?? null, state, position } });

    clearTimeout(tickTimeout);
    if (currentItem === null || playbackRate === 0) return;
    const remainingMs = (currentItem.durationMs - positionMs) / playbackRate;
    tickTimeout =
      remainingMs > STATUS_INTERVAL_MS
        ? setTimeout(() => setState('playing'), STATUS_INTERVAL_MS)
        : setTimeout(finishCurrentItem, remainingMs);
  }

  function finishCurrentItem(): void {
    if (nextItem === null) {
      setState('ended', currentItem?.durationMs);
      return;
    }
    currentItem = nextItem;
    nextItem = null;
    setState('playing', 0);
  }

  /** Returns a copy of `item`, or null after it has emitted `itemFailed`. */
  function openItem(item: PlaybackItem): PlaybackItem | null {
    if (!unplayableUris.has(item.fileUri)) return { ...item };
    emitEvent({ type: 'itemFailed', itemKey: item.key, message: `Cannot open ${item.fileUri}` });
    return null;
  }

  function pause(): Promise<void> {
    if (state === 'playing') setState('paused');
    return Promise.resolve();
  }

  return {
    loadItem: (item, { positionMs, shouldPlay }) => {
      currentItem = openItem(item);
      nextItem = null;
      if (currentItem === null) setState('idle', 0);
      else setState(shouldPlay ? 'playing' : 'paused', positionMs);
      return Promise.resolve();
    },
    setNextItem: (currentItemKey, item) => {
      if (currentItem?.key === currentItemKey) nextItem = item && openItem(item);
      return Promise.resolve();
    },
    setPlaybackRate: (itemKey, playbackRate) => {
      if (nextItem?.key === itemKey) nextItem.playbackRate = playbackRate;
      if (currentItem?.key === itemKey) {
        currentItem.playbackRate = playbackRate;
        setState(state);
      }
      return Promise.resolve();
    },
    seekTo: (currentItemKey, positionMs) => {
      if (currentItem?.key === currentItemKey && state !== 'ended') setState(state, positionMs);
      return Promise.resolve();
    },
    play: () => {
      if (state === 'paused') setState('playing');
      return Promise.resolve();
    },
    pause,
    stop: () => {
      currentItem = null;
      nextItem = null;
      setState('idle', 0);
      return Promise.resolve();
    },
    subscribe: emitter.subscribe,
    getState: () => state,
    getCurrentItem: () => currentItem,
    getNextItem: () => nextItem,
    getPositionMs,
    unplayableUris,
    sendRemoteCommand: (command) => emitEvent({ type: 'remoteCommand', command }),
    interruptPlayback: () => {
      void pause();
      emitEvent({ type: 'interruption' });
    },
  };
}
