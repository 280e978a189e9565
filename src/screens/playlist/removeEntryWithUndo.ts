import type { AppContext } from '@/application/AppContext';
import { removePlaylistEntry } from '@/application/library/playlistEntries';
import { reportResult, showUndoToast } from '@/application/reportResult';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { i18n } from '@/i18n/i18n';

/** Returns whether the entry was removed. */
export function removeEntryWithUndo(
  context: AppContext,
  playlistId: string,
  { entry, track }: ResolvedEntry,
): boolean {
  const result = removePlaylistEntry(context, playlistId, entry.id);
  if (reportResult(context, result)) {
    showUndoToast(context, i18n.t('common.removedNamed', { name: track.title }), result.value.undo);
  }
  return result.ok;
}
