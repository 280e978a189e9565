import type { AppContext } from '@/application/AppContext';
import type { TempoResult } from '@/application/library/tempo';
import { isOfflineVerificationRequired } from '@/application/purchases/access';
import { createFailure, SUCCESS, type Result } from '@/domain/result';
import type { RemoteCommand } from '@/services/playback-engine/PlaybackEngine';
import { createFailureHandler } from './createFailureHandler';
import { createQueuePlayer } from './createQueuePlayer';
import { handleEngineStatus } from './handleEngineStatus';
import { retryFailedTracks } from './retryFailedTracks';
import {
  getAdjacentEntry,
  getCurrentEntry,
  getPlaylistQueue,
  getPositionMs,
  getTrackQueue,
} from './selectors';
import { setCurrentTempo } from './setCurrentTempo';

/** After this track time, Previous restarts the track. */
const RESTART_THRESHOLD_MS = 3000;

/** Playback starts at `entryId`, or at the first entry. In a `trackIds` queue it is a track ID. */
export type PlaybackRequest = { entryId?: string } & (
  { playlistId: string } | { playlistId: null; trackIds: readonly string[] }
);

export type StartResult = Result<undefined, 'emptyQueue' | 'offlineVerificationRequired'>;

export type PlaybackController = {
  startPlayback: (request: PlaybackRequest) => StartResult;
  /** Loads the stored checkpoint, paused. */
  restorePlayback: () => StartResult;
  play: () => void;
  pause: () => void;
  togglePlayPause: () => void;
  stop: () => void;
  /** Both take track time. A position past the end advances to the next entry. */
  seekTo: (positionMs: number) => void;
  seekBy: (offsetMs: number) => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  playEntry: (entryId: string) => void;
  setTempoPercent: (tempoPercent: number) => TempoResult;
};

function executeRemoteCommand(controller: PlaybackController, command: RemoteCommand): void {
  switch (command.type) {
    case 'play':
      return controller.play();
    case 'pause':
      return controller.pause();
    case 'togglePlayPause':
      return controller.togglePlayPause();
    case 'next':
      return controller.skipToNext();
    case 'previous':
      return controller.skipToPrevious();
    case 'seek':
      return controller.seekTo(command.positionMs);
  }
}

export function createPlaybackController(context: AppContext): PlaybackController {
  const { playback, records, storageStatus } = context.stores;
  const player = createQueuePlayer(context);
  const handleItemFailure = createFailureHandler(context, player);

  function loadRequest(
    request: PlaybackRequest,
    options: { positionMs: number; shouldPlay: boolean },
  ): StartResult {
    const queue =
      request.playlistId === null
        ? getTrackQueue(context, request.trackIds)
        : getPlaylistQueue(context, request.playlistId);
    const requestedEntry = queue.find(({ id }) => id === request.entryId);
    const entry = requestedEntry ?? queue[0];
    if (entry === undefined) return createFailure('emptyQueue');
    if (playback.getState().state === 'idle' && isOfflineVerificationRequired(context)) {
      return createFailure('offlineVerificationRequired');
    }

    player.loadEntry(entry.id, {
      source: { playlistId: request.playlistId, queue },
      positionMs: entry === requestedEntry ? options.positionMs : 0,
      shouldPlay: options.shouldPlay,
    });
    void retryFailedTracks(context);
    return SUCCESS;
  }

  function seekTo(positionMs: number): void {
    const current = getCurrentEntry(context);
    if (current === undefined) return;
    if (positionMs >= current.track.durationMs) player.advanceQueue();
    else player.seekTo(Math.max(0, positionMs));
  }

  const controller: PlaybackController = {
    startPlayback: (request) => loadRequest(request, { positionMs: 0, shouldPlay: true }),
    restorePlayback: () => {
      const checkpoint = records.getState().playbackCheckpoint;
      if (checkpoint === null) return createFailure('emptyQueue');
      return loadRequest(checkpoint, { positionMs: checkpoint.positionMs, shouldPlay: false });
    },
    play: player.play,
    pause: player.pause,
    togglePlayPause: player.togglePlayPause,
    stop: player.stop,
    seekTo,
    seekBy: (offsetMs) => seekTo(getPositionMs(context) + offsetMs),
    skipToNext: () => seekTo(Infinity),
    skipToPrevious: () => {
      const previous = getAdjacentEntry(context, -1);
      if (previous === undefined || getPositionMs(context) > RESTART_THRESHOLD_MS) seekTo(0);
      else player.loadEntry(previous.entry.id);
    },
    playEntry: (entryId) => player.loadEntry(entryId, { shouldPlay: true }),
    setTempoPercent: (tempoPercent) => setCurrentTempo(context, player, tempoPercent),
  };

  context.services.playbackEngine.subscribe((event) => {
    switch (event.type) {
      case 'status':
        return handleEngineStatus(context, player, event.status);
      case 'itemFailed':
        return handleItemFailure(event.itemKey);
      case 'interruption':
        return player.pause();
      case 'remoteCommand':
        // A car or a speaker can send Play when it connects, which must not restart an ended session.
        if (playback.getState().state !== 'ended') executeRemoteCommand(controller, event.command);
    }
  });
  records.subscribe((current, previous) => {
    if (current.tracks !== previous.tracks || current.playlists !== previous.playlists) {
      player.reconcileSession();
    }
  });
  storageStatus.subscribe(player.reconcileSession);

  return controller;
}
