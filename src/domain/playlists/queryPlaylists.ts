import type { PlaylistSortKey } from '@/domain/settings/settings';
import { sortItems } from '@/domain/sortItems';
import type { Playlist } from './playlist';

export type PlaylistFilter = {
  favouritesOnly: boolean;
  /** A playlist matches if it has any of these tags. Every playlist matches an empty list. */
  tagIds: string[];
};

export const EMPTY_PLAYLIST_FILTER: PlaylistFilter = { favouritesOnly: false, tagIds: [] };

const SORT_VALUE_GETTERS: Record<PlaylistSortKey, (playlist: Playlist) => number> = {
  name: () => 0,
  dateAdded: (playlist) => -playlist.createdAt,
  lastPlayed: (playlist) => -(playlist.lastPlayedAt ?? 0),
};

export function sortPlaylists(
  playlists: Playlist[],
  sortKey: PlaylistSortKey,
  locale: string,
): Playlist[] {
  return sortItems(playlists, {
    getValue: SORT_VALUE_GETTERS[sortKey],
    getName: (playlist) => playlist.name,
    locale,
  });
}

export function filterPlaylists(playlists: Playlist[], filter: PlaylistFilter): Playlist[] {
  const { favouritesOnly, tagIds } = filter;
  return playlists.filter(
    (playlist) =>
      (!favouritesOnly || playlist.favourite) &&
      (tagIds.length === 0 || tagIds.some((tagId) => playlist.tagIds.includes(tagId))),
  );
}
