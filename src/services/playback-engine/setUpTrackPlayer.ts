import { NativeModules } from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
} from 'react-native-track-player';
import type { PatchedTrackPlayerMethods, TrackPlayerBinding } from './TrackPlayerBinding';

/** Outlasts a break in a class. The service holds a wake lock meanwhile, so it is not unlimited. */
const PAUSED_FOREGROUND_SEC = 30 * 60;
const BACKGROUND_ERROR_CODE = 'android_cannot_setup_player_in_background';
const SETUP_RETRY_DELAY_MS = 250;

/** Android runs JS timers in the background only while a headless task is pending. */
export function registerHeadlessTask(): void {
  TrackPlayer.registerPlaybackService(() => () => new Promise<void>(() => undefined));
}

async function startServiceInForeground(): Promise<void> {
  try {
    // With autoHandleInterruptions, playback would resume by itself after a call.
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: false });
  } catch (error) {
    if ((error as { code?: string }).code !== BACKGROUND_ERROR_CODE) throw error;
    await new Promise<void>((resolve) => setTimeout(resolve, SETUP_RETRY_DELAY_MS));
    await startServiceInForeground();
  }
}

export async function setUpTrackPlayer(): Promise<TrackPlayerBinding> {
  await startServiceInForeground();
  const { Play, Pause, SkipToNext, SkipToPrevious, SeekTo } = Capability;
  await TrackPlayer.updateOptions({
    capabilities: [Play, Pause, SkipToNext, SkipToPrevious, SeekTo],
    compactCapabilities: [Play, Pause, SkipToNext, SkipToPrevious],
    progressUpdateEventInterval: 1,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      alwaysPauseOnInterruption: false,
      stopForegroundGracePeriod: PAUSED_FOREGROUND_SEC,
    },
  });

  const nativeModule = NativeModules.TrackPlayerModule as PatchedTrackPlayerMethods;
  return {
    ...TrackPlayer,
    getStatus: () => nativeModule.getStatus(),
    setTrackRate: (key, rate) => nativeModule.setTrackRate(key, rate),
    seekInTrack: (key, positionSec) => nativeModule.seekInTrack(key, positionSec),
    addListener: (eventName, listener) =>
      TrackPlayer.addEventListener<Event>(Event[eventName], listener as () => void),
  };
}
