import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { SCREEN_PADDING } from '@/ui/theme/tokens';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

type DialogProps = { title: string; onClose: () => void; children: ReactNode };

/** A press on the backdrop does not close a dialog, so that typed text is not lost by accident. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  return (
    <Overlay label={title} onRequestClose={onClose} closesOnBackdropPress={false}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <SafeAreaView style={layout.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Card radius="largeCard" style={styles.card}>
              <OverlayHeading title={title} />
              {children}
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_PADDING },
  card: { gap: 14, padding: SCREEN_PADDING },
});
