import type { RemoteDuckEvent } from 'react-native-track-player';

export type SimulatedAudioFocus = {
  /** A call is a `'transientLoss'`, another music app a `'loss'`, a notification sound a `'duck'`. */
  changeFocus: (change: 'gain' | 'loss' | 'transientLoss' | 'duck') => void;
  setHasFocus: (hasFocus: boolean) => void;
  getVolume: () => number;
  setVolume: (volume: number) => void;
};

/** Follows `BaseAudioPlayer.onAudioFocusChange` in KotlinAudio 2.1.0, which never pauses. */
export function createSimulatedAudioFocus(
  onFocusChange: (event: RemoteDuckEvent) => void,
): SimulatedAudioFocus {
  let hasFocus = false;
  let volume = 1;
  let volumeMultiplier = 1;

  function setVolume(newVolume: number): void {
    volume = newVolume * volumeMultiplier;
  }

  return {
    changeFocus: (change) => {
      if (!hasFocus) return;
      const permanent = change === 'loss';
      hasFocus = !permanent;
      volumeMultiplier = change === 'duck' ? 0.5 : 1;
      // The library multiplies the already lowered volume, so a gain does not restore it.
      setVolume(volume);
      onFocusChange({ paused: permanent || change === 'transientLoss', permanent });
    },
    setHasFocus: (newHasFocus) => {
      hasFocus = newHasFocus;
    },
    getVolume: () => volume,
    setVolume,
  };
}
