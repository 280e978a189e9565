import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { usePalette } from './theme/PaletteContext';
import { RADII } from './theme/tokens';

type BadgeProps = { label: string; tone?: 'accent' | 'warning' };

export function Badge({ label, tone = 'accent' }: BadgeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Container`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" color={`${tone}Text`} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.pill },
});
