import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast } from '@/application/showToast';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { usePalette } from '@/ui/theme/PaletteContext';
import { SCREEN_PADDING, SHADOWS } from '@/ui/theme/tokens';

type ToastViewProps = { position: Pick<ViewStyle, 'top' | 'bottom'> };

export function ToastView({ position }: ToastViewProps): ReactElement | null {
  const application = useApplication();
  const { outline } = usePalette();
  const { toast } = useStoreState('toast', (state) => state);

  if (toast === null) return null;
  const { message, action } = toast;
  return (
    <View role="alert" style={[styles.container, position, !action && styles.passive]}>
      <Card isInverse radius="row" style={[layout.row, styles.card, { borderColor: outline }]}>
        <AppText numberOfLines={4} style={layout.fill}>
          {message}
        </AppText>
        {action && (
          <Chip
            label={action.label}
            variant="accent"
            onPress={() => {
              dismissToast(application);
              action.onPress();
            }}
          />
        )}
      </Card>
    </View>
  );
}

/** Shows the toast above an open sheet or dialog, which would cover the screen's own. */
export function OverlayToast(): ReactElement {
  return <ToastView position={{ top: useSafeAreaInsets().top + 8 }} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING },
  passive: { pointerEvents: 'none' },
  card: { minHeight: 56, borderWidth: 1, paddingLeft: 16, padding: 8, boxShadow: SHADOWS.floating },
});
