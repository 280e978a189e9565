import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateTotalDurationMs, type ResolvedEntry } from '@/domain/playlists/entries';
import type { Playlist } from '@/domain/playlists/playlist';
import { useTagLabels } from '@/hooks/useTagLabels';
import { formatDuration } from '@/i18n/format';
import type { PlaylistOverlay } from '@/screens/playlist/playlistOverlay';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { BpmProfile } from './BpmProfile';

type PlaylistSummaryProps = {
  playlist: Playlist;
  entries: ResolvedEntry[];
  onOpenOverlay: (overlay: PlaylistOverlay) => void;
  children: ReactNode;
};

export function PlaylistSummary({
  playlist,
  entries,
  onOpenOverlay,
  children,
}: PlaylistSummaryProps): ReactElement {
  const { t } = useTranslation();
  const tagLabels = useTagLabels(playlist);
  const openTags = (): void => onOpenOverlay({ type: 'tags' });

  return (
    <View style={[layout.column, styles.summary]}>
      <View style={layout.wrappingRow}>
        {tagLabels.map((label, index) => (
          <Chip key={index} label={label} variant="inverse" onPress={openTags} />
        ))}
        <Chip icon="plus" label={t('tags.add')} onPress={openTags} />
      </View>
      {entries.length > 0 && (
        <Card style={styles.card}>
          <View style={[layout.wrappingRow, layout.spacedRow]}>
            <View accessible>
              <AppText variant="screenTitle" isTabular>
                {formatDuration(calculateTotalDurationMs(entries))}
              </AppText>
              <AppText variant="caption">
                {t('common.trackCount', { count: entries.length })}
              </AppText>
            </View>
            <Chip
              icon="gauge"
              label={t('pace.title')}
              onPress={() => onOpenOverlay({ type: 'targetBpm' })}
            />
          </View>
          <BpmProfile entries={entries} />
        </Card>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: 6 }, card: { gap: 10, padding: 18 } });
