import { FIXED_COLORS } from './palette';

export const SCREEN_PADDING = 20;
export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.35;

export const RADII = { input: 18, row: 20, card: 24, largeCard: 28, sheet: 34, pill: 999 } as const;

export const SHADOWS = {
  card: `0 6px 16px ${FIXED_COLORS.shadow}`,
  floating: `0 8px 24px ${FIXED_COLORS.floatingShadow}`,
} as const;
