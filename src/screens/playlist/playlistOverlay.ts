export type PlaylistOverlay =
  | { type: 'menu' | 'tags' | 'targetBpm' | 'import' | 'delete' }
  | { type: 'entry' | 'tapTempo'; entryId: string };
