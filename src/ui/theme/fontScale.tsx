import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from './typography';

const MAX_SCALED_FONT_SIZE = 36;
const LARGE_TEXT_MIN_SCALE = 1.3;
/** `compact` is for bars and labels that cannot scroll, where larger text displaces the content. */
const FONT_SCALE_LIMITS = { content: 2, compact: 1.2 };

const FontScaleContext = createContext(1);

type FontScaleProviderProps = { limit: keyof typeof FONT_SCALE_LIMITS; children: ReactNode };

export function FontScaleProvider({ limit, children }: FontScaleProviderProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, FONT_SCALE_LIMITS[limit]);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

/**
 * Returns the style of `variant` at the system text size; text that is already large grows less.
 * The app scales text itself because Android's `maxFontSizeMultiplier` ignores the line height.
 */
export function useTextStyle(variant: TextVariant): (typeof TEXT_VARIANTS)[TextVariant] {
  const style = TEXT_VARIANTS[variant];
  const maxScale = Math.max(1, MAX_SCALED_FONT_SIZE / style.fontSize);
  const scale = Math.min(useContext(FontScaleContext), maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

/** Returns whether text is so large that rows must wrap or drop their decoration. */
export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) >= LARGE_TEXT_MIN_SCALE;
}
