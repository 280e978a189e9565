import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layout } from '@/ui/layout';
import { FIXED_COLORS } from '@/ui/theme/palette';
import { PaletteContext, usePalette } from '@/ui/theme/PaletteContext';
import { useOverlayHost } from './OverlayProvider';

type OverlayProps = {
  label: string;
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onRequestClose: () => void;
  closesOnBackdropPress: boolean;
  children: ReactNode;
};

/**
 * A modal layer above the navigator. It is a portal and not a native modal, because iOS drops the
 * presentation of a modal, such as the document picker, while another one is being dismissed.
 */
export function Overlay({
  label,
  onRequestClose,
  closesOnBackdropPress,
  children,
}: OverlayProps): ReactElement {
  // The portal host renders overlays without keys, so one would inherit the state of another.
  const overlayId = useId();
  const palette = usePalette();
  const { closeLabel, setOverlayCount } = useOverlayHost();

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <Portal>
      <PaletteContext key={overlayId} value={palette}>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onRequestClose}
          style={styles.layer}
        >
          <Animated.View entering={FadeIn.duration(180)} style={[styles.layer, styles.backdrop]}>
            {closesOnBackdropPress && (
              <Pressable
                role="button"
                aria-label={closeLabel}
                onPress={onRequestClose}
                style={layout.fill}
              />
            )}
          </Animated.View>
          {children}
        </View>
      </PaletteContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
});
