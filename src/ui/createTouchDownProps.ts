import type { PressableProps } from 'react-native';
import { playImpactHaptic } from './haptics';

type TouchDownProps = Pick<
  PressableProps,
  'onStartShouldSetResponderCapture' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/**
 * Returns the props of a button that is tapped in time with music, and so acts on touch-down.
 * `timestampMs` is the event's own, which stays exact when the JS thread is busy.
 */
export function createTouchDownProps(onTap: (timestampMs: number) => void): TouchDownProps {
  function handleTap({ timeStamp }: { timeStamp: number }): void {
    onTap(timeStamp);
    playImpactHaptic();
  }
  return {
    // Returning false leaves the touch to the button, which shows its pressed state.
    onStartShouldSetResponderCapture: (event) => {
      handleTap(event);
      return false;
    },
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: handleTap,
  };
}
