import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { useIsLargeText } from './theme/fontScale';
import { TitleBlock } from './TitleBlock';

export type MenuRowProps = Omit<ScalePressableProps, 'children' | 'style'> & {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Trailing content. */
  children?: ReactNode;
};

/** A row of a menu sheet or a settings group. Without `onPress` it is static. */
export function MenuRow({
  label,
  description,
  icon,
  isDestructive,
  children,
  ...pressableProps
}: MenuRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <View style={[layout.row, styles.row]}>
      {icon && !isLargeText && <IconTile icon={icon} />}
      <TitleBlock
        title={label}
        subtitle={description}
        titleColor={isDestructive ? 'error' : undefined}
      />
      {children}
    </View>
  );
  return pressableProps.onPress ? (
    <ScalePressable {...pressableProps}>{content}</ScalePressable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 54,
    paddingVertical: 9,
  },
});
