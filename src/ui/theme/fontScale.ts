import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from './typography';

const MAX_SCALED_FONT_SIZE = 36;
const LARGE_TEXT_MIN_SCALE = 1.3;

/** The limit in bars and labels that cannot scroll, where larger text would displace the content. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;

export const FontScaleLimitContext = createContext(2);

/** Returns how far `variant` follows the system text size. Text that is already large grows less. */
export function useMaxFontScale(variant: TextVariant): number {
  const limit = useContext(FontScaleLimitContext);
  return Math.max(1, Math.min(limit, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize));
}

/** Returns whether text is so large that rows must wrap or drop their decoration. */
export function useIsLargeText(): boolean {
  const limit = useContext(FontScaleLimitContext);
  return Math.min(limit, useWindowDimensions().fontScale) >= LARGE_TEXT_MIN_SCALE;
}
