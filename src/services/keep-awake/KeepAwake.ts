export type KeepAwake = {
  /** Prevents or allows the screen timeout. Never throws. */
  setEnabled: (isEnabled: boolean) => void;
};
