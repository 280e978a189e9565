import type { AppContext } from '@/application/AppContext';
import {
  deleteRecord,
  saveRecord,
  updateRecord,
  type WriteError,
  type WriteResult,
} from '@/application/storage/saveRecords';
import { toggleItem } from '@/domain/arrays';
import { MAX_TAG_NAME_LENGTH, PRESET_TAG_IDS, type Tag } from '@/domain/playlists/tag';
import type { Result } from '@/domain/result';
import { sortItems } from '@/domain/sortItems';
import { validateName, type NameError } from '@/domain/text/validateName';
import { i18n } from '@/i18n/i18n';

/** Returns the preset tags with their names in `language`, then the custom tags by name. */
export function listTags(customTags: ReadonlyMap<string, Tag>, language: string): Tag[] {
  const presetTags = PRESET_TAG_IDS.map((id) => ({
    id,
    name: i18n.t(`tags.presets.${id}`, { lng: language }),
  }));
  const sortedCustomTags = sortItems([...customTags.values()], {
    getName: (tag) => tag.name,
    locale: language,
  });
  return [...presetTags, ...sortedCustomTags];
}

export function togglePlaylistTag(
  context: AppContext,
  playlistId: string,
  tagId: string,
): WriteResult {
  return updateRecord(context, 'playlists', playlistId, ({ tagIds }) => ({
    tagIds: toggleItem(tagIds, tagId),
  }));
}

/** Creates a custom tag and adds it to the playlist. */
export function createPlaylistTag(
  context: AppContext,
  playlistId: string,
  name: string,
): Result<undefined, NameError | WriteError> {
  const existingTags = listTags(context.stores.records.getState().tags, i18n.language);
  const existingNames = existingTags.map((tag) => tag.name);
  const validName = validateName(name, MAX_TAG_NAME_LENGTH, existingNames);
  if (!validName.ok) return validName;

  const tag = { id: context.services.createId(), name: validName.value };
  const result = saveRecord(context, 'tags', tag);
  return result.ok ? togglePlaylistTag(context, playlistId, tag.id) : result;
}

/** Removes a custom tag from every playlist before it deletes the tag. */
export function deleteTag(context: AppContext, tagId: string): WriteResult {
  for (const playlist of context.stores.records.getState().playlists.values()) {
    if (!playlist.tagIds.includes(tagId)) continue;
    const result = togglePlaylistTag(context, playlist.id, tagId);
    if (!result.ok) return result;
  }
  return deleteRecord(context, 'tags', tagId);
}
