import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportResult } from '@/application/reportResult';
import { deleteTimerPreset, renameTimerPreset } from '@/application/timer/timerPresets';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EditableItemRow } from '@/components/EditableItemRow';
import { NameDialog } from '@/components/NameDialog';
import { MAX_PRESET_NAME_LENGTH, type TimerPreset } from '@/domain/timer/timerPreset';
import { useApplication } from '@/hooks/useApplication';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/overlay/Sheet';

type PresetSheetProps = { presets: TimerPreset[]; onClose: () => void };

function formatIntervals({ workSec, restSec, rounds }: TimerPreset): string {
  return `${workSec}/${restSec} × ${rounds}`;
}

export function PresetSheet({ presets, onClose }: PresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const [renamedPreset, setRenamedPreset] = useState<TimerPreset | null>(null);
  const [deletedPreset, setDeletedPreset] = useState<TimerPreset | null>(null);

  if (renamedPreset) {
    return (
      <NameDialog
        title={t('common.rename')}
        initialName={renamedPreset.name}
        maxLength={MAX_PRESET_NAME_LENGTH}
        onSubmit={(name) => renameTimerPreset(application, renamedPreset.id, name)}
        onClose={() => setRenamedPreset(null)}
      />
    );
  }
  if (deletedPreset) {
    return (
      <ConfirmDialog
        title={t('common.deleteQuestion', { name: deletedPreset.name })}
        description={formatIntervals(deletedPreset)}
        onConfirm={() =>
          reportResult(application, deleteTimerPreset(application, deletedPreset.id))
        }
        onClose={() => setDeletedPreset(null)}
      />
    );
  }

  return (
    <Sheet title={t('timer.editPresets')} onClose={onClose}>
      <View>
        {presets.map((preset) => (
          <EditableItemRow
            key={preset.id}
            name={preset.name}
            description={formatIntervals(preset)}
            onRename={() => setRenamedPreset(preset)}
            onDelete={() => setDeletedPreset(preset)}
          />
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
