import { requireCueAudioModule } from '@modules/cue-audio';
import type { CuePlayer } from './CuePlayer';
import { createNativeCuePlayer } from './nativeCuePlayer';

export function createDeviceCuePlayer(): CuePlayer {
  return createNativeCuePlayer(requireCueAudioModule());
}
