import { extrapolatePositionMs, type PositionSnapshot } from '@/domain/playback/positionSnapshot';
import type { PlayerOutput, SimulatorRuntime } from './PlayerSimulator';

export type SimulatedItem = {
  key: string;
  fileUri: string;
  durationMs: number;
  playbackRate: number;
};

type PlayerPhase = 'empty' | 'buffering' | 'ready' | 'ended' | 'failed';

export type QueuePlayerChange =
  PlayerPhase | 'advanced' | 'advancedAndFailed' | 'playWhenReady' | 'progress';

type QueuePlayerState = {
  item: SimulatedItem | undefined;
  phase: PlayerPhase;
  playWhenReady: boolean;
};

type SimulatedQueuePlayer = {
  getState: () => QueuePlayerState;
  getOutput: () => PlayerOutput;
  /** Includes the runtime's jitter. */
  readPosition: () => PositionSnapshot;
  replaceItems: (items: SimulatedItem[]) => void;
  appendItems: (items: SimulatedItem[]) => void;
  removeUpcomingItems: () => void;
  setItemRate: (itemKey: string, playbackRate: number) => void;
  seekInItem: (itemKey: string | null, positionMs: number) => void;
  setPlayWhenReady: (playWhenReady: boolean) => void;
  markUnplayable: (fileUri: string) => void;
};

const BUFFERING_MS = 40;
const PROGRESS_INTERVAL_MS = 1000;

/** The behaviour that ExoPlayer, with the patch, and the Swift `QueuePlayer` have in common. */
export function createSimulatedQueuePlayer(
  { clock, scheduleNative, getJitterMs }: SimulatorRuntime,
  onChange: (change: QueuePlayerChange) => void,
): SimulatedQueuePlayer {
  const unplayableUris = new Set<string>();
  /** The current item, then the upcoming ones. */
  let items: SimulatedItem[] = [];
  let phase: PlayerPhase = 'empty';
  let playWhenReady = false;
  let position: PositionSnapshot = { positionMs: 0, timestampMs: 0, playbackRate: 0 };
  let bufferingCount = 0;
  let cancelBuffering: (() => void) | undefined;
  let cancelPlaybackTimer: (() => void) | undefined;

  function getPositionMs(): number {
    return extrapolatePositionMs(position, clock.getMonotonicMs());
  }

  /** Continues from `positionMs` at the rate that the current state implies. */
  function setPosition(positionMs: number): void {
    const [item] = items;
    const isAdvancing = item !== undefined && phase === 'ready' && playWhenReady;
    const playbackRate = isAdvancing ? item.playbackRate : 0;
    position = { positionMs, timestampMs: clock.getMonotonicMs(), playbackRate };

    cancelPlaybackTimer?.();
    if (!isAdvancing) return;
    const remainingMs = Math.max(0, (item.durationMs - positionMs) / playbackRate);
    cancelPlaybackTimer =
      remainingMs > PROGRESS_INTERVAL_MS
        ? scheduleNative(reportProgress, PROGRESS_INTERVAL_MS)
        : scheduleNative(() => finishItem(item), remainingMs);
  }

  function reportProgress(): void {
    setPosition(getPositionMs());
    onChange('progress');
  }

  function enterPhase(
    nextPhase: PlayerPhase,
    positionMs: number,
    change: QueuePlayerChange = nextPhase,
  ): void {
    cancelBuffering?.();
    phase = nextPhase;
    setPosition(positionMs);
    onChange(change);
  }

  function finishItem(item: SimulatedItem): void {
    const nextItem = items[1];
    if (nextItem === undefined) return enterPhase('ended', item.durationMs);
    items = items.slice(1);
    if (unplayableUris.has(nextItem.fileUri)) enterPhase('failed', 0, 'advancedAndFailed');
    else enterPhase('ready', 0, 'advanced');
  }

  function startBuffering(item: SimulatedItem, positionMs: number): void {
    bufferingCount += 1;
    enterPhase('buffering', positionMs);
    cancelBuffering = scheduleNative(
      () => enterPhase(unplayableUris.has(item.fileUri) ? 'failed' : 'ready', positionMs),
      BUFFERING_MS,
    );
  }

  return {
    getState: () => ({ item: items[0], phase, playWhenReady }),
    getOutput: () => ({
      itemKey: items[0]?.key ?? null,
      nextItemKey: items[1]?.key ?? null,
      positionMs: getPositionMs(),
      playbackRate: position.playbackRate,
      bufferingCount,
    }),
    readPosition: () => ({
      positionMs: getPositionMs() + getJitterMs() * position.playbackRate,
      timestampMs: clock.getMonotonicMs(),
      playbackRate: position.playbackRate,
    }),
    replaceItems: (newItems) => {
      items = newItems;
      if (items[0] === undefined) enterPhase('empty', 0);
      else startBuffering(items[0], 0);
    },
    appendItems: (newItems) => {
      items = [...items, ...newItems];
    },
    removeUpcomingItems: () => {
      items = items.slice(0, 1);
    },
    setItemRate: (itemKey, playbackRate) => {
      items = items.map((item) => (item.key === itemKey ? { ...item, playbackRate } : item));
      setPosition(getPositionMs());
    },
    seekInItem: (itemKey, positionMs) => {
      const [item] = items;
      if (item?.key === itemKey) startBuffering(item, Math.min(positionMs, item.durationMs));
    },
    setPlayWhenReady: (newPlayWhenReady) => {
      if (playWhenReady === newPlayWhenReady) return;
      playWhenReady = newPlayWhenReady;
      setPosition(getPositionMs());
      onChange('playWhenReady');
    },
    markUnplayable: (fileUri) => {
      unplayableUris.add(fileUri);
    },
  };
}
