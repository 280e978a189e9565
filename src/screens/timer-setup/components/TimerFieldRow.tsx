import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseTimerField, stepTimerField } from '@/domain/timer/timerDraft';
import { TIMER_RANGES, type TimerField } from '@/domain/timer/timerPreset';
import { AppTextInput } from '@/ui/AppTextInput';
import { AlertText } from '@/ui/AlertText';
import { layout } from '@/ui/layout';
import { Stepper } from '@/ui/Stepper';
import { useTextStyle } from '@/ui/theme/fontScale';
import { usePalette } from '@/ui/theme/PaletteContext';
import { TitleBlock } from '@/ui/TitleBlock';

const INPUT_WIDTH_EM = 2.5;

type TimerFieldRowProps = { field: TimerField; text: string; onChange: (text: string) => void };

export function TimerFieldRow({ field, text, onChange }: TimerFieldRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontSize } = useTextStyle('title');
  const { minimum, maximum } = TIMER_RANGES[field];
  const name = t(`timer.fields.${field}`);
  const value = parseTimerField(field, text);

  return (
    <View style={styles.field}>
      <View style={layout.wrappingRow}>
        <TitleBlock title={name} subtitle={field === 'rounds' ? undefined : t('timer.seconds')} />
        <Stepper
          decrementLabel={t('timer.decrease', { name })}
          incrementLabel={t('timer.increase', { name })}
          canDecrement={value !== minimum}
          canIncrement={value !== maximum}
          onStep={(direction) => onChange(stepTimerField(field, text, direction))}
        >
          <AppTextInput
            label={name}
            variant="title"
            inputMode="numeric"
            inputAccessoryViewButtonLabel={t('common.done')}
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            onBlur={() => onChange(String(value ?? text))}
            style={[
              styles.input,
              {
                width: INPUT_WIDTH_EM * fontSize,
                borderColor: value === null ? palette.error : palette.surfaceVariant,
              },
            ]}
          />
        </Stepper>
      </View>
      {value === null && <AlertText message={t('timer.outOfRange', { minimum, maximum })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 10, gap: 4 },
  input: { textAlign: 'center', borderBottomWidth: 2 },
});
