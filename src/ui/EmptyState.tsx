import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { usePalette } from './theme/PaletteContext';
import { RADII } from './theme/tokens';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  description: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.card, { borderColor: usePalette().outline }]}>
      <IconTile icon={icon} size={56} />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {description}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    marginTop: 8,
    paddingHorizontal: 24,
    paddingVertical: 28,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  title: { marginTop: 16, marginBottom: 6 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 20 },
});
