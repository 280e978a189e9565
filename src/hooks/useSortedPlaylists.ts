import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Playlist } from '@/domain/playlists/playlist';
import { sortPlaylists } from '@/domain/playlists/queryPlaylists';
import { useSetting } from './useRecords';
import { useStoreState } from './useStoreState';

export function useSortedPlaylists(): Playlist[] {
  const { language } = useTranslation().i18n;
  const sortKey = useSetting('playlistSortKey');
  const playlists = useStoreState('records', (records) => records.playlists);
  return useMemo(
    () => sortPlaylists([...playlists.values()], sortKey, language),
    [playlists, sortKey, language],
  );
}
