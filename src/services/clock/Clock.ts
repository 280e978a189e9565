export type Clock = {
  /** Never decreases. Every timestamp that crosses a service interface uses this time base. */
  getMonotonicMs: () => number;
  /** Unix time. The user can move it in either direction. */
  getEpochMs: () => number;
};
