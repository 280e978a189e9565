import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveMarker } from '@/application/library/markers';
import { NameDialog } from '@/components/NameDialog';
import { MAX_MARKER_LABEL_LENGTH, type Marker } from '@/domain/markers/marker';
import { useApplication } from '@/hooks/useApplication';
import { formatDuration } from '@/i18n/format';

export type MarkerDraft = { trackId: string; marker: Marker };

type MarkerDialogProps = { draft: MarkerDraft; onClose: () => void };

export function MarkerDialog({
  draft: { trackId, marker },
  onClose,
}: MarkerDialogProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  return (
    <NameDialog
      title={t('markers.at', { time: formatDuration(marker.positionMs) })}
      label={t('markers.label')}
      initialName={marker.label}
      maxLength={MAX_MARKER_LABEL_LENGTH}
      onSubmit={(label) => saveMarker(application, trackId, { ...marker, label })}
      onClose={onClose}
    />
  );
}
