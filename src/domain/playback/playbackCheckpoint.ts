/** The last stored position of an unfinished playlist. It only feeds the offer to resume. */
export type PlaybackCheckpoint = {
  playlistId: string;
  entryId: string;
  /** Track time. */
  positionMs: number;
};
