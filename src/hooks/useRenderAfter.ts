import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/**
 * Renders the component again `delayMs` after each render, for values that are computed from the
 * clock. It waits while `delayMs` is null, the screen is covered or the app is in the background.
 */
export function useRenderAfter(delayMs: number | null): void {
  const isFocused = useIsFocused();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (delayMs === null || !isFocused) return;
    if (AppState.currentState === 'background') {
      const subscription = AppState.addEventListener('change', forceRender);
      return () => subscription.remove();
    }
    const timeout = setTimeout(forceRender, Math.ceil(delayMs));
    return () => clearTimeout(timeout);
  });
}
