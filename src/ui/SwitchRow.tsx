import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { FIXED_COLORS } from './theme/palette';
import { usePalette } from './theme/PaletteContext';

type SwitchRowProps = Pick<MenuRowProps, 'label' | 'description' | 'icon'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

/** The whole row is the switch, so that it is one large target and one screen reader element. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? 20 : 0, { duration: 150 }) }],
  }));
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <View
        style={[styles.track, { backgroundColor: isChecked ? palette.accent : palette.outline }]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: 16 },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: FIXED_COLORS.highlight },
});
