import { Platform, type PressableProps } from 'react-native';
import { playImpactHaptic } from './haptics';

type TouchDownProps = Pick<
  PressableProps,
  'onResponderStart' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/**
 * Returns the props of a button that is tapped in time with music, and so acts when each finger
 * lands. `timestampMs` is the event's own, which stays exact when the JS thread is busy.
 */
export function createTouchDownProps(onTap: (timestampMs: number) => void): TouchDownProps {
  function handleTap({ timeStamp }: { timeStamp: number }): void {
    onTap(timeStamp);
    playImpactHaptic();
  }
  return {
    onResponderStart: handleTap,
    // VoiceOver activates a button with a touch, and TalkBack with this action.
    accessibilityActions: Platform.select({ android: [{ name: 'activate' }] }),
    onAccessibilityAction: handleTap,
  };
}
