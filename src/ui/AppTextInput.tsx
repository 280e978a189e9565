import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTextStyle } from './theme/fontScale';
import { usePalette } from './theme/PaletteContext';
import { MIN_TOUCH_SIZE } from './theme/tokens';
import type { TextVariant } from './theme/typography';

type AppTextInputProps = TextInputProps & { label: string; variant?: TextVariant };

export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const palette = usePalette();
  // A line height moves the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle(variant);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      returnKeyType="done"
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: palette.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
