import { useCallback, useEffect, useState } from 'react';
import { sortItems } from '@/domain/sortItems';
import { useApplication } from '@/hooks/useApplication';
import { i18n } from '@/i18n/i18n';
import type { MusicLibrary, MusicLibraryItem } from '@/services/music-library/MusicLibrary';

type MusicLibraryState = {
  status: 'loading' | 'denied' | 'failed' | 'loaded';
  items: MusicLibraryItem[];
};

async function readMusicLibrary(musicLibrary: MusicLibrary): Promise<MusicLibraryState> {
  try {
    if ((await musicLibrary.requestPermission()) === 'denied')
      return { status: 'denied', items: [] };
    const items = sortItems(await musicLibrary.listItems(), {
      getName: ({ title }) => title,
      locale: i18n.language,
    });
    return { status: 'loaded', items };
  } catch {
    return { status: 'failed', items: [] };
  }
}

/** Requests access and lists the songs, and again when the user returns with access granted. */
export function useMusicLibraryItems(): MusicLibraryState & { reloadItems: () => void } {
  const { musicLibrary, appLifecycle } = useApplication().services;
  const [state, setState] = useState<MusicLibraryState>({ status: 'loading', items: [] });
  const reloadItems = useCallback(() => setState({ status: 'loading', items: [] }), []);

  useEffect(() => {
    if (state.status === 'loading') void readMusicLibrary(musicLibrary).then(setState);
    if (state.status !== 'denied') return;

    return appLifecycle.subscribe(() => {
      void musicLibrary.hasPermission().then((isGranted) => isGranted && reloadItems());
    });
  }, [state.status, musicLibrary, appLifecycle, reloadItems]);

  return { ...state, reloadItems };
}
