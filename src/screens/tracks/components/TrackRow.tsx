import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OriginalBpmLabel } from '@/components/BpmLabel';
import { TrackSummary } from '@/components/TrackSummary';
import type { Track } from '@/domain/tracks/track';
import { useStoreState } from '@/hooks/useStoreState';
import { Card } from '@/ui/Card';
import { rowStyles } from '@/ui/CardList';
import { StatusIcon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ScalePressable } from '@/ui/ScalePressable';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import type { TrackOverlay } from './TrackOverlays';

type TrackRowProps = {
  track: Track;
  onPlay: (trackId: string) => void;
  onOpenOverlay: (overlay: TrackOverlay) => void;
};

export const TrackRow = memo(function TrackRow({
  track,
  onPlay,
  onOpenOverlay,
}: TrackRowProps): ReactElement {
  const { t } = useTranslation();
  const { id: trackId, title: name } = track;
  const isCurrent = useStoreState(
    'playback',
    ({ queue, queueIndex }) => queue[queueIndex]?.trackId === trackId,
  );

  return (
    <Card radius="row" testID="track-row" style={rowStyles.card}>
      <ScalePressable
        accessibilityHint={t('common.play')}
        onPress={() => onPlay(trackId)}
        style={[rowStyles.content, styles.content]}
      >
        <TrackSummary track={track} isCurrent={isCurrent} />
        {track.favourite && <StatusIcon name="star" isFilled label={t('tracks.favourite')} />}
      </ScalePressable>
      <ScalePressable
        accessibilityHint={t('tracks.editBpm')}
        onPress={() => onOpenOverlay({ type: 'tapTempo', trackId })}
        style={styles.bpmButton}
      >
        <OriginalBpmLabel track={track} />
      </ScalePressable>
      <IconButton
        icon="ellipsisVertical"
        color="textSecondary"
        label={t('common.optionsNamed', { name })}
        onPress={() => onOpenOverlay({ type: 'menu', trackId })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { paddingRight: 6 },
  bpmButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
