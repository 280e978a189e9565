import type { AppContext } from '@/application/AppContext';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { calculatePlaybackRate } from '@/domain/tempo/tempo';
import type { PlaybackItem } from '@/services/playback-engine/PlaybackEngine';

type LoadedItem = { key: string; entryId: string; fileUri: string; playbackRate: number };

/** Maps queue entries to engine items, and sends the engine only the commands that change it. */
export type EngineDriver = {
  hasCurrentItem: () => boolean;
  loadEntry: (entry: ResolvedEntry, options: { positionMs: number; shouldPlay: boolean }) => void;
  /** Updates the rates and the preloaded item, without interrupting the current item. */
  synchronizeItems: (currentEntry: ResolvedEntry, nextEntry: ResolvedEntry | undefined) => void;
  /** Returns undefined for the key of an item that a later `loadEntry` or `stop` has replaced. */
  findEntryId: (itemKey: string) => string | undefined;
  /** Records that the engine reported `itemKey` as its current item. */
  confirmCurrentItem: (itemKey: string) => void;
  seekTo: (positionMs: number) => void;
  play: () => void;
  pause: () => void;
  stop: () => void;
};

export function createEngineDriver(
  { services }: AppContext,
  onStartFailure: () => void,
): EngineDriver {
  const engine = services.playbackEngine;
  /** Includes replaced next items: the engine can advance to one before it receives the change. */
  const itemsByKey = new Map<string, LoadedItem>();
  let currentItem: LoadedItem | undefined;
  let nextItem: LoadedItem | undefined;
  let itemCount = 0;

  function sendCommand(command: Promise<void>, onFailure?: () => void): void {
    const itemAtCall = currentItem;
    command.catch((error: unknown) => {
      console.warn('PlaybackEngine command failed', error);
      if (currentItem === itemAtCall) onFailure?.();
    });
  }

  function registerItem({ entry, track }: ResolvedEntry): LoadedItem {
    const item = {
      key: `item-${++itemCount}`,
      entryId: entry.id,
      fileUri: track.fileUri,
      playbackRate: calculatePlaybackRate(entry.tempoPercent),
    };
    itemsByKey.set(item.key, item);
    return item;
  }

  function createPlaybackItem(item: LoadedItem, { track }: ResolvedEntry): PlaybackItem {
    const { resolveUri } = services.fileStorage;
    return {
      key: item.key,
      playbackRate: item.playbackRate,
      fileUri: resolveUri(track.fileUri),
      artworkUri: track.artworkUri === null ? null : resolveUri(track.artworkUri),
      title: track.title,
      artist: track.artist,
      durationMs: track.durationMs,
    };
  }

  function clearItems(): void {
    itemsByKey.clear();
    currentItem = undefined;
    nextItem = undefined;
  }

  function synchronizeRate(item: LoadedItem, { entry }: ResolvedEntry): void {
    const playbackRate = calculatePlaybackRate(entry.tempoPercent);
    if (item.playbackRate === playbackRate) return;
    item.playbackRate = playbackRate;
    sendCommand(engine.setPlaybackRate(item.key, playbackRate));
  }

  function synchronizeNextItem(currentItemKey: string, nextEntry: ResolvedEntry | undefined): void {
    if (nextEntry === undefined) {
      if (nextItem !== undefined) sendCommand(engine.setNextItem(currentItemKey, null));
      nextItem = undefined;
    } else if (
      nextItem?.entryId === nextEntry.entry.id &&
      nextItem.fileUri === nextEntry.track.fileUri
    ) {
      synchronizeRate(nextItem, nextEntry);
    } else {
      nextItem = registerItem(nextEntry);
      sendCommand(engine.setNextItem(currentItemKey, createPlaybackItem(nextItem, nextEntry)));
    }
  }

  return {
    hasCurrentItem: () => currentItem !== undefined,
    loadEntry: (entry, options) => {
      clearItems();
      currentItem = registerItem(entry);
      sendCommand(engine.loadItem(createPlaybackItem(currentItem, entry), options), onStartFailure);
    },
    synchronizeItems: (currentEntry, nextEntry) => {
      if (currentItem === undefined) return;
      synchronizeRate(currentItem, currentEntry);
      synchronizeNextItem(currentItem.key, nextEntry);
    },
    findEntryId: (itemKey) => itemsByKey.get(itemKey)?.entryId,
    confirmCurrentItem: (itemKey) => {
      const confirmedItem = itemsByKey.get(itemKey);
      if (confirmedItem === undefined || confirmedItem === currentItem) return;
      clearItems();
      currentItem = confirmedItem;
      itemsByKey.set(itemKey, currentItem);
    },
    seekTo: (positionMs) => {
      if (currentItem !== undefined) sendCommand(engine.seekTo(currentItem.key, positionMs));
    },
    play: () => sendCommand(engine.play(), onStartFailure),
    pause: () => sendCommand(engine.pause()),
    stop: () => {
      clearItems();
      sendCommand(engine.stop());
    },
  };
}
