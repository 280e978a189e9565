import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SortChip } from '@/components/SortChip';
import { toggleItem } from '@/domain/arrays';
import type { Playlist } from '@/domain/playlists/playlist';
import type { PlaylistFilter } from '@/domain/playlists/queryPlaylists';
import { useTags } from '@/hooks/useRecords';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { layout } from '@/ui/layout';

type PlaylistFilterBarProps = {
  playlists: Playlist[];
  filter: PlaylistFilter;
  onChange: (filter: PlaylistFilter) => void;
};

export function PlaylistFilterBar({
  playlists,
  filter,
  onChange,
}: PlaylistFilterBarProps): ReactElement | null {
  const { t } = useTranslation();
  const tags = useTags();
  if (playlists.length === 0) return null;

  const { favouritesOnly, tagIds } = filter;
  const offeredTagIds = new Set([...tagIds, ...playlists.flatMap((playlist) => playlist.tagIds)]);
  return (
    <View style={layout.fullBleed}>
      <ChipRow>
        <SortChip settingKey="playlistSortKey" />
        <Chip
          icon="star"
          label={t('filter.favouritesOnly')}
          isLabelHidden={!favouritesOnly}
          isChecked={favouritesOnly}
          onPress={() => onChange({ ...filter, favouritesOnly: !favouritesOnly })}
        />
        {tags
          .filter(({ id }) => offeredTagIds.has(id))
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isChecked={tagIds.includes(id)}
              onPress={() => onChange({ ...filter, tagIds: toggleItem(tagIds, id) })}
            />
          ))}
      </ChipRow>
    </View>
  );
}
