import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS, type IconName } from './icons';
import type { ColorName } from './theme/palette';
import { usePalette } from './theme/PaletteContext';

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
};

export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactElement {
  const colorValue = usePalette()[color];
  const Glyph = ICONS[name];
  return (
    <Glyph
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      style={styles.icon}
    />
  );
}

type StatusIconProps = IconProps & { label: string };

/** A small icon that carries information, and therefore a name. */
export function StatusIcon({ label, ...iconProps }: StatusIconProps): ReactElement {
  return (
    <View collapsable={false} role="img" aria-label={label}>
      <Icon size={16} color="accent" {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
