import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CHIP_HIT_SLOP } from './Chip';
import { layout } from './layout';

type ChipRowProps = { children: ReactNode };

/** One scrolling line of chips that spans the screen. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[layout.compactRow, layout.screenInset, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingVertical: CHIP_HIT_SLOP },
});
