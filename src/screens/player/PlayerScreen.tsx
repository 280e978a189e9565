import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { getCurrentEntry } from '@/application/playback/selectors';
import { getEffectiveSkinId } from '@/application/purchases/access';
import { AppScreen } from '@/components/AppScreen';
import { useContextState, useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { PaletteContext } from '@/ui/theme/PaletteContext';
import { SKINS } from '@/ui/theme/skins';
import { NowPlaying } from './components/NowPlaying';
import { PlayerHeader } from './components/PlayerHeader';
import { PlayerToggles } from './components/PlayerToggles';
import { TempoCard } from './components/TempoCard';
import { TransportControls } from './components/TransportControls';

export function PlayerScreen({ navigation }: ScreenProps<'Player'>): ReactElement {
  const { palette, vinyl } = SKINS[useContextState(getEffectiveSkinId)];
  const current = useContextState(getCurrentEntry);
  const hasTimer = useStoreState('timer', ({ session }) => session !== null);
  const shouldClose = useIsFocused() && current === undefined && !hasTimer;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <PaletteContext value={palette}>
      <AppScreen
        toastEdge={hasTimer ? 'bottom' : 'top'}
        header={<PlayerHeader />}
        footer={
          <>
            {current && <TempoCard current={current} />}
            {current && <TransportControls />}
            <PlayerToggles />
          </>
        }
      >
        <NowPlaying track={current?.track} vinyl={vinyl} />
      </AppScreen>
    </PaletteContext>
  );
}
