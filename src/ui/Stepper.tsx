import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';
import { layout } from './layout';

export type StepperProps = {
  decrementLabel: string;
  incrementLabel: string;
  canDecrement: boolean;
  canIncrement: boolean;
  onStep: (direction: 1 | -1) => void;
  buttonSize?: number;
  /** The value, shown between the buttons. */
  children: ReactNode;
};

export function Stepper({
  decrementLabel,
  incrementLabel,
  canDecrement,
  canIncrement,
  onStep,
  buttonSize,
  children,
}: StepperProps): ReactElement {
  function handleStep(direction: 1 | -1): void {
    playSelectionHaptic();
    onStep(direction);
  }

  return (
    <View style={layout.spacedRow}>
      <IconButton
        icon="minus"
        variant="tonal"
        size={buttonSize}
        label={decrementLabel}
        disabled={!canDecrement}
        onPress={() => handleStep(-1)}
      />
      {children}
      <IconButton
        icon="plus"
        variant="tonal"
        size={buttonSize}
        label={incrementLabel}
        disabled={!canIncrement}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}
