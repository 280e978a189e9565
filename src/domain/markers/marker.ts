export const MAX_MARKER_COUNT = 20;
export const MAX_MARKER_LABEL_LENGTH = 20;

export type Marker = {
  id: string;
  /** Track time, independent of the tempo. */
  positionMs: number;
  label: string;
};
