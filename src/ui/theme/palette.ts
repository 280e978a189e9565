export type Palette = {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceVariant: string;
  inverseSurface: string;
  onInverseSurface: string;
  textPrimary: string;
  textSecondary: string;
  outline: string;
  accent: string;
  onAccent: string;
  accentText: string;
  accentContainer: string;
  success: string;
  error: string;
  warningText: string;
  warningContainer: string;
};

export type ColorName = Exclude<keyof Palette, 'isDark'>;

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#EAE8E4',
  surface: '#FCFBF9',
  surfaceVariant: '#DEDBD6',
  inverseSurface: '#272521',
  onInverseSurface: '#F5F3EF',
  textPrimary: '#1C1B19',
  textSecondary: '#615D56',
  outline: '#857F76',
  accent: '#C8421B',
  onAccent: '#FFFFFF',
  accentText: '#B23A16',
  accentContainer: '#F7E6E0',
  success: '#3F6B2B',
  error: '#B3261E',
  warningText: '#6B4E00',
  warningContainer: '#F6E7BE',
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#191816',
  surface: '#272521',
  surfaceVariant: '#33302B',
  inverseSurface: '#F5F3EF',
  onInverseSurface: '#1C1B19',
  textPrimary: '#F5F3EF',
  textSecondary: '#A5A199',
  outline: '#7C776E',
  accent: '#FF6B3D',
  onAccent: '#191816',
  accentText: '#FF6B3D',
  accentContainer: '#45291F',
  success: '#9CCB7F',
  error: '#FF9B90',
  warningText: '#F2D27A',
  warningContainer: '#43381A',
};

/** Returns the palette for content on `palette.inverseSurface`. */
export function getInversePalette(palette: Palette): Palette {
  return palette.isDark ? LIGHT_PALETTE : DARK_PALETTE;
}

/** Colours that are the same in every palette. */
export const FIXED_COLORS = {
  backdrop: 'rgba(12, 11, 10, 0.5)',
  shadow: 'rgba(28, 27, 25, 0.06)',
  floatingShadow: 'rgba(0, 0, 0, 0.22)',
  highlight: '#FFFFFF',
} as const;
