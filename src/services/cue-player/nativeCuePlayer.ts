import type { CueAudioModule } from '@modules/cue-audio';
import { convertSamplesToBytes } from '@/domain/cues/clipSamples';
import { getClipId } from './clipId';
import type { CuePlayer } from './CuePlayer';

export function createNativeCuePlayer(cueAudio: CueAudioModule): CuePlayer {
  return {
    loadClip: (sound, samples) =>
      cueAudio.loadClip(getClipId(sound), convertSamplesToBytes(samples)),
    setSchedule: (cues, volume) =>
      cueAudio.setSchedule(
        cues.map((cue) => ({ id: cue.id, clipId: getClipId(cue), startTimeMs: cue.startTimeMs })),
        volume,
      ),
    // iOS has no service: pending cues keep the audio output running, which prevents suspension.
    setBackgroundSession: (session) => {
      if (session === null) {
        cueAudio.stopTimerService?.();
        return;
      }
      const { notificationTitle, notificationText, durationMs } = session;
      cueAudio.startTimerService?.(notificationTitle, notificationText, durationMs);
    },
    subscribeToInterruptions: (listener) => {
      const subscription = cueAudio.addListener('onInterruption', listener);
      return () => subscription.remove();
    },
  };
}
