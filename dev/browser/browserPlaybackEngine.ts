import type { PlaybackState } from '@/domain/playback/playbackSession';
import type { Clock } from '@/services/clock/Clock';
import { createEmitter } from '@/services/emitter';
import type {
  PlaybackEngine,
  PlaybackEvent,
  PlaybackItem,
} from '@/services/playback-engine/PlaybackEngine';
import {
  createAudioElement,
  getElementRemainingMs,
  isElementAdvancing,
  releaseAudioElement,
  setElementRate,
} from './audioElement';

type LoadedItem = { key: string; element: HTMLAudioElement };

/** From `play()` to audible output in Chromium. The next element starts this much early. */
const START_LATENCY_MS = 80;
const STATUS_EVENT_NAMES = ['playing', 'waiting', 'seeked', 'timeupdate'] as const;

/** Audio elements cannot be joined sample by sample, so a boundary is only nearly gapless. */
export function createBrowserPlaybackEngine(clock: Clock): PlaybackEngine {
  const emitter = createEmitter<PlaybackEvent>();
  let current: LoadedItem | null = null;
  let next: LoadedItem | null = null;
  let state: PlaybackState = 'idle';
  let boundaryTimer: ReturnType<typeof setTimeout> | undefined;

  function emitStatus(): void {
    const element = current?.element;
    const isAdvancing = element !== undefined && isElementAdvancing(element);

    clearTimeout(boundaryTimer);
    if (isAdvancing && next !== null) {
      boundaryTimer = setTimeout(startNextItem, getElementRemainingMs(element) - START_LATENCY_MS);
    }

    const position = {
      positionMs: (element?.currentTime ?? 0) * 1000,
      timestampMs: clock.getMonotonicMs(),
      playbackRate: isAdvancing ? element.playbackRate : 0,
    };
    emitter.emit({ type: 'status', status: { itemKey: current?.key ?? null, state, position } });
  }

  function startElement(element: HTMLAudioElement): void {
    state = 'playing';
    element.play().catch((error: DOMException) => {
      // The other rejections follow a later command or an `error` event, which report themselves.
      if (error.name !== 'NotAllowedError') return;
      state = 'paused';
      emitStatus();
    });
  }

  function startNextItem(): void {
    if (current === null || next === null) return;
    const previousElement = current.element;
    delete previousElement.dataset.role;
    setTimeout(() => releaseAudioElement(previousElement), 2 * START_LATENCY_MS);

    [current, next] = [next, null];
    current.element.dataset.role = 'current';
    if (state === 'playing') startElement(current.element);
    emitStatus();
  }

  function handleItemEnd(): void {
    if (next !== null) return startNextItem();
    state = 'ended';
    emitStatus();
  }

  function loadElement(item: PlaybackItem, role: 'current' | 'next'): LoadedItem {
    const element = createAudioElement(item, role);
    const listenWhileCurrent = (eventName: string, listener: () => void): void =>
      element.addEventListener(eventName, () => {
        if (element === current?.element) listener();
      });

    for (const eventName of STATUS_EVENT_NAMES) listenWhileCurrent(eventName, emitStatus);
    listenWhileCurrent('ended', handleItemEnd);
    element.addEventListener('error', () => {
      const message = element.error?.message ?? '';
      if (element === next?.element) removeNextItem();
      emitter.emit({ type: 'itemFailed', itemKey: item.key, message });
    });
    return { key: item.key, element };
  }

  function removeNextItem(): void {
    if (next !== null) releaseAudioElement(next.element);
    next = null;
  }

  function removeAllItems(): void {
    removeNextItem();
    if (current !== null) releaseAudioElement(current.element);
    current = null;
    state = 'idle';
  }

  /** Defers `command`, so that listeners never run inside the call, as on a phone. */
  function runCommand(command: () => void): Promise<void> {
    return Promise.resolve().then(() => {
      command();
      emitStatus();
    });
  }

  return {
    loadItem: (item, { positionMs, shouldPlay }) =>
      runCommand(() => {
        removeAllItems();
        current = loadElement(item, 'current');
        current.element.currentTime = positionMs / 1000;
        state = 'paused';
        if (shouldPlay) startElement(current.element);
      }),
    setNextItem: (currentItemKey, item) =>
      runCommand(() => {
        if (current?.key !== currentItemKey) return;
        removeNextItem();
        if (item !== null) next = loadElement(item, 'next');
      }),
    setPlaybackRate: (itemKey, playbackRate) =>
      runCommand(() => {
        const loadedItem = [current, next].find((candidate) => candidate?.key === itemKey);
        if (loadedItem) setElementRate(loadedItem.element, playbackRate);
      }),
    seekTo: (currentItemKey, positionMs) =>
      runCommand(() => {
        if (current?.key !== currentItemKey || state === 'ended') return;
        current.element.currentTime = positionMs / 1000;
      }),
    play: () =>
      runCommand(() => {
        if (current !== null && state === 'paused') startElement(current.element);
      }),
    pause: () =>
      runCommand(() => {
        if (state !== 'playing') return;
        state = 'paused';
        current?.element.pause();
      }),
    stop: () => runCommand(removeAllItems),
    subscribe: emitter.subscribe,
  };
}
