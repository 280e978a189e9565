import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTextStyle } from './theme/fontScale';
import type { ColorName } from './theme/palette';
import { usePalette } from './theme/PaletteContext';
import type { TextVariant } from './theme/typography';

type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for figures that change or line up. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'textPrimary',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const textStyle = useTextStyle(variant);
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[
        textStyle,
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
