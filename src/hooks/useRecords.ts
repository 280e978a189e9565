import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listTags } from '@/application/library/tags';
import { reportResult } from '@/application/reportResult';
import { updateSettings } from '@/application/storage/saveRecords';
import type { ProductId } from '@/domain/entitlements/products';
import { resolveEntries, type ResolvedEntry } from '@/domain/playlists/entries';
import type { Playlist, PlaylistTrack } from '@/domain/playlists/playlist';
import type { Tag } from '@/domain/playlists/tag';
import type { Settings } from '@/domain/settings/settings';
import type { Track } from '@/domain/tracks/track';
import { useApplication } from './useApplication';
import { useStoreState } from './useStoreState';

export function useTrack(trackId: string): Track | undefined {
  return useStoreState('records', ({ tracks }) => tracks.get(trackId));
}

export function usePlaylist(playlistId: string | null): Playlist | undefined {
  return useStoreState('records', ({ playlists }) =>
    playlistId === null ? undefined : playlists.get(playlistId),
  );
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoreState('records', ({ settings }) => settings[key]);
}

/** Returns a function that stores changed settings and reports a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const application = useApplication();
  return (changes) => reportResult(application, updateSettings(application, changes));
}

export function useTags(): Tag[] {
  const { language } = useTranslation().i18n;
  const customTags = useStoreState('records', ({ tags }) => tags);
  return useMemo(() => listTags(customTags, language), [customTags, language]);
}

/** Subscribes only to the tracks of `entries`. */
export function useResolvedEntries(entries: readonly PlaylistTrack[]): ResolvedEntry[] {
  const entryTracks = useStoreState('records', ({ tracks }) =>
    entries.flatMap(({ trackId }) => tracks.get(trackId) ?? []),
  );
  return useMemo(
    () => resolveEntries(entries, new Map(entryTracks.map((track) => [track.id, track]))),
    [entries, entryTracks],
  );
}

export function useIsTrackUnavailable(trackId: string): boolean {
  return useStoreState('storageStatus', ({ unavailableTrackIds }) =>
    unavailableTrackIds.has(trackId),
  );
}

export function useIsOwned(productId: ProductId): boolean {
  return useStoreState('purchases', ({ activeProductIds }) => activeProductIds.has(productId));
}

/** Returns the absolute URI of the track's cover. */
export function useArtworkUri(track: Track | undefined): string | null {
  const { fileStorage } = useApplication().services;
  return track?.artworkUri ? fileStorage.resolveUri(track.artworkUri) : null;
}
