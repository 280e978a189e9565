import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { useOverlayHost } from '@/ui/overlay/OverlayProvider';
import { FontScaleProvider } from '@/ui/theme/fontScale';
import { usePalette } from '@/ui/theme/PaletteContext';
import { TouchShield } from '@/ui/TouchShield';
import { ToastView } from './ToastView';

type AppScreenProps = {
  header: ReactNode;
  /** Stays at the bottom, below the content and clear of the home indicator. */
  footer?: ReactNode;
  toastEdge?: 'top' | 'bottom';
  /** Keeps the footer and the content above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
};

export function AppScreen({
  header,
  footer,
  toastEdge = 'bottom',
  avoidsKeyboard = false,
  children,
}: AppScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isOverlayOpen } = useOverlayHost();
  const isInFront = isFocused && !isOverlayOpen;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      style={[layout.fill, { backgroundColor: palette.background }]}
    >
      {isFocused && <StatusBar style={palette.isDark ? 'light' : 'dark'} />}
      <View style={{ paddingTop: Math.max(insets.top, 8) }}>
        <FontScaleProvider limit="compact">{header}</FontScaleProvider>
      </View>
      <View style={layout.fill}>
        {children}
        {isInFront && <ToastView position={{ [toastEdge]: 4 }} />}
      </View>
      <View
        style={[layout.screenInset, styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}
      >
        <FontScaleProvider limit="compact">{footer}</FontScaleProvider>
      </View>
      {isInFront && <TouchShield />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ footer: { gap: 10, paddingTop: 6 } });
