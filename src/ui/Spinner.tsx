import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from './theme/palette';
import { usePalette } from './theme/PaletteContext';

type SpinnerProps = { label: string; color?: ColorName; size?: 'small' | 'large' };

export function Spinner({ label, color = 'accent', size }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette()[color]} size={size} />;
}
