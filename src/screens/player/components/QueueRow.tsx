import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActualBpmLabel } from '@/components/BpmLabel';
import { TrackSummary } from '@/components/TrackSummary';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import { useTrack } from '@/hooks/useRecords';
import { rowStyles } from '@/ui/CardList';
import { StatusIcon } from '@/ui/Icon';
import { ScalePressable } from '@/ui/ScalePressable';

type QueueRowProps = {
  entry: PlaylistTrack;
  isCurrent: boolean;
  onSelect: (entry: PlaylistTrack) => void;
};

export const QueueRow = memo(function QueueRow({
  entry,
  isCurrent,
  onSelect,
}: QueueRowProps): ReactElement | null {
  const { t } = useTranslation();
  const track = useTrack(entry.trackId);
  if (track === undefined) return null;

  return (
    <ScalePressable testID="queue-row" onPress={() => onSelect(entry)} style={rowStyles.sheetRow}>
      <TrackSummary track={track} tempoPercent={entry.tempoPercent} isCurrent={isCurrent} />
      {isCurrent && <StatusIcon name="volume" label={t('player.currentTrack')} />}
      <ActualBpmLabel track={track} tempoPercent={entry.tempoPercent} />
    </ScalePressable>
  );
});
