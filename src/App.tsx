import { useFonts } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Application } from '@/application/createApplication';
import { AdSlotContext, type AdSlot } from '@/components/AdSlot';
import { useStoreState } from '@/hooks/useStoreState';
import { ApplicationContext } from '@/hooks/useApplication';
import { i18n } from '@/i18n/i18n';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import { NewerFormatScreen } from '@/screens/recovery/NewerFormatScreen';
import { layout } from '@/ui/layout';
import { FontScaleProvider } from '@/ui/theme/fontScale';
import { PaletteContext, useSystemPalette } from '@/ui/theme/PaletteContext';
import { FONT_SOURCES } from '@/ui/theme/typography';

type AppProps = { application: Application; adSlot: AdSlot };

function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const hasNewerFormat = useStoreState('storageStatus', (status) => status.hasNewerFormat);
  if (!areFontsLoaded && fontError === null) return null;
  return hasNewerFormat ? <NewerFormatScreen /> : <NavigationRoot />;
}

export function App({ application, adSlot }: AppProps): ReactElement {
  const palette = useSystemPalette();
  // The native root view shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.background }]}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaletteContext value={palette}>
            <ApplicationContext value={application}>
              <AdSlotContext value={adSlot}>
                <FontScaleProvider limit="content">
                  <ErrorBoundary>
                    <AppContent />
                  </ErrorBoundary>
                </FontScaleProvider>
              </AdSlotContext>
            </ApplicationContext>
          </PaletteContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
