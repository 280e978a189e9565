import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow, type MenuRowProps } from '@/ui/MenuRow';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

type MenuAction = Pick<
  MenuRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'disabled'
> & {
  onPress: () => void;
};

type MenuSheetProps = SheetHeaderProps & {
  actions: MenuAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
};

/** Calls `onClose` before it runs the selected action. */
export function MenuSheet({ actions, children, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
