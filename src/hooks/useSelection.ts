import { useCallback, useState } from 'react';

export type Selection = {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  /** Keeps its identity across renders. */
  setSelected: (ids: string[], isSelected: boolean) => void;
};

export function useSelection(initialIds: readonly string[] = []): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }, []);

  return { selectedIds, setSelected };
}
