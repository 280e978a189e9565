import type { Playlist } from '@/domain/playlists/playlist';
import { useTags } from './useRecords';

const MAX_LABEL_COUNT = 4;

/** Returns the playlist's tag names. If there are too many, the last label counts the others. */
export function useTagLabels({ tagIds }: Playlist): string[] {
  const names = useTags()
    .filter(({ id }) => tagIds.includes(id))
    .map(({ name }) => name);
  if (names.length <= MAX_LABEL_COUNT) return names;

  const visibleNames = names.slice(0, MAX_LABEL_COUNT - 1);
  return [...visibleNames, `+${names.length - visibleNames.length}`];
}
