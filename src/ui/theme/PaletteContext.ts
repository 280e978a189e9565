import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useSystemPalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
