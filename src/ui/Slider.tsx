import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAdjustableProps } from './createAdjustableProps';
import { playSelectionHaptic } from './haptics';
import { usePalette } from './theme/PaletteContext';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from './theme/tokens';

const THUMB_SIZE = 26;

export type SliderProps = {
  label: string;
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
};

/** A slider of integers. The track is filled from 0, or from the end that is nearest to 0. */
export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step = 1,
  disabled = false,
  onChange,
}: SliderProps): ReactElement {
  const palette = usePalette();
  const range = maximum - minimum;
  const fillStart = Math.max(minimum, Math.min(value, 0));
  const fillEnd = Math.min(maximum, Math.max(value, 0));

  function changeValue(newValue: number): void {
    if (disabled || newValue === value || newValue < minimum || newValue > maximum) return;
    playSelectionHaptic();
    onChange(newValue);
  }

  return (
    <View
      {...createAdjustableProps({
        label,
        valueText,
        onAdjust: (direction) => changeValue(value + direction * step),
      })}
      aria-disabled={disabled}
      style={[styles.container, disabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: palette.surfaceVariant }]}>
        <View
          style={[
            styles.fill,
            {
              backgroundColor: palette.accent,
              left: `${(100 * (fillStart - minimum)) / range}%`,
              width: `${(100 * (fillEnd - fillStart)) / range}%`,
            },
          ]}
        />
      </View>
      <View aria-hidden>
        {/* The native slider treats the value 0 as unset, so it receives step numbers from 1. */}
        <NativeSlider
          minimumValue={1}
          maximumValue={1 + range / step}
          step={1}
          value={1 + (value - minimum) / step}
          onValueChange={(stepNumber) => changeValue(minimum + Math.round(stepNumber - 1) * step)}
          disabled={disabled}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={palette.textPrimary}
          thumbSize={THUMB_SIZE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: { position: 'absolute', left: THUMB_SIZE / 2, right: THUMB_SIZE / 2, borderRadius: 3 },
  fill: { height: 6, borderRadius: 3 },
});
