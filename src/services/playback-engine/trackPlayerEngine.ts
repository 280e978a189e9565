import type { Track } from 'react-native-track-player';
import type { Clock } from '@/services/clock/Clock';
import { createEmitter } from '@/services/emitter';
import { createNativePlaybackEngine } from './nativePlaybackEngine';
import type { NativePlayer, NativePlayerEvent, NativePlayerStatus } from './NativePlayer';
import type { PlaybackEngine, PlaybackItem, RemoteCommand } from './PlaybackEngine';
import type { TrackPlayerBinding, TrackPlayerStatus } from './TrackPlayerBinding';

/** These carry no timestamp, so their payloads are ignored and the status is read instead. */
const STATUS_EVENT_NAMES = [
  'PlaybackState',
  'PlaybackActiveTrackChanged',
  'PlaybackPlayWhenReadyChanged',
  'PlaybackProgressUpdated',
] as const;

function createTrack(item: PlaybackItem): Track {
  return {
    url: item.fileUri,
    title: item.title,
    artist: item.artist ?? undefined,
    artwork: item.artworkUri ?? undefined,
    duration: item.durationMs / 1000,
    key: item.key,
    rate: item.playbackRate,
  };
}

function convertStatus(status: TrackPlayerStatus): NativePlayerStatus {
  // A track change in the same ExoPlayer update as an error erases the error and leaves 'none'.
  const hasFailed = status.state === 'error' || status.state === 'none';
  const errorMessage = status.errorMessage ?? `The player stopped at item ${status.key}`;
  return {
    itemKey: status.key,
    isPaused: !status.playWhenReady,
    hasEnded: status.state === 'ended',
    errorMessage: hasFailed ? errorMessage : undefined,
    position: status.position,
  };
}

function forwardEvents(
  binding: TrackPlayerBinding,
  emit: (event: NativePlayerEvent) => void,
): void {
  const emitCommand = (command: RemoteCommand): void => emit({ type: 'remoteCommand', command });

  for (const eventName of STATUS_EVENT_NAMES) {
    binding.addListener(eventName, () => emit({ type: 'statusChanged' }));
  }
  binding.addListener('RemotePlay', () => emitCommand({ type: 'play' }));
  binding.addListener('RemotePause', () => emitCommand({ type: 'pause' }));
  binding.addListener('RemoteNext', () => emitCommand({ type: 'next' }));
  binding.addListener('RemotePrevious', () => emitCommand({ type: 'previous' }));
  binding.addListener('RemoteSeek', ({ position }) => {
    // After the end, the media session precedes "play" with a seek to the negative C.TIME_UNSET.
    if (position >= 0) emitCommand({ type: 'seek', positionMs: position * 1000 });
  });
  binding.addListener('RemoteDuck', ({ paused }) => {
    if (paused) emit({ type: 'interruption' });
    // The library halves the volume for a notification sound and does not restore it by itself.
    else void binding.setVolume(1);
  });
}

/** The Android engine. `setUpPlayer` starts a service, so it runs only when the first item loads. */
export function createTrackPlayerEngine(
  setUpPlayer: () => Promise<TrackPlayerBinding>,
  clock: Clock,
): PlaybackEngine {
  const emitter = createEmitter<NativePlayerEvent>();
  let binding: TrackPlayerBinding | null = null;

  function getBinding(): TrackPlayerBinding {
    if (binding === null) throw new Error('The track player is not set up: call loadItem first');
    return binding;
  }

  // The calls in each Promise.all run natively in order, with no wait for JS between them.
  const player: NativePlayer = {
    loadItem: async (item, positionMs) => {
      if (binding === null) {
        binding = await setUpPlayer();
        forwardEvents(binding, emitter.emit);
      }
      await Promise.all([
        binding.pause(),
        binding.setQueue([createTrack(item)]),
        binding.seekInTrack(item.key, positionMs / 1000),
      ]);
    },
    setNextItem: async (item) => {
      const tracks = item === null ? [] : [createTrack(item)];
      await Promise.all([getBinding().removeUpcomingTracks(), getBinding().add(tracks)]);
    },
    setPlaybackRate: (itemKey, playbackRate) => getBinding().setTrackRate(itemKey, playbackRate),
    seekTo: (itemKey, positionMs) => getBinding().seekInTrack(itemKey, positionMs / 1000),
    play: async () => {
      if ((await getBinding().getStatus())?.playWhenReady) return;
      // The library requests audio focus only when it becomes ready, which a seek makes it do.
      // Without focus, which another music app may have taken, a call would not pause playback.
      await Promise.all([getBinding().seekBy(0), getBinding().play()]);
    },
    pause: () => getBinding().pause(),
    removeAllItems: async () => {
      await binding?.reset();
    },
    getStatus: async () => {
      const status = await getBinding().getStatus();
      return status === null ? null : convertStatus(status);
    },
    subscribe: emitter.subscribe,
  };
  return createNativePlaybackEngine(player, clock);
}
