import type { Clock } from '@/services/clock/Clock';
import { createEmitter } from '@/services/emitter';
import { createCommandQueue } from './commandQueue';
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
  const { enqueueCommand, enqueueStatusRead, hasWaitingCommand } = createCommandQueue(async () => {
    if (currentItem !== null) await reportStatus();
  });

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
    const playbackRateAtRead = currentItem?.playbackRate;
    const status = await player.getStatus();
    if (status === null) return;
    // A stale status would undo a seek, pause or rate change in the caller. A newer one follows.
    const isStale = hasWaitingCommand() || currentItem?.playbackRate !== playbackRateAtRead;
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
    } else if (!isStale) {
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

  function applyPlaybackRate(itemKey: string, playbackRate: number): Promise<void> {
    if (currentItem?.key === itemKey) currentItem = { ...currentItem, playbackRate };
    if (nextItem?.key === itemKey) nextItem = { ...nextItem, playbackRate };
    return player.setPlaybackRate(itemKey, playbackRate);
  }

  function setPlaybackRate(itemKey: string, playbackRate: number): Promise<void> {
    if (itemKey !== currentItem?.key || hasWaitingCommand()) {
      return enqueueItemCommand(() => applyPlaybackRate(itemKey, playbackRate));
    }
    // In the queue, each step of a slider drag would wait for the replies to the previous one.
    return applyPlaybackRate(itemKey, playbackRate).then(enqueueStatusRead);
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
        return enqueueStatusRead();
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
        // Android would load a failed item again, and could report its error for the replacement.
        if (key === currentItemKey && key !== failedItemKey) await replaceNextItem(item);
      }),
    setPlaybackRate,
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
