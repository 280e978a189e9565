import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { speakCueSample } from '@/application/cues/cueVoice';
import { reportResult } from '@/application/reportResult';
import { MAX_CUE_OFFSET_MS } from '@/domain/settings/settings';
import { useApplication } from '@/hooks/useApplication';
import { useSetting, useUpdateSettings } from '@/hooks/useRecords';
import { formatSignedInteger } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { layout } from '@/ui/layout';
import { MenuRow } from '@/ui/MenuRow';
import { SliderRow } from '@/ui/SliderRow';

export function CueSettings(): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const updateSettings = useUpdateSettings();
  const volumePercent = Math.round(useSetting('cueVolume') * 100);
  const offsetMs = useSetting('cueOffsetMs');

  return (
    <Card style={layout.cardInset}>
      <SliderRow
        icon="volume"
        label={t('settings.voiceVolume')}
        valueText={t('common.percent', { value: volumePercent })}
        value={volumePercent}
        minimum={0}
        maximum={100}
        step={5}
        onChange={(percent) => updateSettings({ cueVolume: percent / 100 })}
      />
      <Divider />
      <SliderRow
        icon="bluetooth"
        label={t('settings.cueOffset')}
        description={t('settings.cueOffsetHint')}
        valueText={t('settings.milliseconds', { value: formatSignedInteger(offsetMs) })}
        value={offsetMs}
        minimum={-MAX_CUE_OFFSET_MS}
        maximum={MAX_CUE_OFFSET_MS}
        step={10}
        onChange={(cueOffsetMs) => updateSettings({ cueOffsetMs })}
      />
      <Divider />
      <MenuRow
        icon="play"
        label={t('settings.voiceSample')}
        onPress={() =>
          void speakCueSample(application).then((result) => reportResult(application, result))
        }
      />
    </Card>
  );
}
