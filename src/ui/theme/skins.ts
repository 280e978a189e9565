import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export type VinylStyle = {
  discColor: string;
  grooveColor: string;
  grooveCount: number;
  /** Visible when the track has no cover. */
  labelColor: string;
};

type Skin = { palette: Palette; vinyl: VinylStyle };

export const SKINS = {
  default: {
    palette: DARK_PALETTE,
    vinyl: { discColor: '#0D0D0C', grooveColor: '#2E2C29', grooveCount: 16, labelColor: '#FF6B3D' },
  },
  skin_neon: {
    palette: {
      ...DARK_PALETTE,
      background: '#110B24',
      surface: '#1F1640',
      surfaceVariant: '#2D2159',
      inverseSurface: '#F4EEFF',
      onInverseSurface: '#110B24',
      textPrimary: '#F4EEFF',
      textSecondary: '#B3A6DB',
      outline: '#7C6CB5',
      accent: '#3DF0E4',
      onAccent: '#110B24',
      accentText: '#3DF0E4',
      accentContainer: '#173C4D',
    },
    vinyl: { discColor: '#E636BF', grooveColor: '#9E1F85', grooveCount: 8, labelColor: '#3DF0E4' },
  },
  skin_gold: {
    palette: {
      ...DARK_PALETTE,
      background: '#17130A',
      surface: '#272012',
      surfaceVariant: '#372D18',
      inverseSurface: '#F8EFD9',
      onInverseSurface: '#17130A',
      textPrimary: '#F8EFD9',
      textSecondary: '#B9AA85',
      outline: '#877850',
      accent: '#E3B748',
      onAccent: '#17130A',
      accentText: '#E3B748',
      accentContainer: '#42340F',
    },
    vinyl: { discColor: '#D2A63C', grooveColor: '#96721F', grooveCount: 13, labelColor: '#17130A' },
  },
  skin_linen: {
    palette: {
      ...LIGHT_PALETTE,
      background: '#EFE9DD',
      surface: '#FBF8F1',
      surfaceVariant: '#E1DACA',
      inverseSurface: '#28302A',
      onInverseSurface: '#FBF8F1',
      textPrimary: '#20261F',
      textSecondary: '#585E52',
      outline: '#7D8375',
      accent: '#466642',
      onAccent: '#FFFFFF',
      accentText: '#3F5E3B',
      accentContainer: '#DFE8D8',
    },
    vinyl: { discColor: '#8FA589', grooveColor: '#6E8569', grooveCount: 5, labelColor: '#FFFFFF' },
  },
} satisfies Record<string, Skin>;
