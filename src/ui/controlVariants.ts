import type { ColorName } from './theme/palette';
import { usePalette } from './theme/PaletteContext';

const CONTROL_VARIANTS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  onAccent: { background: 'onAccent', foreground: 'accent' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  tonal: { background: 'surfaceVariant', foreground: 'textPrimary' },
  inverse: { background: 'inverseSurface', foreground: 'onInverseSurface' },
  destructive: { background: 'error', foreground: 'surface' },
  plain: { background: null, foreground: 'textPrimary' },
  link: { background: null, foreground: 'accentText' },
} as const;

export type ControlVariant = keyof typeof CONTROL_VARIANTS;

export function useControlColors(variant: ControlVariant): {
  backgroundColor: string;
  foreground: ColorName;
} {
  const palette = usePalette();
  const { background, foreground } = CONTROL_VARIANTS[variant];
  return { backgroundColor: background === null ? 'transparent' : palette[background], foreground };
}
