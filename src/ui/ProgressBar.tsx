import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme/PaletteContext';

type ProgressBarProps = { label: string; value: number; maximum: number };

export function ProgressBar({ label, value, maximum }: ProgressBarProps): ReactElement {
  const { accent, surfaceVariant } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: surfaceVariant }]}
    >
      <View
        style={[styles.bar, { backgroundColor: accent, width: `${(100 * value) / maximum}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
