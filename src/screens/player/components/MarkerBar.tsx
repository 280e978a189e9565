import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPositionMs } from '@/application/playback/selectors';
import { reportResult } from '@/application/reportResult';
import { validateMarkerPosition } from '@/domain/markers/marker';
import type { Track } from '@/domain/tracks/track';
import { useApplication } from '@/hooks/useApplication';
import { formatMarkerLabel } from '@/i18n/format';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { layout } from '@/ui/layout';
import { MarkerDialog, type MarkerDraft } from './MarkerDialog';
import { MarkerSheet } from './MarkerSheet';

type MarkerBarProps = { track: Track };

export function MarkerBar({ track }: MarkerBarProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  // Both overlays keep the ID of their track, because the next track can start while one is open.
  const [draft, setDraft] = useState<MarkerDraft | null>(null);
  const [editedTrackId, setEditedTrackId] = useState<string | null>(null);
  const openSheet = (): void => setEditedTrackId(track.id);

  function createDraft(): void {
    const positionMs = Math.floor(getPositionMs(application));
    if (!reportResult(application, validateMarkerPosition(track.markers, positionMs))) return;
    setDraft({
      trackId: track.id,
      marker: { id: application.services.createId(), positionMs, label: '' },
    });
  }

  return (
    <View style={layout.fullBleed}>
      <ChipRow>
        <Chip
          icon="bookmarkPlus"
          label={t('markers.add')}
          isLabelHidden={track.markers.length > 1}
          onPress={createDraft}
        />
        {track.markers.length > 0 && (
          <Chip icon="pencil" label={t('markers.edit')} isLabelHidden onPress={openSheet} />
        )}
        {track.markers.map((marker) => (
          <Chip
            key={marker.id}
            label={formatMarkerLabel(marker)}
            onPress={() => application.playback.seekTo(marker.positionMs)}
            onLongPress={openSheet}
          />
        ))}
      </ChipRow>
      {draft && <MarkerDialog draft={draft} onClose={() => setDraft(null)} />}
      {editedTrackId !== null && (
        <MarkerSheet trackId={editedTrackId} onClose={() => setEditedTrackId(null)} />
      )}
    </View>
  );
}
