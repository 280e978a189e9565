import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY } from './theme/tokens';

export type ScalePressableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  disabled: { opacity: DISABLED_OPACITY },
});
