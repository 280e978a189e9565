import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { layout } from './layout';

type CardListProps<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
>;

export function getItemId({ id }: { id: string }): string {
  return id;
}

/** The virtualised list of a screen. */
export function CardList<Item extends { id: string }>(
  listProps: CardListProps<Item>,
): ReactElement {
  return (
    <FlatList
      {...listProps}
      keyExtractor={getItemId}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.listContent}
    />
  );
}

/** The styles of a list row: a card with the pressable area that starts it, or a row in a sheet. */
export const rowStyles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginVertical: 5 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    padding: 10,
  },
  sheetRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 4,
  },
});
