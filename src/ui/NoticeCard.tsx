import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { TitleBlock } from './TitleBlock';

type NoticeCardProps = {
  icon: IconName;
  title: string;
  description: string;
  isInverse?: boolean;
  /** Action chips. */
  children?: ReactNode;
};

export function NoticeCard({
  icon,
  title,
  description,
  isInverse,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card isInverse={isInverse} style={styles.card}>
      <View style={layout.row}>
        <IconTile icon={icon} />
        <TitleBlock title={title} subtitle={description} />
      </View>
      {children !== undefined && (
        <View style={[layout.wrappingRow, styles.actions]}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12 },
  actions: { justifyContent: 'flex-end' },
});
