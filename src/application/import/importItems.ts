import type { AppContext } from '@/application/AppContext';
import type { ImportItem, ImportProgress } from '@/stores/importState';

export function updateItems(
  { stores }: AppContext,
  update: (items: readonly ImportItem[]) => ImportItem[],
): void {
  stores.imports.setState(({ items }) => ({ items: update(items) }));
}

export function setItemName(context: AppContext, itemId: string, name: string): void {
  updateItems(context, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, name } : item)),
  );
}

/** Changes the items with the IDs of `targets` in one store update. */
export function setItemProgress(
  context: AppContext,
  targets: readonly { id: string }[],
  progress: ImportProgress,
): void {
  const itemIds = new Set(targets.map(({ id }) => id));
  updateItems(context, (items) =>
    items.map((item) =>
      itemIds.has(item.id) ? { id: item.id, name: item.name, ...progress } : item,
    ),
  );
}
