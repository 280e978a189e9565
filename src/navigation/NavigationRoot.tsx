import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverlayToast } from '@/components/ToastView';
import { ImportSheetProvider } from '@/features/import/ImportSheetProvider';
import { StartPlaybackProvider } from '@/features/start-playback/StartPlaybackProvider';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';
import { OverlayProvider } from '@/ui/overlay/OverlayProvider';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RootNavigator } from './RootNavigator';

/** The navigator, inside the flows that any screen can open. */
export function NavigationRoot(): ReactElement {
  const { t } = useTranslation();
  const { isDark, background } = usePalette();
  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } };
  useToastLifecycle();

  return (
    <NavigationContainer theme={theme}>
      <OverlayProvider closeLabel={t('common.close')} topLayer={<OverlayToast />}>
        <StartPlaybackProvider>
          <ImportSheetProvider>
            <RootNavigator />
          </ImportSheetProvider>
        </StartPlaybackProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}
