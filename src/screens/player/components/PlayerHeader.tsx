import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateUpcomingDurationMs } from '@/domain/playback/queue';
import { usePlaybackTime } from '@/hooks/usePlaybackTime';
import { usePlaylist } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { formatDuration, joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { QueueSheet } from './QueueSheet';

function SessionProgress(): ReactElement {
  const { t } = useTranslation();
  const { remainingMs } = usePlaybackTime();
  const { state, queue, queueIndex } = useStoreState('playback', (session) => session);
  const { tracks } = useStoreState('records', (records) => records);
  const { unavailableTrackIds } = useStoreState('storageStatus', (status) => status);
  const upcomingMs = useMemo(
    () => calculateUpcomingDurationMs({ queue, queueIndex }, tracks, unavailableTrackIds),
    [queue, queueIndex, tracks, unavailableTrackIds],
  );
  const progress = joinDetails(
    t('common.progress', { current: queueIndex + 1, total: queue.length }),
    t('player.timeLeft', { time: formatDuration(remainingMs + upcomingMs) }),
  );

  return (
    <AppText variant="caption" isCentered isTabular>
      {state === 'ended' ? t('player.ended') : progress}
    </AppText>
  );
}

export function PlayerHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playlist = usePlaylist(useStoreState('playback', ({ playlistId }) => playlistId));
  const isIdle = useStoreState('playback', ({ state }) => state === 'idle');
  const [isQueueOpen, setIsQueueOpen] = useState(false);

  return (
    <View style={[layout.joinedRow, styles.header]}>
      <IconButton
        icon="chevronDown"
        label={t('player.close')}
        onPress={() => navigation.goBack()}
      />
      <View style={layout.fill}>
        <AppText variant="bodyBold" role="heading" isCentered numberOfLines={1}>
          {isIdle ? t('products.timer.name') : (playlist?.name ?? t('tracks.title'))}
        </AppText>
        {!isIdle && <SessionProgress />}
      </View>
      <IconButton
        icon="listMusic"
        label={t('player.queue')}
        disabled={isIdle}
        onPress={() => setIsQueueOpen(true)}
      />
      {isQueueOpen && <QueueSheet onClose={() => setIsQueueOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 8 } });
