import type { Clock } from '@/services/clock/Clock';
import type { CuePlayer } from '@/services/cue-player/CuePlayer';
import { createNativeCuePlayer } from '@/services/cue-player/nativeCuePlayer';
import {
  createCueAudioSimulator,
  type CueAudioSimulator,
} from './native-simulators/cueAudioSimulator';

/** The device adapter on the simulated native module. */
export function createFakeCuePlayer(clock: Clock): CuePlayer & CueAudioSimulator {
  const simulator = createCueAudioSimulator(clock.getMonotonicMs);
  return { ...simulator, ...createNativeCuePlayer(simulator.nativeModule) };
}
