export type CuePlayer = {
  /** From 0 to 1. */
  setVolume: (volume: number) => void;
};
