import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type ButtonRowProps = { children: ReactNode };

/** Shows buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button !== null && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
