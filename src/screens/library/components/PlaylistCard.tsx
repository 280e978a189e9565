import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { togglePlaylistFavourite } from '@/application/library/playlists';
import { reportResult } from '@/application/reportResult';
import { Artwork } from '@/components/Artwork';
import { FavouriteButton } from '@/components/FavouriteButton';
import { calculateTotalDurationMs } from '@/domain/playlists/entries';
import type { Playlist } from '@/domain/playlists/playlist';
import { usePlaybackStarter } from '@/features/start-playback/StartPlaybackProvider';
import { useApplication } from '@/hooks/useApplication';
import { useResolvedEntries } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { useTagLabels } from '@/hooks/useTagLabels';
import { formatDuration, joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { rowStyles } from '@/ui/CardList';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';
import { useIsLargeText } from '@/ui/theme/fontScale';

type PlaylistCardProps = { playlist: Playlist };

export const PlaylistCard = memo(function PlaylistCard({
  playlist,
}: PlaylistCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication();
  const { requestPlayback } = usePlaybackStarter();
  const isLargeText = useIsLargeText();
  const { id: playlistId, name } = playlist;
  const entries = useResolvedEntries(playlist.entries);
  const tagLabels = useTagLabels(playlist);
  const unavailableCount = useStoreState(
    'storageStatus',
    ({ unavailableTrackIds }) =>
      entries.filter(({ track }) => unavailableTrackIds.has(track.id)).length,
  );

  return (
    <Card testID="playlist-card" style={[rowStyles.card, styles.card]}>
      <ScalePressable
        onPress={() => navigation.navigate('Playlist', { playlistId })}
        style={[layout.fill, layout.row, styles.content]}
      >
        {!isLargeText && (
          <Artwork
            track={entries.find(({ track }) => track.artworkUri !== null)?.track}
            size={64}
          />
        )}
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption">
            {joinDetails(
              t('common.trackCount', { count: entries.length }),
              formatDuration(calculateTotalDurationMs(entries)),
            )}
          </AppText>
          {unavailableCount > 0 && (
            <AppText variant="caption" color="error">
              {t('library.missingFiles', { count: unavailableCount })}
            </AppText>
          )}
          {tagLabels.length > 0 && (
            <View style={[layout.wrappingRow, styles.tags]}>
              {tagLabels.map((label, index) => (
                <Badge key={index} label={label} />
              ))}
            </View>
          )}
        </View>
      </ScalePressable>
      <FavouriteButton
        name={name}
        isFavourite={playlist.favourite}
        onPress={() => reportResult(application, togglePlaylistFavourite(application, playlistId))}
      />
      <IconButton
        icon="play"
        isFilled
        variant="accent"
        label={t('common.playNamed', { name })}
        disabled={entries.length === 0}
        onPress={() => requestPlayback({ playlistId })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingRight: 14 },
  content: { paddingVertical: 14, paddingLeft: 14 },
  tags: { gap: 4, marginTop: 4 },
});
