import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMarker } from '@/application/library/markers';
import { reportResult } from '@/application/reportResult';
import { EditableListSheet } from '@/components/EditableListSheet';
import { useApplication } from '@/hooks/useApplication';
import { useTrack } from '@/hooks/useRecords';
import { formatDuration, formatMarkerLabel } from '@/i18n/format';
import { MarkerDialog } from './MarkerDialog';

type MarkerSheetProps = { trackId: string; onClose: () => void };

export function MarkerSheet({ trackId, onClose }: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  return (
    <EditableListSheet
      title={t('markers.edit')}
      items={useTrack(trackId)?.markers ?? []}
      getName={formatMarkerLabel}
      getDescription={({ positionMs }) => formatDuration(positionMs)}
      renderRenameDialog={(marker, closeDialog) => (
        <MarkerDialog draft={{ trackId, marker }} onClose={closeDialog} />
      )}
      onDelete={({ id }) => reportResult(application, deleteMarker(application, trackId, id))}
      onClose={onClose}
    />
  );
}
