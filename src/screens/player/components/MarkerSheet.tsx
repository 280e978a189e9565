import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteMarker, saveMarker } from '@/application/library/markers';
import { reportResult, showUndoToast } from '@/application/reportResult';
import { EditableItemRow } from '@/components/EditableItemRow';
import type { Marker } from '@/domain/markers/marker';
import { useApplication } from '@/hooks/useApplication';
import { useTrack } from '@/hooks/useRecords';
import { formatDuration, formatMarkerLabel } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/overlay/Sheet';
import { MarkerDialog } from './MarkerDialog';

type MarkerSheetProps = { trackId: string; onClose: () => void };

export function MarkerSheet({ trackId, onClose }: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const track = useTrack(trackId);
  const [renamedMarker, setRenamedMarker] = useState<Marker | null>(null);

  function removeMarker(marker: Marker): void {
    if (!reportResult(application, deleteMarker(application, trackId, marker.id))) return;
    const message = t('common.removedNamed', { name: formatMarkerLabel(marker) });
    showUndoToast(application, message, () => saveMarker(application, trackId, marker));
  }

  if (renamedMarker)
    return (
      <MarkerDialog
        draft={{ trackId, marker: renamedMarker }}
        onClose={() => setRenamedMarker(null)}
      />
    );

  return (
    <Sheet title={t('markers.edit')} subtitle={track?.title} onClose={onClose}>
      <View>
        {track?.markers.map((marker) => (
          <EditableItemRow
            key={marker.id}
            name={formatMarkerLabel(marker)}
            description={marker.label === '' ? undefined : formatDuration(marker.positionMs)}
            onRename={() => setRenamedMarker(marker)}
            onDelete={() => removeMarker(marker)}
          />
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
