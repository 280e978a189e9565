import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { SheetFrame } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const ESTIMATED_ROW_HEIGHT = 56;
/** The handle, the header and one row of buttons. */
const ESTIMATED_FRAME_HEIGHT = 190;
const MAX_HEIGHT_FRACTION = 0.94;

type ListSheetProps<Item> = SheetHeaderProps & {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Stays above the items. */
  pinnedHeader?: ReactElement;
  /** Scrolls with the items. */
  listHeader?: ReactElement;
  /** The estimated height of the content beyond the title, the items and one row of buttons. */
  extraHeight?: number;
  /** Stays below the items. */
  footer: ReactNode;
  onClose: () => void;
};

/** A bottom sheet around a virtualised list. */
export function ListSheet<Item>({
  items,
  getKey,
  renderItem,
  listHeader,
  pinnedHeader,
  extraHeight = 0,
  footer,
  onClose,
  ...headerProps
}: ListSheetProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const contentHeight = ESTIMATED_FRAME_HEIGHT + extraHeight + items.length * ESTIMATED_ROW_HEIGHT;
  const maxHeight = (windowHeight - insets.top) * MAX_HEIGHT_FRACTION;
  const height = Math.min(contentHeight * Math.max(1, fontScale) + insets.bottom, maxHeight);

  return (
    <SheetFrame label={headerProps.title} height={height} onClose={onClose}>
      <View style={[layout.screenInset, styles.header]}>
        <SheetHeader {...headerProps} />
        {pinnedHeader}
      </View>
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        windowSize={5}
        ListHeaderComponent={listHeader}
        style={layout.fill}
        contentContainerStyle={layout.screenInset}
      />
      <View style={[layout.screenInset, styles.footer, { marginBottom: insets.bottom }]}>
        {footer}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 10 },
  footer: { gap: 10, paddingTop: 10, paddingBottom: 16 },
});
