import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rowStyles } from '@/ui/CardList';
import { ScalePressable } from '@/ui/ScalePressable';

type MiniPlayerRowProps = { controls: ReactNode; children: ReactNode };

/** A press on `children` opens Player. */
export function MiniPlayerRow({ controls, children }: MiniPlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ScalePressable
        accessibilityHint={t('player.open')}
        onPress={() => navigation.navigate('Player', undefined, { pop: true })}
        style={rowStyles.content}
      >
        {children}
      </ScalePressable>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
});
