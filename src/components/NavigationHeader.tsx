import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { SCREEN_PADDING } from '@/ui/theme/tokens';

type NavigationHeaderProps = { title?: string; children?: ReactNode };

export function NavigationHeader({ title, children }: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton icon="chevronLeft" label={t('common.back')} onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <AppText variant="title" role="heading" style={layout.fill}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, minHeight: 68, paddingLeft: 8, paddingRight: SCREEN_PADDING, paddingBottom: 8 },
});
