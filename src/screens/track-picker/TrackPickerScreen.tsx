import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addTracksToPlaylist } from '@/application/library/playlistEntries';
import { reportResult } from '@/application/reportResult';
import { AppScreen } from '@/components/AppScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { NoMatches } from '@/components/NoMatches';
import { SelectAllChip } from '@/components/selection/SelectAllChip';
import { TrackFilterBar } from '@/components/track-filter/TrackFilterBar';
import { EMPTY_TRACK_FILTER } from '@/domain/tracks/queryTracks';
import { useApplication } from '@/hooks/useApplication';
import { usePlaylist } from '@/hooks/useRecords';
import { useSelection } from '@/hooks/useSelection';
import { useTrackQuery } from '@/hooks/useTrackQuery';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { TrackPickerRow } from './components/TrackPickerRow';

export function TrackPickerScreen({ navigation, route }: ScreenProps<'TrackPicker'>): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const { playlistId } = route.params;
  const addedTrackIds = new Set(usePlaylist(playlistId)?.entries.map(({ trackId }) => trackId));
  const [filter, setFilter] = useState(EMPTY_TRACK_FILTER);
  const tracks = useTrackQuery(filter);
  const selection = useSelection();
  const { selectedIds, setSelected } = selection;

  function addSelectedTracks(): void {
    const result = addTracksToPlaylist(application, playlistId, [...selectedIds]);
    if (!reportResult(application, result)) return;
    // Clearing the selection disables the button, so a second press during the transition adds nothing.
    setSelected([...selectedIds], false);
    navigation.goBack();
  }

  return (
    <AppScreen
      avoidsKeyboard
      header={
        <NavigationHeader title={t('playlist.addTracks')}>
          <SelectAllChip
            selection={selection}
            items={tracks.filter(({ id }) => !addedTrackIds.has(id))}
          />
        </NavigationHeader>
      }
      footer={
        <Button
          label={
            selectedIds.size === 0
              ? t('common.selectTracks')
              : t('playlist.addCount', { count: selectedIds.size })
          }
          disabled={selectedIds.size === 0}
          onPress={addSelectedTracks}
        />
      }
    >
      <TrackFilterBar filter={filter} onChange={setFilter} />
      <CardList
        data={tracks}
        renderItem={({ item }) => (
          <TrackPickerRow
            track={item}
            isAdded={addedTrackIds.has(item.id)}
            isSelected={selectedIds.has(item.id)}
            setSelected={setSelected}
          />
        )}
        ListEmptyComponent={<NoMatches onClear={() => setFilter(EMPTY_TRACK_FILTER)} />}
      />
    </AppScreen>
  );
}
