import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { SCREEN_PADDING } from '@/ui/theme/tokens';
import { SheetFrame } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

type SheetProps = SheetHeaderProps & { onClose: () => void; children: ReactNode };

/** A bottom sheet that is open while it is mounted, and as high as its content. */
export function Sheet({ onClose, children, ...headerProps }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_PADDING;
  return (
    <SheetFrame label={headerProps.title} onClose={onClose}>
      <BottomSheetScrollView>
        <View style={[layout.column, layout.screenInset, { paddingBottom }]}>
          <SheetHeader {...headerProps} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
