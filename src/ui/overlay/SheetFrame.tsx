import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RADII } from '@/ui/theme/tokens';
import { Overlay } from './Overlay';

const TOP_MARGIN = 28;
const ANIMATION_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

type SheetFrameProps = {
  label: string;
  /** Without it, the sheet has the height of its content. */
  height?: number;
  onClose: () => void;
  children: ReactNode;
};

// The library's own background and handle announce untranslated labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: usePalette().surface }]} />;
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: usePalette().surfaceVariant }]} />;
}

export function SheetFrame({ label, height, onClose, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={label} onRequestClose={onClose} closesOnBackdropPress>
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        topInset={insets.top + TOP_MARGIN}
        snapPoints={height === undefined ? undefined : [height]}
        enableDynamicSizing={height === undefined}
        enablePanDownToClose
        // Horizontal movement belongs to the sliders inside the sheet.
        activeOffsetY={[-12, 12]}
        failOffsetX={[-12, 12]}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: 12, borderRadius: 3 },
});
