import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { layout } from './layout';
import { usePalette } from './theme/PaletteContext';

type CheckMarkProps = { isChecked: boolean };

/** The indicator of a selectable row. The row carries the role and the state. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  const { accent, outline } = usePalette();
  const colors = isChecked
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: outline };
  return (
    <View style={[layout.center, styles.circle, colors]}>
      {isChecked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 26, height: 26, borderRadius: 13, borderWidth: 2 },
});
