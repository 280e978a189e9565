import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sortItems } from '@/domain/sortItems';
import { BUILT_IN_PRESET_IDS, BUILT_IN_PRESETS } from '@/domain/timer/builtInPresets';
import { areTimerConfigsEqual, type TimerConfig } from '@/domain/timer/timerPreset';
import { useStoreState } from '@/hooks/useStoreState';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { PresetSheet } from './PresetSheet';

type PresetBarProps = { config: TimerConfig | null; onSelect: (config: TimerConfig) => void };

export function PresetBar({ config, onSelect }: PresetBarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const timerPresets = useStoreState('records', (records) => records.timerPresets);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedPresets = sortItems([...timerPresets.values()], {
    getName: ({ name }) => name,
    locale: i18n.language,
  });
  const builtInPresets = BUILT_IN_PRESET_IDS.map((id) => ({
    ...BUILT_IN_PRESETS[id],
    id,
    name: t(`timer.presets.${id}`),
  }));

  return (
    <View style={layout.wrappingRow}>
      {[...builtInPresets, ...savedPresets].map((preset) => (
        <Chip
          key={preset.id}
          role="radio"
          label={preset.name}
          isChecked={config !== null && areTimerConfigsEqual(preset, config)}
          onPress={() => onSelect(preset)}
        />
      ))}
      {savedPresets.length > 0 && (
        <Chip
          icon="pencil"
          isLabelHidden
          label={t('timer.editPresets')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <PresetSheet presets={savedPresets} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
