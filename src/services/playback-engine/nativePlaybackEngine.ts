import type { Clock } from '@/services/clock/Clock';
import { createEmitter } from '@/services/emitter';
import type { NativePlayer, NativePlayerEvent } from './NativePlayer';
import type { EngineStatus, PlaybackEngine, PlaybackEvent, PlaybackItem } from './PlaybackEngine';

/** Holds the command ordering, key guards and state rules of both phone platforms. */
export function createNativePlaybackEngine(player: NativePlayer, clock: Clock): PlaybackEngine {
  const emitter = createEmitter<PlaybackEvent>();
  /** Null while idle and after the end. */
  let currentItem: PlaybackItem | null = null;
  let nextItem: PlaybackItem | null = null;
  let isPlayRequested = false;
  let failedItemKey: string | null = null;
  let lastPositionMs = 0;
  let lastCommand: Promise<unknown> = Promise.resolve();
  let isStatusReadQueued = false;

  /** A rejection reaches the caller and does not block later commands. */
  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    const result = lastCommand.then(command);
    lastCommand = Promise.allSettled([result]);
    return result;
  }

  /** Skips `command` if there is no current item by its turn; otherwise reports its effect. */
  function enqueueItemCommand(command: (item: PlaybackItem) => Promise<void>): Promise<void> {
    return enqueueCommand(async () => {
      if (currentItem === null) return;
      await command(currentItem);
      await reportStatus();
    });
  }

  function emitStatus(status: EngineStatus): void {
    lastPositionMs = status.position.positionMs;
    emitter.emit({ type: 'status', status });
  }

  function finishPlayback(endedItem: PlaybackItem | null): void {
    currentItem = null;
    nextItem = null;
    const positionMs = endedItem?.durationMs ?? 0;
    emitStatus({
      itemKey: endedItem?.key ?? null,
      state: endedItem === null ? 'idle' : 'ended',
      position: { positionMs, timestampMs: clock.getMonotonicMs(), playbackRate: 0 },
    });
  }

  async function reportStatus(): Promise<void> {
    const status = await player.getStatus();
    if (status === null) return;
    const { itemKey, position, errorMessage } = status;
    if (itemKey === nextItem?.key) {
      currentItem = nextItem;
      nextItem = null;
    }

    if (errorMessage !== undefined) {
      // A failed player may pause itself, but the caller must know whether to play the replacement.
      emitStatus({ itemKey, state: isPlayRequested ? 'playing' : 'paused', position });
      if (failedItemKey === itemKey) return;
      failedItemKey = itemKey;
      emitter.emit({ type: 'itemFailed', itemKey, message: errorMessage });
    } else if (status.hasEnded) {
      // Otherwise Android's notification can restart the ended item without a remote command.
      await pausePlayer();
      finishPlayback(currentItem);
    } else {
      emitStatus({ itemKey, state: status.isPaused ? 'paused' : 'playing', position });
    }
  }

  function startPlayer(): Promise<void> {
    isPlayRequested = true;
    return player.play();
  }

  function pausePlayer(): Promise<void> {
    isPlayRequested = false;
    return player.pause();
  }

  async function replaceNextItem(item: PlaybackItem | null): Promise<void> {
    await player.setNextItem(item);
    const hasReplacedItemStarted =
      nextItem !== null && nextItem.key === (await player.getStatus())?.itemKey;
    if (hasReplacedItemStarted) await player.setNextItem(null);
    else nextItem = item;
  }

  function handleStatusChange(): void {
    if (isStatusReadQueued) return;
    isStatusReadQueued = true;
    void enqueueCommand(async () => {
      isStatusReadQueued = false;
      if (currentItem !== null) await reportStatus();
    });
  }

  function handleInterruption(): void {
    void enqueueItemCommand(pausePlayer).finally(() => emitter.emit({ type: 'interruption' }));
  }

  function handleReset(): void {
    void enqueueItemCommand(async (item) => {
      await player.loadItem(item, lastPositionMs);
      await player.setNextItem(nextItem);
    });
    handleInterruption();
  }

  player.subscribe((event: NativePlayerEvent) => {
    switch (event.type) {
      case 'statusChanged':
        return handleStatusChange();
      case 'interruption':
        return handleInterruption();
      case 'reset':
        return handleReset();
      case 'remoteCommand':
        return emitter.emit(event);
    }
  });

  return {
    loadItem: (item, { positionMs, shouldPlay }) =>
      enqueueCommand(async () => {
        await player.loadItem(item, positionMs);
        currentItem = item;
        nextItem = null;
        isPlayRequested = false;
        if (shouldPlay) await startPlayer();
        await reportStatus();
      }),
    setNextItem: (currentItemKey, item) =>
      enqueueItemCommand(async ({ key }) => {
        if (key === currentItemKey) await replaceNextItem(item);
      }),
    setPlaybackRate: (itemKey, playbackRate) =>
      enqueueItemCommand((item) => {
        if (item.key === itemKey) currentItem = { ...item, playbackRate };
        if (nextItem?.key === itemKey) nextItem = { ...nextItem, playbackRate };
        return player.setPlaybackRate(itemKey, playbackRate);
      }),
    seekTo: (currentItemKey, positionMs) =>
      enqueueItemCommand(() => player.seekTo(currentItemKey, positionMs)),
    play: () => enqueueItemCommand(startPlayer),
    pause: () => enqueueItemCommand(pausePlayer),
    stop: () =>
      enqueueCommand(async () => {
        await player.removeAllItems();
        finishPlayback(null);
      }),
    subscribe: emitter.subscribe,
  };
}
