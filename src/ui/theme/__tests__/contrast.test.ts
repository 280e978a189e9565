import { SKIN_IDS } from '@/domain/entitlements/products';
import { DARK_PALETTE, getInversePalette, LIGHT_PALETTE } from '@/ui/theme/palette';
import { SKINS } from '@/ui/theme/skins';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentText', 'error', 'success'];
const TEXT_COLORS_BY_BACKGROUND = {
  background: TEXT_COLORS,
  surface: TEXT_COLORS,
  surfaceVariant: ['textPrimary', 'textSecondary'],
  inverseSurface: ['onInverseSurface'],
  accent: ['onAccent'],
  accentContainer: ['accentText'],
  warningContainer: ['warningText'],
};

/** WCAG 2 relative luminance of a "#RRGGBB" colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
  ...SKIN_IDS.map((skinId) => [skinId, SKINS[skinId].palette]),
])('the %s palette', (_, palette) => {
  it.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
    'has 4.5:1 text contrast on %s',
    (background, textColors) => {
      const failingColors = textColors.filter(
        (name) => calculateContrast(palette[name], palette[background]) < MIN_TEXT_CONTRAST,
      );

      expect(failingColors).toEqual([]);
    },
  );

  it('has 4.5:1 text contrast inside an inverse card', () => {
    const failingColors = TEXT_COLORS.filter(
      (name) =>
        calculateContrast(getInversePalette(palette)[name], palette.inverseSurface) <
        MIN_TEXT_CONTRAST,
    );

    expect(failingColors).toEqual([]);
  });
});

describe('SKINS', () => {
  it('gives each skin its own background, accent and disc colour', () => {
    const colors = Object.values(SKINS).flatMap(({ palette, vinyl }) => [
      palette.background,
      palette.accent,
      vinyl.discColor,
    ]);

    expect(new Set(colors).size).toBe(12);
  });
});
