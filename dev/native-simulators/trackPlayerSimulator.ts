import type { Track } from 'react-native-track-player';
import type { RemoteCommand } from '@/services/playback-engine/PlaybackEngine';
import type {
  TrackPlayerBinding,
  TrackPlayerEventName,
  TrackPlayerStatus,
} from '@/services/playback-engine/TrackPlayerBinding';
import { createTrackPlayerEngine } from '@/services/playback-engine/trackPlayerEngine';
import type { PlayerSimulator, SimulatorRuntime } from './PlayerSimulator';
import { createSimulatedAudioFocus, type SimulatedAudioFocus } from './simulatedAudioFocus';
import { createSimulatedBridge } from './simulatedBridge';
import {
  createSimulatedQueuePlayer,
  type QueuePlayerChange,
  type SimulatedItem,
} from './simulatedQueuePlayer';

type TrackPlayerSimulator = PlayerSimulator &
  Pick<SimulatedAudioFocus, 'changeFocus' | 'getVolume'>;

const EVENT_NAME_BY_COMMAND = {
  play: 'RemotePlay',
  pause: 'RemotePause',
  next: 'RemoteNext',
  previous: 'RemotePrevious',
} as const;

/** ExoPlayer's `C.TIME_UNSET`. */
const UNSET_POSITION_SEC = -(2 ** 63) / 1000;

function convertTrack(track: Track): SimulatedItem {
  return {
    key: track.key as string,
    fileUri: track.url,
    durationMs: (track.duration ?? 0) * 1000,
    playbackRate: track.rate as number,
  };
}

/** Follows the Kotlin source of the patched react-native-track-player and of KotlinAudio 2.1.0. */
export function createTrackPlayerSimulator(runtime: SimulatorRuntime): TrackPlayerSimulator {
  const { callNative, sendEvent, addListener } =
    createSimulatedBridge<TrackPlayerEventName>(runtime);
  const player = createSimulatedQueuePlayer(runtime, handleChange);
  const audioFocus = createSimulatedAudioFocus((payload) => sendEvent('RemoteDuck', payload));
  let state: TrackPlayerStatus['state'] = 'none';

  function setState(newState: TrackPlayerStatus['state']): void {
    if (state === newState) return;
    state = newState;
    if (state === 'ready') audioFocus.setHasFocus(true);
    if (state === 'none' || state === 'error') audioFocus.setHasFocus(false);
    sendEvent('PlaybackState', { state });
  }

  function handleChange(change: QueuePlayerChange): void {
    const { phase, playWhenReady } = player.getState();
    switch (change) {
      case 'progress':
        return sendEvent('PlaybackProgressUpdated');
      case 'playWhenReady':
        sendEvent('PlaybackPlayWhenReadyChanged', { playWhenReady });
        // This also overwrites 'ended' and 'error'.
        if (!playWhenReady) setState('paused');
        break;
      case 'advanced':
      case 'advancedAndFailed':
        sendEvent('PlaybackActiveTrackChanged');
        setState('loading');
        setState(change === 'advanced' ? 'ready' : 'none');
        break;
      case 'failed':
        return setState('error');
      case 'empty':
        return setState('stopped');
      case 'buffering':
      case 'ready':
      case 'ended':
        setState(change);
    }
    if (phase === 'ready' && playWhenReady) setState('playing');
  }

  function sendRemoteCommand(command: RemoteCommand): void {
    if (command.type === 'seek') {
      sendEvent('RemoteSeek', { position: command.positionMs / 1000 });
    } else if (command.type === 'togglePlayPause') {
      sendRemoteCommand({ type: state === 'playing' ? 'pause' : 'play' });
    } else {
      const isRestart = command.type === 'play' && player.getState().phase === 'ended';
      if (isRestart) sendEvent('RemoteSeek', { position: UNSET_POSITION_SEC });
      sendEvent(EVENT_NAME_BY_COMMAND[command.type]);
    }
  }

  function seekBy(offsetSec: number): void {
    const { itemKey, positionMs } = player.getOutput();
    player.seekInItem(itemKey, positionMs + offsetSec * 1000);
  }

  function addTracks(tracks: Track[]): void {
    player.appendItems(tracks.map(convertTrack));
    // KotlinAudio then calls `prepare`, which loads a failed track again.
    if (player.getState().phase === 'failed') seekBy(0);
  }

  const binding: TrackPlayerBinding = {
    setQueue: (tracks) => callNative(() => player.replaceItems(tracks.map(convertTrack))),
    add: (tracks: Track | Track[]) => callNative(() => addTracks([tracks].flat())),
    removeUpcomingTracks: () => callNative(player.removeUpcomingItems),
    reset: () =>
      callNative(() => {
        player.setPlayWhenReady(false);
        player.replaceItems([]);
      }),
    play: () => callNative(() => player.setPlayWhenReady(true)),
    pause: () => callNative(() => player.setPlayWhenReady(false)),
    seekBy: (offsetSec) => callNative(() => seekBy(offsetSec)),
    setVolume: (volume) => callNative(() => audioFocus.setVolume(volume)),
    setTrackRate: (key, rate) => callNative(() => player.setItemRate(key, rate)),
    seekInTrack: (key, positionSec) => callNative(() => player.seekInItem(key, positionSec * 1000)),
    getStatus: () =>
      callNative(() => {
        const { item, playWhenReady } = player.getState();
        if (item === undefined) return null;
        const errorMessage = state === 'error' ? 'Source error' : null;
        return {
          key: item.key,
          state,
          playWhenReady,
          errorMessage,
          position: player.readPosition(),
        };
      }),
    addListener,
  };

  return {
    engine: createTrackPlayerEngine(() => callNative(() => binding), runtime.clock),
    getOutput: player.getOutput,
    markUnplayable: player.markUnplayable,
    sendRemoteCommand,
    beginCall: () => audioFocus.changeFocus('transientLoss'),
    endCall: () => audioFocus.changeFocus('gain'),
    disconnectOutput: () => {
      player.setPlayWhenReady(false);
      sendEvent('RemoteDuck', { paused: true, permanent: false });
    },
    changeFocus: audioFocus.changeFocus,
    getVolume: audioFocus.getVolume,
  };
}
