import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApplication } from '@/hooks/useApplication';
import { useSetting } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';

/** Keeps the screen on while the toggle is on, Player is in front and music is playing. */
export function useKeepScreenOn(): { isEnabled: boolean; toggleEnabled: () => void } {
  const { services, stores } = useApplication();
  const defaultValue = useSetting('keepScreenOn');
  const isEnabled = useStoreState('display', ({ keepScreenOn }) => keepScreenOn ?? defaultValue);
  const isPlaying = useStoreState('playback', ({ state }) => state === 'playing');
  const isActive = useIsFocused() && isEnabled && isPlaying;

  useEffect(() => {
    if (!isActive) return;
    services.keepAwake.setEnabled(true);
    return () => services.keepAwake.setEnabled(false);
  }, [isActive, services]);

  return { isEnabled, toggleEnabled: () => stores.display.setState({ keepScreenOn: !isEnabled }) };
}
