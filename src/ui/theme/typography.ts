import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Inter_500Medium, Inter_700Bold };

const MEDIUM = 'Inter_500Medium';
const BOLD = 'Inter_700Bold';

export const TEXT_VARIANTS = {
  timer: { fontFamily: BOLD, fontSize: 88, lineHeight: 96, letterSpacing: -4 },
  bpm: { fontFamily: BOLD, fontSize: 48, lineHeight: 56, letterSpacing: -1.5 },
  screenTitle: { fontFamily: BOLD, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: BOLD, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  bodyBold: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 20 },
  captionBold: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 11, lineHeight: 15 },
  overline: { fontFamily: BOLD, fontSize: 11, lineHeight: 15, letterSpacing: 0.8 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
