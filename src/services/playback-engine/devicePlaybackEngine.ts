import { Platform } from 'react-native';
import { requireGaplessPlayer } from '@modules/gapless-player';
import type { Clock } from '@/services/clock/Clock';
import { createGaplessPlayerEngine } from './gaplessPlayerEngine';
import type { PlaybackEngine } from './PlaybackEngine';
import { createTrackPlayerEngine } from './trackPlayerEngine';

// The imports of ./setUpTrackPlayer are dynamic because react-native-track-player is not linked on
// iOS, and throws at import without its native module.

/** Call once from the entry point. */
export async function registerPlaybackService(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { registerHeadlessTask } = await import('./setUpTrackPlayer');
  registerHeadlessTask();
}

export function createDevicePlaybackEngine(clock: Clock): PlaybackEngine {
  if (Platform.OS === 'ios') return createGaplessPlayerEngine(requireGaplessPlayer(), clock);
  return createTrackPlayerEngine(async () => {
    const { setUpTrackPlayer } = await import('./setUpTrackPlayer');
    return setUpTrackPlayer();
  }, clock);
}
