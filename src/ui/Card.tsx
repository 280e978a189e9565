import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { getInversePalette } from './theme/palette';
import { PaletteContext, usePalette } from './theme/PaletteContext';
import { RADII, SHADOWS } from './theme/tokens';

type CardProps = ViewProps & {
  radius?: keyof typeof RADII;
  /** Dark in a light theme and light in a dark theme. The content gets the matching palette. */
  isInverse?: boolean;
  isHighlighted?: boolean;
};

export function Card({
  radius = 'card',
  isInverse = false,
  isHighlighted = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const palette = usePalette();
  const cardStyle: ViewStyle = {
    backgroundColor: isInverse ? palette.inverseSurface : palette.surface,
    borderRadius: RADII[radius],
    boxShadow: SHADOWS.card,
    ...(isHighlighted && {
      outlineStyle: 'solid',
      outlineWidth: 2.5,
      outlineColor: palette.accent,
    }),
  };
  return (
    <PaletteContext value={isInverse ? getInversePalette(palette) : palette}>
      <View {...viewProps} style={[cardStyle, style]} />
    </PaletteContext>
  );
}
