import { Platform, type ViewProps } from 'react-native';

type AdjustableOptions = {
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
};

/** Returns the props with which a screen reader adjusts a slider without dragging. */
export function createAdjustableProps({
  label,
  valueText,
  onAdjust,
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    // VoiceOver sends both without a declaration, and would list declared ones untranslated.
    accessibilityActions: Platform.select({
      android: [{ name: 'increment' }, { name: 'decrement' }],
    }),
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
