import type { AppContext } from '@/application/AppContext';
import { showToast } from '@/application/showToast';
import { IDLE_PLAYBACK_SESSION, type PlaybackSession } from '@/domain/playback/playbackSession';
import type { PositionSnapshot } from '@/domain/playback/positionSnapshot';
import { reconcileQueue } from '@/domain/playback/queue';
import { i18n } from '@/i18n/i18n';
import { createEngineDriver, type EngineDriver } from './createEngineDriver';
import { reportSkippedEntries } from './reportSkippedEntries';
import { retryFailedTracks } from './retryFailedTracks';
import {
  getAdjacentEntry,
  getCurrentEntry,
  getPlaylistQueue,
  getPositionMs,
  getTrackQueue,
} from './selectors';

type LoadOptions = {
  positionMs?: number;
  /** By default, playback continues only if it was running. */
  shouldPlay?: boolean;
  /** Replaces the session's queue. */
  source?: Pick<PlaybackSession, 'playlistId' | 'queue'>;
};

/** The state transitions of the playback session. User commands and engine events both use them. */
export type QueuePlayer = {
  driver: EngineDriver;
  loadEntry: (entryId: string, options?: LoadOptions) => void;
  /** Loads the next playable entry, or ends the session if there is none. */
  advanceQueue: () => void;
  /** Applies library edits to the queue and the engine. Idempotent. */
  reconcileSession: () => void;
  /** Reports an engine failure and pauses, by default at the current position. Play reloads. */
  suspendSession: (at?: { queueIndex: number; positionMs: number }) => void;
  seekTo: (positionMs: number) => void;
  play: () => void;
  pause: () => void;
  togglePlayPause: () => void;
  stop: () => void;
};

export function createQueuePlayer(context: AppContext): QueuePlayer {
  const { playback, records, storageStatus } = context.stores;
  const driver = createEngineDriver(context, suspendSession);
  /** The last request. The session's state follows it only when the engine has confirmed it. */
  let isPlayRequested = false;

  function createStationarySnapshot(positionMs: number): PositionSnapshot {
    return { positionMs, timestampMs: context.services.clock.getMonotonicMs(), playbackRate: 0 };
  }

  function loadEntry(entryId: string, options: LoadOptions = {}): void {
    const { positionMs = 0, shouldPlay = isPlayRequested, source = playback.getState() } = options;
    const queueIndex = source.queue.findIndex(({ id }) => id === entryId);
    const entry = source.queue[queueIndex];
    const track = entry && records.getState().tracks.get(entry.trackId);
    if (entry === undefined || track === undefined) return;

    isPlayRequested = shouldPlay;
    driver.loadEntry({ entry, track }, { positionMs, shouldPlay });
    playback.setState({
      ...source,
      queueIndex,
      state: shouldPlay ? 'playing' : 'paused',
      position: createStationarySnapshot(positionMs),
    });
    reconcileSession();
  }

  function unloadEngine(session: Partial<PlaybackSession>): void {
    isPlayRequested = false;
    driver.stop();
    playback.setState(session);
  }

  function suspendSession({
    queueIndex = playback.getState().queueIndex,
    positionMs = getPositionMs(context),
  } = {}): void {
    unloadEngine({ state: 'paused', queueIndex, position: createStationarySnapshot(positionMs) });
    showToast(context, { message: i18n.t('playback.startFailed') });
  }

  function stop(): void {
    unloadEngine(IDLE_PLAYBACK_SESSION);
  }

  function endSession(): void {
    const { tracks } = records.getState();
    const { unavailableTrackIds } = storageStatus.getState();
    const queue = playback.getState().queue.filter(({ trackId }) => tracks.has(trackId));
    if (queue.every(({ trackId }) => unavailableTrackIds.has(trackId))) {
      stop();
      if (queue.length > 0) showToast(context, { message: i18n.t('playback.nothingPlayable') });
      return;
    }

    const position = createStationarySnapshot(tracks.get(queue.at(-1)!.trackId)!.durationMs);
    unloadEngine({ state: 'ended', queue, queueIndex: queue.length - 1, position });
  }

  function advanceQueue(): void {
    const nextEntryId = getAdjacentEntry(context, 1)?.entry.id;
    reportSkippedEntries(context, nextEntryId);
    if (nextEntryId === undefined) endSession();
    else loadEntry(nextEntryId);
  }

  function reconcileSession(): void {
    const session = playback.getState();
    if (session.state === 'idle') return;
    if (session.playlistId !== null && !records.getState().playlists.has(session.playlistId)) {
      stop();
      return;
    }

    const entries =
      session.playlistId === null
        ? getTrackQueue(
            context,
            session.queue.map(({ trackId }) => trackId),
          )
        : getPlaylistQueue(context, session.playlistId);
    playback.setState(reconcileQueue(session, entries));

    const currentEntry = getCurrentEntry(context);
    if (currentEntry !== undefined)
      driver.synchronizeItems(currentEntry, getAdjacentEntry(context, 1));
    else if (session.state === 'ended') endSession();
    else advanceQueue();
  }

  function reloadCurrentEntry(options: LoadOptions): void {
    const currentEntry = getCurrentEntry(context);
    if (currentEntry !== undefined) loadEntry(currentEntry.entry.id, options);
  }

  function seekTo(positionMs: number): void {
    if (!driver.hasCurrentItem()) {
      reloadCurrentEntry({ positionMs });
      return;
    }
    driver.seekTo(positionMs);
    playback.setState({ position: createStationarySnapshot(positionMs) });
  }

  function play(): void {
    if (driver.hasCurrentItem()) {
      isPlayRequested = true;
      driver.play();
      return;
    }
    const { state, queue } = playback.getState();
    if (state === 'ended') loadEntry(queue[0]!.id, { shouldPlay: true });
    else reloadCurrentEntry({ positionMs: getPositionMs(context), shouldPlay: true });
    void retryFailedTracks(context);
  }

  function pause(): void {
    isPlayRequested = false;
    if (!driver.hasCurrentItem()) return;
    driver.pause();
    // Stopping the position before the engine confirms cancels the cues that are already scheduled.
    playback.setState({ position: createStationarySnapshot(getPositionMs(context)) });
  }

  return {
    driver,
    loadEntry,
    advanceQueue,
    reconcileSession,
    suspendSession,
    seekTo,
    play,
    pause,
    togglePlayPause: () => (isPlayRequested ? pause() : play()),
    stop,
  };
}
