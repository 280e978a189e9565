import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportResult } from '@/application/reportResult';
import { deleteTimerPreset, renameTimerPreset } from '@/application/timer/timerPresets';
import { EditableListSheet } from '@/components/EditableListSheet';
import { NameDialog } from '@/components/NameDialog';
import { MAX_PRESET_NAME_LENGTH, type TimerPreset } from '@/domain/timer/timerPreset';
import { useApplication } from '@/hooks/useApplication';

type PresetSheetProps = { presets: TimerPreset[]; onClose: () => void };

export function PresetSheet({ presets, onClose }: PresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  return (
    <EditableListSheet
      title={t('timer.editPresets')}
      items={presets}
      getName={({ name }) => name}
      getDescription={({ workSec, restSec, rounds }) => `${workSec}/${restSec} × ${rounds}`}
      renderRenameDialog={(preset, closeDialog) => (
        <NameDialog
          title={t('common.rename')}
          initialName={preset.name}
          maxLength={MAX_PRESET_NAME_LENGTH}
          onSubmit={(name) => renameTimerPreset(application, preset.id, name)}
          onClose={closeDialog}
        />
      )}
      onDelete={({ id }) => reportResult(application, deleteTimerPreset(application, id))}
      onClose={onClose}
    />
  );
}
