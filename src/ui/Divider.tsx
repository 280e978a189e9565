import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from './theme/PaletteContext';

export function Divider(): ReactElement {
  return (
    <View style={{ height: 1, marginVertical: 4, backgroundColor: usePalette().surfaceVariant }} />
  );
}
