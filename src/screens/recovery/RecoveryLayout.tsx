import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { SCREEN_PADDING } from '@/ui/theme/tokens';

type RecoveryLayoutProps = { children: ReactNode };

/** A screen frame that does not depend on the navigator. */
export function RecoveryLayout({ children }: RecoveryLayoutProps): ReactElement {
  return (
    <SafeAreaView style={layout.fill}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: SCREEN_PADDING },
});
