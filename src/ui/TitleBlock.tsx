import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { useIsLargeText } from './theme/fontScale';
import type { ColorName } from './theme/palette';
import type { TextVariant } from './theme/typography';

type TitleBlockProps = {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  titleLineCount?: number;
};

/** A title above a caption. It fills the free width of a row. */
export function TitleBlock({
  title,
  subtitle,
  titleVariant = 'bodyBold',
  titleColor,
  subtitleColor,
  titleLineCount,
}: TitleBlockProps): ReactElement {
  return (
    <View style={[layout.fill, useIsLargeText() && styles.largeText]}>
      <AppText variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

// In a wrapping row, this moves wide trailing content to its own line.
const styles = StyleSheet.create({ largeText: { minWidth: '52%' } });
